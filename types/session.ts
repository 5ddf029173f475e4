import { z } from 'zod';

import { outcomeCountsSchema } from './outcome';
import { idSchema, timestampSchema } from './primitives';

export const sessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  /** Set by "End session" only. The automatic close is computed from the last rep. */
  endedAt: timestampSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The outcome counts of one `(targetId, skillId)` pair. */
const targetCountsSchema = outcomeCountsSchema.extend({
  targetId: z.string(),
  skillId: z.string().nullable(),
});
export type TargetCounts = z.infer<typeof targetCountsSchema>;

/** Figures derived from at least one non-deleted rep. */
const aggregateSchema = z.object({
  firstRepAt: z.string(),
  lastRepAt: z.string(),
  counts: outcomeCountsSchema,
  ownCounts: outcomeCountsSchema,
  targetCounts: z.array(targetCountsSchema),
});
export type Aggregate = z.infer<typeof aggregateSchema>;

export const storedSessionSchema = sessionSchema.extend({
  /** True while only the session's reps have arrived; `startedAt` is then the earliest of them. */
  isPlaceholder: z.boolean(),
  chunkCount: z.number(),
  /** Null when no rep remains. */
  aggregate: aggregateSchema.nullable(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** One practice as users see it: overlapping stored sessions, each with at least one rep. */
export interface MergedSession extends Aggregate {
  /** The id of the earliest part. */
  id: string;
  partIds: string[];
  startedAt: string;
  /** When it was ended, or else when it closes automatically. */
  endsAt: string;
  isEndedByUser: boolean;
}

/** The hit streaks of a sequence of reps, in a form that concatenates without the reps. */
const streakSummarySchema = z.object({
  repCount: z.number(),
  leading: z.number(),
  longest: z.number(),
  trailing: z.number(),
});
export type StreakSummary = z.infer<typeof streakSummarySchema>;

export const sessionStreaksSchema = z.object({
  overall: streakSummarySchema,
  byTargetId: z.record(z.string(), streakSummarySchema),
});
export type SessionStreaks = z.infer<typeof sessionStreaksSchema>;
