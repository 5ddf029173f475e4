import { sql } from 'kysely';
import type { Database } from '../database/tables.js';
import type { Session } from '../schemas/sessions.js';
import type { ChangePosition } from './cursor.js';
import { buildRecordCondition, formatTimestamp, type RecordFilter } from './record-sql.js';

export function selectSessions(
  database: Database,
  folderId: string,
  filter: RecordFilter,
): Promise<Session[]> {
  return database
    .selectFrom('sessions')
    .select([
      'id',
      formatTimestamp('started_at').as('startedAt'),
      formatTimestamp<string | null>('ended_at').as('endedAt'),
    ])
    .where(buildRecordCondition(folderId, filter))
    .orderBy('change_ms')
    .execute();
}

export async function upsertSessions(
  database: Database,
  folderId: string,
  sessions: Session[],
  start: ChangePosition,
): Promise<void> {
  await sql`
    insert into sessions (folder_id, change_ms, write_number, id, started_at, ended_at)
    select
      ${folderId}, ${start.changeMs} + ordinality, ${start.writeNumber} + ordinality,
      id, "startedAt", "endedAt"
    from rows from (
      json_to_recordset(${JSON.stringify(sessions)}) as (
        id uuid, "startedAt" timestamptz, "endedAt" timestamptz
      )
    ) with ordinality
    on conflict (folder_id, id) do update set
      change_ms = excluded.change_ms,
      write_number = excluded.write_number,
      ended_at = excluded.ended_at
  `.execute(database);
}
