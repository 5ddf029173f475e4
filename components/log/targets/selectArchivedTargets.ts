import type { NamedTarget, TargetKind } from '@/types/target';

/** Archived skills are always included, because a coach uses skills as tags. */
export function selectArchivedTargets(
  targets: readonly NamedTarget[],
  listedKind: TargetKind,
): NamedTarget[] {
  return targets.filter(
    ({ archived, kind }) => archived && (kind === listedKind || kind === 'skill'),
  );
}
