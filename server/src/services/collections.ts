import type { z } from 'zod';
import type { Database } from '../database/tables.js';
import { MAX_REPS_PER_FOLDER, MAX_SESSIONS_PER_FOLDER, MAX_TARGETS_PER_FOLDER } from '../limits.js';
import type { ChangePosition } from '../queries/cursor.js';
import type { RecordFilter } from '../queries/record-sql.js';
import { selectReps, upsertReps } from '../queries/reps.js';
import { selectSessions, upsertSessions } from '../queries/sessions.js';
import { selectTargets, upsertTargets } from '../queries/targets.js';
import type { Writer } from '../rules/identity.js';
import { mergeRep, mergeSession, mergeTarget } from '../rules/merge.js';
import { repInputSchema, type Rep, type RepInput } from '../schemas/reps.js';
import { sessionInputSchema, type Session, type SessionInput } from '../schemas/sessions.js';
import { targetInputSchema, type Target, type TargetInput } from '../schemas/targets.js';

export interface Identified {
  id: string;
}

/** What differs between reps, targets and sessions on their common write path. */
export interface Collection<Input extends Identified, Stored extends Identified> {
  name: string;
  inputSchema: z.ZodType<Input>;
  countColumn: 'rep_count' | 'target_count' | 'session_count';
  maxCount: number;
  /** Returns `stored` itself when the input changes nothing; throws an ApiError to reject it. */
  mergeRecord: (stored: Stored | undefined, input: Input, writer: Writer) => Stored;
  selectRecords: (database: Database, folderId: string, filter: RecordFilter) => Promise<Stored[]>;
  upsertRecords: (
    database: Database,
    folderId: string,
    records: Stored[],
    start: ChangePosition,
  ) => Promise<void>;
}

export const repCollection: Collection<RepInput, Rep> = {
  name: 'reps',
  inputSchema: repInputSchema,
  countColumn: 'rep_count',
  maxCount: MAX_REPS_PER_FOLDER,
  mergeRecord: mergeRep,
  selectRecords: selectReps,
  upsertRecords: upsertReps,
};

export const targetCollection: Collection<TargetInput, Target> = {
  name: 'targets',
  inputSchema: targetInputSchema,
  countColumn: 'target_count',
  maxCount: MAX_TARGETS_PER_FOLDER,
  mergeRecord: mergeTarget,
  selectRecords: selectTargets,
  upsertRecords: upsertTargets,
};

export const sessionCollection: Collection<SessionInput, Session> = {
  name: 'sessions',
  inputSchema: sessionInputSchema,
  countColumn: 'session_count',
  maxCount: MAX_SESSIONS_PER_FOLDER,
  mergeRecord: mergeSession,
  selectRecords: selectSessions,
  upsertRecords: upsertSessions,
};
