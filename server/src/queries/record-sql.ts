import { sql, type RawBuilder } from 'kysely';
import type { ChangeRange } from './cursor.js';

export type RecordFilter = { ids: string[] } | ChangeRange;

export function buildRecordCondition(folderId: string, filter: RecordFilter): RawBuilder<boolean> {
  const condition =
    'ids' in filter
      ? sql`id = any(${filter.ids}::uuid[])`
      : sql`change_ms > ${filter.afterMs} and change_ms <= ${filter.untilMs}`;
  return sql`folder_id = ${folderId} and ${condition}`;
}

/** Selects a timestamptz column in the API's format, without a Date object for each row. */
export function formatTimestamp<Value extends string | null = string>(
  column: string,
): RawBuilder<Value> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
