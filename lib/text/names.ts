import type { NamedTarget, Target } from '@/types/target';

import { compareStrings } from './compareStrings';

/** The form in which names are compared: without regard to letter case or Unicode normalization. */
export function normalizeName(name: string): string {
  return name.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/**
 * Numbers the active targets that two offline phones gave the same name: "Lib" and "Lib (2)".
 * Creation order decides, so every phone shows the same names.
 */
export function addDisplayNames(targets: readonly Target[]): NamedTarget[] {
  const activeTargets = targets
    .filter((target) => !target.archived)
    .sort((a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id));
  const reservedNames = new Set(activeTargets.map((target) => normalizeName(target.name)));
  const seenNames = new Set<string>();
  const numberedNames = new Map<string, string>();

  for (const { id, name } of activeTargets) {
    if (seenNames.has(normalizeName(name))) {
      let suffix = 2;
      while (reservedNames.has(normalizeName(`${name} (${suffix})`))) suffix += 1;
      numberedNames.set(id, `${name} (${suffix})`);
      reservedNames.add(normalizeName(`${name} (${suffix})`));
    }
    seenNames.add(normalizeName(name));
  }
  return targets.map((target) => ({
    ...target,
    displayName: numberedNames.get(target.id) ?? target.name,
  }));
}

/** A rep can arrive from another phone before its target does, so `targetId` may be unknown. */
export function getTargetName(targets: readonly NamedTarget[], targetId: string): string {
  return targets.find((target) => target.id === targetId)?.displayName ?? 'Name not synced yet';
}
