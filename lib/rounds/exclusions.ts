import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { offsetTimestamp } from '@/lib/sessions/timestamps';
import type { GroupExclusion } from '@/types/logSelection';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';

/** How long before a session's first rep a group can be left out of it. */
const MAX_LEAD_TIME_MS = hoursToMilliseconds(3);

export function isWithinLeadTime(exclusion: GroupExclusion, sessionStartedAt: string): boolean {
  const leadTimeMs = Date.parse(sessionStartedAt) - Date.parse(exclusion.startedAt);
  return leadTimeMs > 0 && leadTimeMs <= MAX_LEAD_TIME_MS;
}

/** The exclusions of one session. For a session that has yet to open, `startedAt` is the present. */
export function selectSessionExclusions(
  exclusions: readonly GroupExclusion[],
  startedAt: string,
  previousSessionEndsAt: string | null,
): GroupExclusion[] {
  return exclusions
    .filter(
      (exclusion) => exclusion.startedAt >= startedAt || isWithinLeadTime(exclusion, startedAt),
    )
    .filter((exclusion) => !previousSessionEndsAt || exclusion.startedAt > previousSessionEndsAt);
}

export function getExcludedGroupIds(exclusions: readonly GroupExclusion[]): string[] {
  return exclusions.filter(({ endedAt }) => endedAt === null).map(({ groupId }) => groupId);
}

export function isExcludedAt(
  exclusions: readonly GroupExclusion[],
  groupId: string,
  timestamp: string,
): boolean {
  return exclusions.some(
    (exclusion) =>
      exclusion.groupId === groupId &&
      exclusion.startedAt <= timestamp &&
      (exclusion.endedAt === null || timestamp < exclusion.endedAt),
  );
}

/** Ends the group's open exclusion at `timestamp`, or starts one when it has none. */
export function toggleExclusion(
  exclusions: readonly GroupExclusion[],
  groupId: string,
  timestamp: string,
): GroupExclusion[] {
  const openExclusion = exclusions.find(
    (exclusion) => exclusion.groupId === groupId && exclusion.endedAt === null,
  );
  if (!openExclusion) return [...exclusions, { groupId, startedAt: timestamp, endedAt: null }];
  return exclusions.map((exclusion) =>
    exclusion === openExclusion ? { ...exclusion, endedAt: timestamp } : exclusion,
  );
}

/** The part of `session` that an archived group missed: from its own last rep to the latest one. */
export function createArchivedExclusion(
  groupId: string,
  session: MergedSession,
  reps: readonly Rep[],
): GroupExclusion {
  const lastGroupRep = reps.findLast((rep) => rep.targetId === groupId);
  return {
    groupId,
    startedAt: lastGroupRep ? offsetTimestamp(lastGroupRep.at, 1) : session.startedAt,
    endedAt: offsetTimestamp(session.lastRepAt, 1),
  };
}
