import { isTargetNameTaken } from '@/lib/text/inputSchemas';
import type { Target, TargetKind } from '@/types/target';

const COMMON_STUNTS = [
  'Prep',
  'Extension',
  'Lib',
  'Heel stretch',
  'Arabesque',
  'Scorpion',
  'Tick-tock',
  'Full-up',
  'Basket toss',
  'Switch-up',
  'Cupie',
  'Full down',
];

/** The common stunts, or the next group number, that no active target is named after. */
export function suggestNames(kind: TargetKind, targets: readonly Target[]): string[] {
  if (kind === 'skill') return COMMON_STUNTS.filter((name) => !isTargetNameTaken(name, targets));

  let groupNumber =
    1 + targets.filter((target) => target.kind === 'group' && !target.archived).length;
  while (isTargetNameTaken(`Group ${groupNumber}`, targets)) groupNumber += 1;
  return [`Group ${groupNumber}`];
}
