import type { Generated, Kysely, Selectable } from 'kysely';
import type { Folder } from '../schemas/folders.js';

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

/** Reps, targets and sessions are described in record-tables.ts. */
export type Database = Kysely<{
  folders: FolderTable;
  members: MemberTable;
}>;

export type FolderRow = Selectable<FolderTable>;
