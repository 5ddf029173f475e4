import groupBy from 'lodash/groupBy';

import type { GroupExclusion } from '@/types/logSelection';
import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { Target } from '@/types/target';

import { getExcludedGroupIds, isExcludedAt } from './exclusions';
import { splitIntoBatches } from './repBatches';

export interface Round {
  /** Starts at 1. */
  number: number;
  /** The latest outcome of each group that has a rep in the round. */
  outcomeByGroupId: Map<string, Outcome>;
  /** The groups on the floor that have no rep in the round, in list order. */
  remainingGroupIds: string[];
}

/**
 * Replays a session's `reps`, in time order. A round ends when every group on the floor has a rep,
 * or with a batch from the large button. Each rep is judged by the groups that were on the floor at
 * its own time, so a later change to the groups leaves earlier rounds as they were.
 */
export function getCurrentRound(
  reps: readonly Rep[],
  targets: readonly Target[],
  exclusions: readonly GroupExclusion[],
): Round {
  const groups = targets.filter(({ kind }) => kind === 'group');
  const repsByGroupId = groupBy(reps, (rep) => rep.targetId);
  const outcomeByGroupId = new Map<string, Outcome>();
  let number = 1;

  function wasOnFloor({ id, archived, createdAt }: Target, timestamp: string): boolean {
    const firstRep = repsByGroupId[id]?.at(0);
    const lastRep = repsByGroupId[id]?.at(-1);
    // `createdAt` follows the first rep when it came from a clock that runs ahead.
    const wasCreated = createdAt <= timestamp || (!!firstRep && firstRep.at <= timestamp);
    // Archiving has no timestamp, so an archived group counts until its last rep.
    const wasArchived = archived && (!lastRep || lastRep.at < timestamp);
    return wasCreated && !wasArchived && !isExcludedAt(exclusions, id, timestamp);
  }

  function isRoundComplete(floorGroups: Target[]): boolean {
    return floorGroups.length > 0 && floorGroups.every(({ id }) => outcomeByGroupId.has(id));
  }

  function startNextRound(): void {
    number += 1;
    outcomeByGroupId.clear();
  }

  for (const batch of splitIntoBatches(reps)) {
    const floorGroups = groups.filter((group) => wasOnFloor(group, batch.startedAt));
    // The last group without a rep may have left the floor since the previous batch.
    if (isRoundComplete(floorGroups)) startNextRound();

    const floorReps = batch.reps.filter((rep) => floorGroups.some(({ id }) => id === rep.targetId));
    for (const rep of floorReps) outcomeByGroupId.set(rep.targetId, rep.outcome);
    const isRoundButtonBatch = batch.reps.length > 1 && floorReps.length > 0;
    if (isRoundButtonBatch || isRoundComplete(floorGroups)) startNextRound();
  }

  const excludedGroupIds = getExcludedGroupIds(exclusions);
  const floorGroups = groups.filter(
    ({ id, archived }) => !archived && !excludedGroupIds.includes(id),
  );
  if (isRoundComplete(floorGroups)) startNextRound();
  const remainingGroupIds = floorGroups
    .map(({ id }) => id)
    .filter((id) => !outcomeByGroupId.has(id));
  return { number, outcomeByGroupId, remainingGroupIds };
}
