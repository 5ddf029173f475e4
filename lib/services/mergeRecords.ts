import { rebuildHitStreak } from '@/lib/storage/cardRepository';
import { type HistoryRecords, upsertHistory } from '@/lib/storage/historyWriter';
import { enqueueChanges } from '@/lib/storage/syncQueue';
import { upsertTargets } from '@/lib/storage/targetRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import type { Folder } from '@/types/folder';
import type { Change } from '@/types/sync';
import type { Target } from '@/types/target';

export interface FolderRecords extends HistoryRecords {
  targets: Target[];
}

/** Merges records into a folder by id, with `deleted` winning. Returns those that changed. */
export async function mergeRecords(
  transaction: Transaction,
  folderId: string,
  { targets = [], sessions = [], reps = [] }: Partial<FolderRecords>,
): Promise<FolderRecords> {
  const changedTargets = await upsertTargets(transaction, folderId, targets);
  const changedHistory = await upsertHistory(transaction, folderId, { sessions, reps });
  // The server's copy of an own rep changes only `loggedBy`, which leaves the streak as it is.
  const mayAffectStreak = reps.some((rep) => rep.isOwnRep || rep.deleted);
  if (mayAffectStreak && changedHistory.reps.some((rep) => rep.isOwnRep)) {
    await rebuildHitStreak(transaction);
  }
  return { targets: changedTargets, ...changedHistory };
}

export function toChanges({ targets, sessions, reps }: FolderRecords): Change[] {
  return [
    ...targets.map((target): Change => ({ kind: 'target', target })),
    ...sessions.map((session): Change => ({ kind: 'session', session })),
    ...reps.map((rep): Change => ({ kind: 'rep', rep })),
  ];
}

/** Merges records that originate on this phone, and queues what changed if `folder` is shared. */
export async function applyLocalRecords(
  transaction: Transaction,
  folder: Folder,
  records: Partial<FolderRecords>,
): Promise<void> {
  const changed = await mergeRecords(transaction, folder.id, records);
  await enqueueChanges(transaction, folder, toChanges(changed));
}
