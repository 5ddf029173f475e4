import type { OutcomeCounts } from '@/types/outcome';
import type { Aggregate, TargetCounts } from '@/types/session';
import type { NamedTarget } from '@/types/target';

import { sumMatchingCounts } from './targetCounts';
import { listTargetDetails, type TargetDetails } from './targetDetails';

export interface SkillCell {
  skill: TargetDetails;
  counts: OutcomeCounts;
}

export interface SkillTable {
  skills: TargetDetails[];
  /** Each row has one cell for each of `skills`. */
  rows: { group: TargetDetails; cells: SkillCell[] }[];
}

/** The skills that tag at least one rep of `sessions`. */
export function listTaggedSkills(
  sessions: readonly Pick<Aggregate, 'targetCounts'>[],
  targets: readonly NamedTarget[],
): TargetDetails[] {
  const skillIds = new Set<string>();
  for (const { targetCounts } of sessions) {
    for (const { skillId } of targetCounts) {
      if (skillId !== null) skillIds.add(skillId);
    }
  }
  return listTargetDetails(targets, skillIds);
}

/** The counts of each group by skill. Null when no rep in `totals` is tagged. */
export function buildSkillTable(
  totals: readonly TargetCounts[],
  targets: readonly NamedTarget[],
): SkillTable | null {
  const targetCounts = totals.filter(({ skillId }) => skillId !== null);
  if (targetCounts.length === 0) return null;

  const skills = listTaggedSkills([{ targetCounts }], targets);
  const groupIds = targetCounts.map(({ targetId }) => targetId);
  const rows = listTargetDetails(targets, groupIds).map((group) => ({
    group,
    cells: skills.map((skill) => ({
      skill,
      counts: sumMatchingCounts(targetCounts, { targetId: group.id, skillId: skill.id }),
    })),
  }));
  return { skills, rows };
}
