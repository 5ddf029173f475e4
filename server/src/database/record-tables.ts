import type { Rep } from '../schemas/reps.js';
import type { Session } from '../schemas/sessions.js';
import type { Target } from '../schemas/targets.js';

export interface Column {
  name: string;
  type: 'uuid' | 'text' | 'integer' | 'boolean' | 'timestamptz';
}

/**
 * Maps each field of an API record to its column. Every record table also has:
 * - `folder_id`;
 * - `change_ms`, the cursor of the row's latest write, unique in the folder and in commit order;
 * - `write_number`, in the same order but consecutive, so a subtraction counts the later writes.
 */
export interface RecordTable<Stored> {
  name: string;
  columns: Record<keyof Stored, Column>;
}

export const repTable: RecordTable<Rep> = {
  name: 'reps',
  columns: {
    id: { name: 'id', type: 'uuid' },
    sessionId: { name: 'session_id', type: 'uuid' },
    targetId: { name: 'target_id', type: 'uuid' },
    skillId: { name: 'skill_id', type: 'uuid' },
    outcome: { name: 'outcome', type: 'text' },
    at: { name: 'logged_at', type: 'timestamptz' },
    loggedBy: { name: 'logged_by', type: 'uuid' },
    loggedByName: { name: 'logged_by_name', type: 'text' },
    deleted: { name: 'deleted', type: 'boolean' },
  },
};

export const targetTable: RecordTable<Target> = {
  name: 'targets',
  columns: {
    id: { name: 'id', type: 'uuid' },
    kind: { name: 'kind', type: 'text' },
    name: { name: 'name', type: 'text' },
    note: { name: 'note', type: 'text' },
    order: { name: 'sort_order', type: 'integer' },
    archived: { name: 'archived', type: 'boolean' },
    createdAt: { name: 'created_at', type: 'timestamptz' },
    revision: { name: 'revision', type: 'integer' },
    updatedBy: { name: 'updated_by', type: 'uuid' },
  },
};

export const sessionTable: RecordTable<Session> = {
  name: 'sessions',
  columns: {
    id: { name: 'id', type: 'uuid' },
    startedAt: { name: 'started_at', type: 'timestamptz' },
    endedAt: { name: 'ended_at', type: 'timestamptz' },
  },
};
