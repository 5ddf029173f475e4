import { computeDashboardStats, type DashboardStats } from '@/lib/stats/dashboard';
import { getNamedRange, type RangeName } from '@/lib/stats/timeRanges';
import { readProfile } from '@/lib/storage/profileRepository';
import { readMergedSessions } from '@/lib/storage/sessionRepository';
import { readTargets } from '@/lib/storage/targetRepository';
import { addDisplayNames } from '@/lib/text/names';
import type { Mode } from '@/types/profile';

import type { ServiceContext } from '../context';
import { readSessionsInRange } from './rangeReads';

export interface DashboardQuery {
  folderId: string;
  mode: Mode;
  rangeName: RangeName;
  skillId?: string | null;
}

export interface Dashboard extends DashboardStats {
  rangeName: RangeName;
  /** True when the folder has no reps in any range. */
  isFolderEmpty: boolean;
}

export function getDashboard(
  context: ServiceContext,
  { folderId, mode, rangeName, skillId = null }: DashboardQuery,
): Promise<Dashboard> {
  return context.database.runTransaction(async (transaction) => {
    const now = context.getNow();
    const { weekStart, labels } = await readProfile(transaction);
    const targets = addDisplayNames(await readTargets(transaction, folderId));
    const sessions = await readMergedSessions(transaction, folderId);
    const range = getNamedRange(rangeName, now, weekStart);
    const rangeSessions = range
      ? await readSessionsInRange(transaction, folderId, sessions, range)
      : sessions;

    return {
      rangeName,
      isFolderEmpty: sessions.length === 0,
      ...computeDashboardStats({ sessions, rangeSessions, targets, mode, labels, skillId, now }),
    };
  });
}
