import type { Generated, Kysely, Selectable } from 'kysely';
import type { Folder } from '../schemas/folders.js';
import type { Rep } from '../schemas/reps.js';
import type { Target } from '../schemas/targets.js';

export interface FolderTable {
  id: string;
  origin_folder_id: string;
  name: string;
  mode: Folder['mode'];
  owner_member_id: string;
  join_code: string;
  code_expires_at: Date;
  /** The cursor of the latest change to the folder, its members or its records. */
  last_change_ms: number;
  /** The `write_number` of the latest record write. */
  write_count: Generated<number>;
  rep_count: Generated<number>;
  target_count: Generated<number>;
  session_count: Generated<number>;
  last_contact_at: Generated<Date>;
}

interface MemberTable {
  folder_id: string;
  id: string;
  display_name: string;
  joined_at: Generated<Date>;
}

interface RecordTable {
  folder_id: string;
  id: string;
  /** The cursor of the row's latest write: unique within the folder and in commit order. */
  change_ms: number;
  /** Like `change_ms` but consecutive, so that a subtraction counts the writes after a row. */
  write_number: number;
}

interface RepTable extends RecordTable {
  session_id: string;
  target_id: string;
  skill_id: string | null;
  outcome: Rep['outcome'];
  logged_at: Date;
  logged_by: string;
  logged_by_name: string;
  deleted: boolean;
}

interface TargetTable extends RecordTable {
  kind: Target['kind'];
  name: string;
  note: string;
  sort_order: number;
  archived: boolean;
  created_at: Date;
  revision: number;
  updated_by: string;
}

interface SessionTable extends RecordTable {
  started_at: Date;
  ended_at: Date | null;
}

export type Database = Kysely<{
  folders: FolderTable;
  members: MemberTable;
  reps: RepTable;
  targets: TargetTable;
  sessions: SessionTable;
}>;

export type FolderRow = Selectable<FolderTable>;
