import type { ServiceContext } from '@/lib/services/context';
import { readFolder } from '@/lib/storage/folderRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { SyncQueue } from '@/lib/storage/syncQueue';
import type { Transaction } from '@/lib/storage/Transaction';
import type { QueueItem } from '@/types/sync';

import { MAX_BATCH_SIZE } from './limits';
import { type Membership, runIfShared } from './membership';
import { getStoredStatus } from './status';

/** Moves up to `maxCount` items from the failed queue to the pending queue. */
async function requeueFailedItems(
  transaction: Transaction,
  membership: Membership,
  maxCount: number,
): Promise<void> {
  const items = await removeFailedItems(transaction, membership, maxCount);

  // A name has no revision, so resending an old one would overwrite a newer one.
  const { name } = await readFolder(transaction, membership.folderId);
  const { displayName } = await readProfile(transaction);
  const changes = items.map(({ change }) => {
    if (change.kind === 'folderName') return { ...change, name };
    if (change.kind === 'displayName') return { ...change, displayName };
    return change;
  });
  await new SyncQueue(transaction, membership, 'pending').appendChanges(changes);
}

async function removeFailedItems(
  transaction: Transaction,
  membership: Membership,
  maxCount: number,
): Promise<QueueItem[]> {
  const failedQueue = new SyncQueue(transaction, membership, 'failed');
  const items = await failedQueue.readFirstItems(maxCount);
  const lastItem = items.at(-1);
  if (lastItem) await failedQueue.removeItemsThrough(lastItem.id);
  return items;
}

/** Runs `handleBatch` over the folder's failed items, one batch a transaction. */
async function forEachFailedBatch(
  context: ServiceContext,
  folderId: string,
  handleBatch: (
    transaction: Transaction,
    membership: Membership,
    maxCount: number,
  ) => Promise<unknown>,
): Promise<void> {
  // The count is read once, because an item can fail again while later ones are still being moved.
  const failedCount = (await getStoredStatus(context, folderId))?.failedCount ?? 0;
  for (let remainingCount = failedCount; remainingCount > 0; remainingCount -= MAX_BATCH_SIZE) {
    await runIfShared(context, folderId, (transaction, membership) =>
      handleBatch(transaction, membership, Math.min(remainingCount, MAX_BATCH_SIZE)),
    );
  }
}

export function retryFailedItems(context: ServiceContext, folderId: string): Promise<void> {
  return forEachFailedBatch(context, folderId, requeueFailedItems);
}

/** The changes stay in this phone's records and are not uploaded. */
export function discardFailedItems(context: ServiceContext, folderId: string): Promise<void> {
  return forEachFailedBatch(context, folderId, removeFailedItems);
}
