import { formatTimeOfDay } from '@/lib/text/format';
import type { OutcomeLabels } from '@/types/profile';
import type { Rep } from '@/types/rep';
import type { NamedTarget } from '@/types/target';

export interface RepDescription {
  /** "Bobble · Back left", followed by the skill when the rep is tagged with one. */
  title: string;
  /** "6:42 PM · logged by Dana" */
  caption: string;
}

/** A synced rep can arrive before its target; the title then leaves that name out. */
export function describeRep(
  rep: Rep,
  targets: readonly NamedTarget[],
  labels: OutcomeLabels,
): RepDescription {
  const names = [rep.targetId, rep.skillId].flatMap(
    (targetId) => targets.find(({ id }) => id === targetId)?.displayName ?? [],
  );
  return {
    title: [labels[rep.outcome], ...names].join(' · '),
    caption: `${formatTimeOfDay(rep.at)} · logged by ${rep.loggedByName}`,
  };
}
