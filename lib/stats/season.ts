import sortBy from 'lodash/sortBy';

import type { OutcomeCounts } from '@/types/outcome';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

import { countReps, sumCounts } from './outcomeCounts';
import { MIN_RANKED_REP_COUNT } from './ranking';
import { buildSkillTable, type SkillTable } from './skillTable';
import { selectMatchingCounts, sumMatchingCounts, sumTargetCounts } from './targetCounts';
import { containsSession, getSeasonRange, getSeasonStartYear, type TimeRange } from './timeRanges';
import { createTrendPoint, listSessionPoints, type SessionPoint, type TrendPoint } from './trend';

export interface SeasonStats {
  counts: OutcomeCounts;
  sessionCount: number;
  /** One point for each week with reps, oldest first. */
  weeklyTrend: TrendPoint[];
  bestSession: SessionPoint | null;
  skillTable: SkillTable | null;
}

export interface WeekSessions {
  week: TimeRange;
  sessions: readonly MergedSession[];
}

interface SeasonInput {
  /** The sessions in the season, with aggregates of only their reps in it. */
  sessions: readonly MergedSession[];
  /** The same for each week of the season. */
  sessionsByWeek: readonly WeekSessions[];
  targets: readonly NamedTarget[];
  /** Null for the whole folder. */
  targetId: string | null;
}

/** The start years of the seasons that `sessions` overlap. */
export function listSeasonStartYears(
  sessions: readonly MergedSession[],
  startMonth: number,
): number[] {
  const startYears = new Set<number>();
  let lastSeenSeason: TimeRange | null = null;
  for (const session of sessions) {
    // Most sessions share the previous one's season, which a string comparison detects.
    if (lastSeenSeason && containsSession(lastSeenSeason, session)) continue;
    const firstYear = getSeasonStartYear(new Date(session.firstRepAt), startMonth);
    const lastYear = getSeasonStartYear(new Date(session.lastRepAt), startMonth);
    startYears.add(firstYear).add(lastYear);
    lastSeenSeason = getSeasonRange(lastYear, startMonth);
  }
  return [...startYears];
}

/** A session with too few reps to rank is the best only when every session is that short. */
function findBestSession(points: readonly SessionPoint[]): SessionPoint | null {
  const sortedPoints = sortBy(points, [
    ({ repCount }) => repCount >= MIN_RANKED_REP_COUNT,
    ({ hitRate }) => hitRate,
    ({ repCount }) => repCount,
  ]);
  return sortedPoints.at(-1) ?? null;
}

export function computeSeasonStats({
  sessions,
  sessionsByWeek,
  targets,
  targetId,
}: SeasonInput): SeasonStats {
  const totals = selectMatchingCounts(sumTargetCounts(sessions), { targetId });
  const sessionPoints = listSessionPoints(sessions, { targetId });
  const weeklyTrend = sessionsByWeek.flatMap(({ week, sessions: weekSessions }) => {
    const counts = sumMatchingCounts(sumTargetCounts(weekSessions), { targetId });
    return countReps(counts) === 0 ? [] : [createTrendPoint(week.start, counts)];
  });
  return {
    counts: sumCounts(totals),
    sessionCount: sessionPoints.length,
    weeklyTrend,
    bestSession: findBestSession(sessionPoints),
    skillTable: buildSkillTable(totals, targets),
  };
}
