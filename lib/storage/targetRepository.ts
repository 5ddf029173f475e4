import { resolveTarget } from '@/lib/sessions/conflicts';
import type { Target } from '@/types/target';

import { getTargetsKey } from './keys';
import type { Transaction } from './Transaction';

/** The folder's targets, archived ones included, sorted by `order`. */
export async function readTargets(transaction: Transaction, folderId: string): Promise<Target[]> {
  return (await transaction.get(getTargetsKey(folderId))) ?? [];
}

/** Replaces the folder's targets and sets each `order` to its index in `targets`. */
export function writeTargets(transaction: Transaction, folderId: string, targets: Target[]): void {
  transaction.set(
    getTargetsKey(folderId),
    targets.map((target, order) => ({ ...target, order })),
  );
}

/** Merges by id and appends unknown targets. Returns the targets that changed. */
export async function upsertTargets(
  transaction: Transaction,
  folderId: string,
  incomingTargets: readonly Target[],
): Promise<Target[]> {
  const storedTargets = await readTargets(transaction, folderId);
  const targetsById = new Map(storedTargets.map((target) => [target.id, target]));
  const changedTargets: Target[] = [];
  for (const incoming of [...incomingTargets].sort((a, b) => a.order - b.order)) {
    const stored = targetsById.get(incoming.id);
    const resolved = stored ? resolveTarget(stored, incoming) : incoming;
    if (resolved === stored) continue;
    targetsById.set(resolved.id, resolved);
    changedTargets.push(resolved);
  }
  if (changedTargets.length > 0) writeTargets(transaction, folderId, [...targetsById.values()]);
  return changedTargets;
}
