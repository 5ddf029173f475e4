import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

const RECORD_TABLES = ['reps', 'targets', 'sessions'];

/** Ids are unique per folder: a folder that is shared again reuses its records' ids. */
function buildRecordTable(
  database: Kysely<unknown>,
  tableName: string,
): CreateTableBuilder<string, string> {
  return database.schema
    .createTable(tableName)
    .addColumn('folder_id', 'uuid')
    .addColumn('id', 'uuid')
    .addPrimaryKeyConstraint(`${tableName}_pkey`, ['folder_id', 'id'])
    .addColumn('change_ms', 'bigint', (column) => column.notNull())
    .addColumn('write_number', 'bigint', (column) => column.notNull());
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('folders')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('origin_folder_id', 'uuid', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('mode', 'text', (column) => column.notNull())
    .addColumn('owner_member_id', 'uuid', (column) => column.notNull())
    .addColumn('join_code', 'text', (column) => column.notNull().unique())
    .addColumn('code_expires_at', 'timestamptz', (column) => column.notNull())
    .addColumn('last_change_ms', 'bigint', (column) => column.notNull())
    .addColumn('write_count', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('rep_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('target_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('session_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('last_contact_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();

  await database.schema
    .createTable('members')
    .addColumn('folder_id', 'uuid', (column) => column.references('folders.id').onDelete('cascade'))
    .addColumn('id', 'uuid')
    .addPrimaryKeyConstraint('members_pkey', ['folder_id', 'id'])
    .addColumn('display_name', 'text', (column) => column.notNull())
    .addColumn('joined_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();

  await buildRecordTable(database, 'targets')
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('note', 'text', (column) => column.notNull())
    .addColumn('sort_order', 'integer', (column) => column.notNull())
    .addColumn('archived', 'boolean', (column) => column.notNull())
    .addColumn('created_at', 'timestamptz', (column) => column.notNull())
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addColumn('updated_by', 'uuid', (column) => column.notNull())
    .execute();

  await buildRecordTable(database, 'sessions')
    .addColumn('started_at', 'timestamptz', (column) => column.notNull())
    .addColumn('ended_at', 'timestamptz')
    .execute();

  // No foreign keys to sessions, targets or members: a rep may arrive before its session or its
  // target, and it outlives its author's membership.
  await buildRecordTable(database, 'reps')
    .addColumn('session_id', 'uuid', (column) => column.notNull())
    .addColumn('target_id', 'uuid', (column) => column.notNull())
    .addColumn('skill_id', 'uuid')
    .addColumn('outcome', 'text', (column) => column.notNull())
    .addColumn('logged_at', 'timestamptz', (column) => column.notNull())
    .addColumn('logged_by', 'uuid', (column) => column.notNull())
    .addColumn('logged_by_name', 'text', (column) => column.notNull())
    .addColumn('deleted', 'boolean', (column) => column.notNull())
    .execute();

  // The predicate holds for every row. It keeps the planner from choosing this index, and with it a
  // scan of the whole folder, for a lookup by id.
  for (const tableName of RECORD_TABLES) {
    await database.schema
      .createIndex(`${tableName}_change_index`)
      .on(tableName)
      .columns(['folder_id', 'change_ms'])
      .where('change_ms', '>', 0)
      .execute();
  }

  // Replaces a cascading foreign key, whose check for each row would slow a batch down and add
  // nothing: records are only written under their folder's row lock.
  await sql`
    create function delete_folder_records() returns trigger language plpgsql as $$
    begin
      delete from reps where folder_id = old.id;
      delete from targets where folder_id = old.id;
      delete from sessions where folder_id = old.id;
      return null;
    end
    $$;

    create trigger delete_folder_records after delete on folders
    for each row execute function delete_folder_records();
  `.execute(database);

  // The columns, and their order, are those that rate-limiter-flexible expects.
  await database.schema
    .createTable('rate_limits')
    .addColumn('key', 'varchar(255)', (column) => column.primaryKey())
    .addColumn('points', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('expire', 'bigint')
    .execute();
}
