import type { OutcomeCounts } from '@/types/outcome';
import type { MergedSession } from '@/types/session';

import { countReps, toPercentage } from './outcomeCounts';
import { type CountsFilter, hasMatchingReps, sumMatchingCounts } from './targetCounts';

/** The figures of a session or a week that has at least one rep. */
export interface TrendPoint {
  startedAt: string;
  hitRate: number;
  repCount: number;
}

export interface SessionPoint extends TrendPoint {
  sessionId: string;
}

/** In percentage points. Null when the target has no reps in the latest session. */
export type Delta = number | 'new' | null;

export function createTrendPoint(startedAt: string, counts: OutcomeCounts): TrendPoint {
  const repCount = countReps(counts);
  return { startedAt, hitRate: toPercentage(counts.hit, repCount), repCount };
}

/** One point for each of the newest `limit` sessions that have matching reps, oldest first. */
export function listSessionPoints(
  sessions: readonly MergedSession[],
  filter: CountsFilter,
  limit = Infinity,
): SessionPoint[] {
  const points: SessionPoint[] = [];
  for (const { id, startedAt, targetCounts } of [...sessions].reverse()) {
    if (points.length === limit) break;
    if (!hasMatchingReps(targetCounts, filter)) continue;
    const counts = sumMatchingCounts(targetCounts, filter);
    points.push({ sessionId: id, ...createTrendPoint(startedAt, counts) });
  }
  return points.reverse();
}

/**
 * The target's hit rate in the latest session minus that in its previous one. With a `skillId`,
 * only reps of that skill count, and the latest session is the latest that has any.
 */
export function getDelta(
  sessions: readonly MergedSession[],
  targetId: string,
  skillId: string | null,
): Delta {
  const [latestSession] = listSessionPoints(sessions, { skillId }, 1);
  const [latest, previous] = listSessionPoints(sessions, { targetId, skillId }, 2).reverse();
  if (!latest || latest.sessionId !== latestSession?.sessionId) return null;
  return previous ? latest.hitRate - previous.hitRate : 'new';
}
