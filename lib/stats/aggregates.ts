import type { OutcomeCounts } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { Aggregate, TargetCounts } from '@/types/session';

import { accumulateCounts, createEmptyCounts, sumCounts } from './outcomeCounts';

type TargetCountsByKey = Map<string, TargetCounts>;

function getOrCreateCounts(
  countsByKey: TargetCountsByKey,
  { targetId, skillId }: Pick<Rep, 'targetId' | 'skillId'>,
): TargetCounts {
  const key = `${targetId}/${skillId}`;
  let counts = countsByKey.get(key);
  if (!counts) {
    counts = { targetId, skillId, ...createEmptyCounts() };
    countsByKey.set(key, counts);
  }
  return counts;
}

/** Builds the aggregate of `reps`, which must be non-deleted and in time order. */
export function aggregateReps(reps: readonly Rep[]): Aggregate | null {
  const firstRep = reps[0];
  const lastRep = reps.at(-1);
  if (!firstRep || !lastRep) return null;

  const countsByKey: TargetCountsByKey = new Map();
  const ownCounts = createEmptyCounts();
  for (const rep of reps) {
    getOrCreateCounts(countsByKey, rep)[rep.outcome] += 1;
    if (rep.isOwnRep) ownCounts[rep.outcome] += 1;
  }
  const targetCounts = [...countsByKey.values()];
  return {
    firstRepAt: firstRep.at,
    lastRepAt: lastRep.at,
    counts: sumCounts(targetCounts),
    ownCounts,
    targetCounts,
  };
}

export function combineAggregates(first: Aggregate, second: Aggregate): Aggregate {
  const countsByKey: TargetCountsByKey = new Map();
  for (const counts of [...first.targetCounts, ...second.targetCounts]) {
    accumulateCounts(getOrCreateCounts(countsByKey, counts), counts);
  }
  return {
    firstRepAt: first.firstRepAt < second.firstRepAt ? first.firstRepAt : second.firstRepAt,
    lastRepAt: first.lastRepAt > second.lastRepAt ? first.lastRepAt : second.lastRepAt,
    counts: sumCounts([first.counts, second.counts]),
    ownCounts: sumCounts([first.ownCounts, second.ownCounts]),
    targetCounts: [...countsByKey.values()],
  };
}

/** The counts of one target in `aggregate`, over all its skill tags. */
export function getCountsForTarget(aggregate: Aggregate | null, targetId: string): OutcomeCounts {
  return sumCounts(aggregate?.targetCounts.filter((counts) => counts.targetId === targetId) ?? []);
}
