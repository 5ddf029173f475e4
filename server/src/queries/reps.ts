import { sql } from 'kysely';
import type { Database } from '../database/tables.js';
import type { Rep } from '../schemas/reps.js';
import type { ChangePosition } from './cursor.js';
import { buildRecordCondition, formatTimestamp, type RecordFilter } from './record-sql.js';

export function selectReps(
  database: Database,
  folderId: string,
  filter: RecordFilter,
): Promise<Rep[]> {
  return database
    .selectFrom('reps')
    .select([
      'id',
      'session_id as sessionId',
      'target_id as targetId',
      'skill_id as skillId',
      'outcome',
      formatTimestamp('logged_at').as('at'),
      'logged_by as loggedBy',
      'logged_by_name as loggedByName',
      'deleted',
    ])
    .where(buildRecordCondition(folderId, filter))
    .orderBy('change_ms')
    .execute();
}

export async function upsertReps(
  database: Database,
  folderId: string,
  reps: Rep[],
  start: ChangePosition,
): Promise<void> {
  await sql`
    insert into reps (
      folder_id, change_ms, write_number,
      id, session_id, target_id, skill_id, outcome, logged_at, logged_by, logged_by_name, deleted
    )
    select
      ${folderId}, ${start.changeMs} + ordinality, ${start.writeNumber} + ordinality,
      id, "sessionId", "targetId", "skillId", outcome, at, "loggedBy", "loggedByName", deleted
    from rows from (
      json_to_recordset(${JSON.stringify(reps)}) as (
        id uuid, "sessionId" uuid, "targetId" uuid, "skillId" uuid, outcome text, at timestamptz,
        "loggedBy" uuid, "loggedByName" text, deleted boolean
      )
    ) with ordinality
    on conflict (folder_id, id) do update set
      change_ms = excluded.change_ms,
      write_number = excluded.write_number,
      deleted = excluded.deleted
  `.execute(database);
}
