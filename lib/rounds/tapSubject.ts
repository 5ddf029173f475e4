import { formatCount } from '@/lib/text/format';
import { getTargetName } from '@/lib/text/names';
import type { NamedTarget } from '@/types/target';

/** What one tap logged: "Back left" for one target, "4 groups" for several. */
export function formatTapSubject(
  targets: readonly NamedTarget[],
  targetIds: readonly string[],
): string {
  const [firstTargetId] = targetIds;
  return firstTargetId && targetIds.length === 1
    ? getTargetName(targets, firstTargetId)
    : formatCount(targetIds.length, 'group');
}
