import { z } from 'zod';
import {
  repTable,
  sessionTable,
  targetTable,
  type RecordTable,
} from '../database/record-tables.js';
import { MAX_REPS_PER_FOLDER, MAX_SESSIONS_PER_FOLDER, MAX_TARGETS_PER_FOLDER } from '../limits.js';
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
  table: RecordTable<Stored>;
  inputSchema: z.ZodType<Input>;
  countColumn: 'rep_count' | 'target_count' | 'session_count';
  maxCount: number;
  /** Returns `stored` itself when the input changes nothing; throws an ApiError to reject it. */
  mergeRecord: (stored: Stored | undefined, input: Input, writer: Writer) => Stored;
}

export const repCollection: Collection<RepInput, Rep> = {
  table: repTable,
  inputSchema: z.compile(repInputSchema),
  countColumn: 'rep_count',
  maxCount: MAX_REPS_PER_FOLDER,
  mergeRecord: mergeRep,
};

export const targetCollection: Collection<TargetInput, Target> = {
  table: targetTable,
  inputSchema: z.compile(targetInputSchema),
  countColumn: 'target_count',
  maxCount: MAX_TARGETS_PER_FOLDER,
  mergeRecord: mergeTarget,
};

export const sessionCollection: Collection<SessionInput, Session> = {
  table: sessionTable,
  inputSchema: z.compile(sessionInputSchema),
  countColumn: 'session_count',
  maxCount: MAX_SESSIONS_PER_FOLDER,
  mergeRecord: mergeSession,
};
