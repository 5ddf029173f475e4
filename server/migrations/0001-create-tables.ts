import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

const RECORD_TABLES = ['reps', 'targets', 'sessions'];

/** Ids are unique per folder: a folder that is shared again reuses its records' ids. */
function buildFolderChildTable(
  database: Kysely<unknown>,
  tableName: string,
): CreateTableBuilder<string, string> {
  return database.schema
    .createTable(tableName)
    .addColumn('folder_id', 'uuid', (column) => column.references('folders.id').onDelete('cascade'))
    .addColumn('id', 'uuid')
    .addPrimaryKeyConstraint(`${tableName}_pkey`, ['folder_id', 'id']);
}

function buildRecordTable(
  database: Kysely<unknown>,
  tableName: string,
): CreateTableBuilder<string, string> {
  return buildFolderChildTable(database, tableName)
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

  await buildFolderChildTable(database, 'members')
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

  for (const tableName of RECORD_TABLES) {
    await database.schema
      .createIndex(`${tableName}_change_index`)
      .on(tableName)
      .columns(['folder_id', 'change_ms'])
      .execute();
  }

  // The columns, and their order, are those that rate-limiter-flexible expects.
  await database.schema
    .createTable('rate_limits')
    .addColumn('key', 'varchar(255)', (column) => column.primaryKey())
    .addColumn('points', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('expire', 'bigint')
    .execute();
}
