import { formatTimeOfDay } from '@/lib/text/format';
import { getTargetName } from '@/lib/text/names';
import type { OutcomeLabels } from '@/types/profile';
import type { Rep } from '@/types/rep';
import type { NamedTarget } from '@/types/target';

export interface RepDescription {
  /** "Bobble · Back left", followed by the skill when the rep is tagged with one. */
  title: string;
  /** "6:42 PM · logged by Dana" */
  caption: string;
}

export function describeRep(
  rep: Rep,
  targets: readonly NamedTarget[],
  labels: OutcomeLabels,
): RepDescription {
  const targetIds = rep.skillId === null ? [rep.targetId] : [rep.targetId, rep.skillId];
  const names = targetIds.map((targetId) => getTargetName(targets, targetId));
  return {
    title: [labels[rep.outcome], ...names].join(' · '),
    caption: `${formatTimeOfDay(rep.at)} · logged by ${rep.loggedByName}`,
  };
}
