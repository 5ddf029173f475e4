import { sql } from 'kysely';
import type { Database } from '../database/tables.js';
import type { Target } from '../schemas/targets.js';
import type { ChangePosition } from './cursor.js';
import { buildRecordCondition, formatTimestamp, type RecordFilter } from './record-sql.js';

export function selectTargets(
  database: Database,
  folderId: string,
  filter: RecordFilter,
): Promise<Target[]> {
  return database
    .selectFrom('targets')
    .select([
      'id',
      'kind',
      'name',
      'note',
      'sort_order as order',
      'archived',
      formatTimestamp('created_at').as('createdAt'),
      'revision',
      'updated_by as updatedBy',
    ])
    .where(buildRecordCondition(folderId, filter))
    .orderBy('change_ms')
    .execute();
}

export async function upsertTargets(
  database: Database,
  folderId: string,
  targets: Target[],
  start: ChangePosition,
): Promise<void> {
  await sql`
    insert into targets (
      folder_id, change_ms, write_number,
      id, kind, name, note, sort_order, archived, created_at, revision, updated_by
    )
    select
      ${folderId}, ${start.changeMs} + ordinality, ${start.writeNumber} + ordinality,
      id, kind, name, note, "order", archived, "createdAt", revision, "updatedBy"
    from rows from (
      json_to_recordset(${JSON.stringify(targets)}) as (
        id uuid, kind text, name text, note text, "order" integer, archived boolean,
        "createdAt" timestamptz, revision integer, "updatedBy" uuid
      )
    ) with ordinality
    on conflict (folder_id, id) do update set
      change_ms = excluded.change_ms,
      write_number = excluded.write_number,
      kind = excluded.kind,
      name = excluded.name,
      note = excluded.note,
      sort_order = excluded.sort_order,
      archived = excluded.archived,
      created_at = excluded.created_at,
      revision = excluded.revision,
      updated_by = excluded.updated_by
  `.execute(database);
}
