import { sql, type RawBuilder } from 'kysely';
import {
  repTable,
  sessionTable,
  targetTable,
  type Column,
  type RecordTable,
} from '../database/record-tables.js';
import type { Database } from '../database/tables.js';
import type { ChangePosition } from './cursor.js';

/** The changes with `afterMs < change_ms <= untilMs`. */
interface ChangeRange {
  afterMs: number;
  untilMs: number;
}

interface RecordWrite<Stored> {
  records: Stored[];
  /** The records get the consecutive positions after this one. */
  start: ChangePosition;
  /** Omits the conflict clause, which costs another index lookup for each row. */
  areAllNew: boolean;
}

/** `change_ms > 0` is the predicate of the partial index on (folder_id, change_ms). */
function buildRangeCondition(
  folderId: string,
  { afterMs, untilMs }: ChangeRange,
): RawBuilder<boolean> {
  return sql`
    folder_id = ${folderId} and change_ms > 0
    and change_ms > ${afterMs} and change_ms <= ${untilMs}
  `;
}

/** Selects each column under its field's name and in the API's format. */
function buildSelectList<Stored>(table: RecordTable<Stored>): RawBuilder<unknown> {
  const selections = Object.entries<Column>(table.columns).map(([field, { name, type }]) => {
    const value =
      type === 'timestamptz'
        ? sql`to_char(${sql.id(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : sql.id(name);
    return sql`${value} as ${sql.id(field)}`;
  });
  return sql.join(selections);
}

export async function selectRecordsInRange<Stored>(
  database: Database,
  table: RecordTable<Stored>,
  folderId: string,
  range: ChangeRange,
): Promise<Stored[]> {
  const { rows } = await sql<Stored>`
    select ${buildSelectList(table)}
    from ${sql.table(table.name)}
    where ${buildRangeCondition(folderId, range)}
    order by change_ms
  `.execute(database);
  return rows;
}

/**
 * The lateral subquery forces one primary key lookup for each id. With `id = any(...)`, PostgreSQL
 * scans the whole folder for as long as its statistics show that folder as empty.
 */
export async function selectRecordsById<Stored>(
  database: Database,
  table: RecordTable<Stored>,
  folderId: string,
  ids: string[],
): Promise<Stored[]> {
  const { rows } = await sql<Stored>`
    select ${buildSelectList(table)}
    from unnest(${ids}::uuid[]) as requested_id
    cross join lateral (
      select * from ${sql.table(table.name)}
      where folder_id = ${folderId} and id = requested_id
      limit 1
    ) as stored
  `.execute(database);
  return rows;
}

function buildConflictClause<Stored>(table: RecordTable<Stored>): RawBuilder<unknown> {
  const fieldColumnNames = Object.values<Column>(table.columns).map(({ name }) => name);
  const assignments = ['change_ms', 'write_number', ...fieldColumnNames].map(
    (name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`,
  );
  return sql`on conflict (folder_id, id) do update set ${sql.join(assignments)}`;
}

export async function upsertRecords<Stored>(
  database: Database,
  table: RecordTable<Stored>,
  folderId: string,
  { records, start, areAllNew }: RecordWrite<Stored>,
): Promise<void> {
  const columns = Object.entries<Column>(table.columns);
  const columnNames = sql.join(columns.map(([, { name }]) => sql.id(name)));
  const valueArrays = columns.map(([field, { type }]) => {
    const values = records.map((record) => record[field as keyof Stored]);
    return sql`${values}::${sql.raw(type)}[]`;
  });
  await sql`
    insert into ${sql.table(table.name)} (folder_id, change_ms, write_number, ${columnNames})
    select
      ${folderId}, ${start.changeMs} + ordinality, ${start.writeNumber} + ordinality, ${columnNames}
    from unnest(${sql.join(valueArrays)}) with ordinality as input (${columnNames}, ordinality)
    ${areAllNew ? sql`` : buildConflictClause(table)}
  `.execute(database);
}

/** The position of the `pageSize`th record in `range`, or undefined if no record follows it. */
export async function findPageEnd(
  database: Database,
  folderId: string,
  range: ChangeRange,
  pageSize: number,
): Promise<ChangePosition | undefined> {
  const positionQueries = [repTable, targetTable, sessionTable].map(
    (table) => sql`(
      select change_ms as "changeMs", write_number as "writeNumber"
      from ${sql.table(table.name)}
      where ${buildRangeCondition(folderId, range)}
      order by change_ms
      limit ${pageSize + 1}
    )`,
  );
  const { rows } = await sql<ChangePosition>`
    ${sql.join(positionQueries, sql` union all `)}
    order by "changeMs" offset ${pageSize - 1} limit 2
  `.execute(database);
  const [pageEnd, nextPageStart] = rows;
  return nextPageStart ? pageEnd : undefined;
}
