import max from 'lodash/max';
import union from 'lodash/union';

import {
  computeSeasonStats,
  listSeasonStartYears,
  type SeasonStats,
  type WeekSessions,
} from '@/lib/stats/season';
import { formatSeasonName } from '@/lib/stats/seasonLabels';
import { hasMatchingReps } from '@/lib/stats/targetCounts';
import { getTargetDetails, type TargetDetails } from '@/lib/stats/targetDetails';
import {
  getSeasonRange,
  getSeasonStartYear,
  splitIntoWeeks,
  type TimeRange,
} from '@/lib/stats/timeRanges';
import { readProfile } from '@/lib/storage/profileRepository';
import { readMergedSessions } from '@/lib/storage/sessionRepository';
import { readTargets } from '@/lib/storage/targetRepository';
import { addDisplayNames } from '@/lib/text/names';

import type { ServiceContext } from '../context';
import { readSessionsInRange, readStreaksInRange } from './rangeReads';

export interface SeasonQuery {
  folderId: string;
  /** Limits every figure to one skill or group. */
  targetId?: string | null;
  /** Defaults to the latest season up to now that has reps, or else the current season. */
  seasonStartYear?: number;
}

export interface Season extends SeasonStats {
  startYear: number;
  /** "2026–27" */
  name: string;
  range: TimeRange;
  /** The current season and those with reps, newest first. */
  availableStartYears: number[];
  target: TargetDetails | null;
  bestStreak: number;
}

export function getSeason(
  context: ServiceContext,
  { folderId, targetId = null, seasonStartYear }: SeasonQuery,
): Promise<Season> {
  return context.database.runTransaction(async (transaction) => {
    const { seasonStartMonth, weekStart } = await readProfile(transaction);
    const targets = addDisplayNames(await readTargets(transaction, folderId));
    const history = (await readMergedSessions(transaction, folderId)).filter((session) =>
      hasMatchingReps(session.targetCounts, { targetId }),
    );

    const currentYear = getSeasonStartYear(context.getNow(), seasonStartMonth);
    const yearsWithReps = listSeasonStartYears(history, seasonStartMonth);
    const defaultYear = max(yearsWithReps.filter((year) => year <= currentYear)) ?? currentYear;
    const startYear = seasonStartYear ?? defaultYear;
    const range = getSeasonRange(startYear, seasonStartMonth);

    const sessions = await readSessionsInRange(transaction, folderId, history, range);
    const sessionsByWeek: WeekSessions[] = [];
    for (const week of splitIntoWeeks(range, weekStart)) {
      const weekSessions = await readSessionsInRange(transaction, folderId, sessions, week);
      sessionsByWeek.push({ week, sessions: weekSessions });
    }
    const streaks = await readStreaksInRange(transaction, folderId, history, range);

    return {
      startYear,
      name: formatSeasonName(startYear, seasonStartMonth),
      range,
      availableStartYears: union(yearsWithReps, [currentYear]).sort((a, b) => b - a),
      target: targetId ? getTargetDetails(targets, targetId) : null,
      bestStreak: (targetId ? streaks.byTargetId[targetId] : streaks.overall)?.longest ?? 0,
      ...computeSeasonStats({ sessions, sessionsByWeek, targets, targetId }),
    };
  });
}
