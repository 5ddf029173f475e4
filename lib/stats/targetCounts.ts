import type { OutcomeCounts } from '@/types/outcome';
import type { Aggregate, TargetCounts } from '@/types/session';

import { accumulateCounts, sumCounts } from './outcomeCounts';

/** A null or absent field matches every value. */
export interface CountsFilter {
  targetId?: string | null;
  skillId?: string | null;
}

function createMatcher({ targetId, skillId }: CountsFilter): (counts: TargetCounts) => boolean {
  return (counts) =>
    (!targetId || counts.targetId === targetId) && (!skillId || counts.skillId === skillId);
}

export function hasMatchingReps(
  targetCounts: readonly TargetCounts[],
  filter: CountsFilter,
): boolean {
  return targetCounts.some(createMatcher(filter));
}

export function selectMatchingCounts(
  targetCounts: readonly TargetCounts[],
  filter: CountsFilter,
): TargetCounts[] {
  return targetCounts.filter(createMatcher(filter));
}

export function sumMatchingCounts(
  targetCounts: readonly TargetCounts[],
  filter: CountsFilter,
): OutcomeCounts {
  return sumCounts(selectMatchingCounts(targetCounts, filter));
}

/** The total of each `(targetId, skillId)` pair. Nested maps avoid building a key for each entry. */
export function sumTargetCounts(sessions: readonly Aggregate[]): TargetCounts[] {
  const totalsByTargetId = new Map<string, Map<string | null, TargetCounts>>();
  for (const session of sessions) {
    for (const counts of session.targetCounts) {
      let totalsBySkillId = totalsByTargetId.get(counts.targetId);
      if (!totalsBySkillId) {
        totalsBySkillId = new Map();
        totalsByTargetId.set(counts.targetId, totalsBySkillId);
      }
      const total = totalsBySkillId.get(counts.skillId);
      if (total) accumulateCounts(total, counts);
      else totalsBySkillId.set(counts.skillId, { ...counts });
    }
  }
  return [...totalsByTargetId.values()].flatMap((totals) => [...totals.values()]);
}
