import type { ServiceContext } from '@/lib/services/context';
import { readFolder } from '@/lib/storage/folderRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { SyncQueue } from '@/lib/storage/syncQueue';
import { patchSyncState } from '@/lib/storage/syncState';
import type { Transaction } from '@/lib/storage/Transaction';
import type { QueueItem } from '@/types/sync';

import { enqueueBacklogBatch } from './backlog';
import type { SyncContext } from './context';
import { renewInvitation } from './invitations';
import { MAX_BATCH_SIZE } from './limits';
import { awaitMemberResponse, type Membership, runIfCurrent, runIfShared } from './membership';
import { selectRequestItems, sendChanges } from './sendChanges';
import { getStoredStatus } from './status';

async function prepareRequestItems(
  transaction: Transaction,
  membership: Membership,
): Promise<QueueItem[]> {
  const queue = new SyncQueue(transaction, membership, 'pending');
  const { itemCount } = await queue.readCounts();
  if (itemCount === 0) await enqueueBacklogBatch(transaction, membership);
  return selectRequestItems(await queue.readFirstItems(MAX_BATCH_SIZE));
}

/**
 * Makes the folder's next upload request. Resolves to false when there is nothing to send, and
 * throws, leaving the queue as it was, when the request has to be repeated.
 */
export async function uploadNextItems(
  context: SyncContext,
  membership: Membership,
): Promise<boolean> {
  const folder = await runIfCurrent(context, membership, async (_transaction, current) => current);
  if (!folder) return false;
  if (folder.sharing.memberId === null) {
    await renewInvitation(context, folder.id);
    return true;
  }

  const items = await runIfCurrent(context, membership, (transaction) =>
    prepareRequestItems(transaction, membership),
  );
  const lastItem = items?.at(-1);
  if (!items || !lastItem) return false;

  const changes = items.map((item) => item.change);
  const response = sendChanges(context.api, membership, changes);
  const rejectedChanges = await awaitMemberResponse(context, membership, response);
  await runIfCurrent(context, membership, async (transaction) => {
    await new SyncQueue(transaction, membership, 'pending').removeItemsThrough(lastItem.id);
    await new SyncQueue(transaction, membership, 'failed').appendChanges(rejectedChanges);
    await patchSyncState(transaction, membership, { lastSyncAt: context.getNow().toISOString() });
  });
  return true;
}

/** Moves up to `maxCount` items from the failed queue to the pending queue. */
async function requeueFailedItems(
  transaction: Transaction,
  membership: Membership,
  maxCount: number,
): Promise<void> {
  const failedQueue = new SyncQueue(transaction, membership, 'failed');
  const items = await failedQueue.readFirstItems(maxCount);
  const lastItem = items.at(-1);
  if (!lastItem) return;

  // A name has no revision, so resending an old one would overwrite a newer one.
  const { name } = await readFolder(transaction, membership.folderId);
  const { displayName } = await readProfile(transaction);
  const changes = items.map(({ change }) => {
    if (change.kind === 'folderName') return { ...change, name };
    if (change.kind === 'displayName') return { ...change, displayName };
    return change;
  });
  await failedQueue.removeItemsThrough(lastItem.id);
  await new SyncQueue(transaction, membership, 'pending').appendChanges(changes);
}

/** Queues the folder's failed items again, one batch a transaction. */
export async function retryFailedItems(context: ServiceContext, folderId: string): Promise<void> {
  // The count is read once, because an item can fail again while later ones are still being moved.
  const failedCount = (await getStoredStatus(context, folderId))?.failedCount ?? 0;
  for (let remainingCount = failedCount; remainingCount > 0; remainingCount -= MAX_BATCH_SIZE) {
    await runIfShared(context, folderId, (transaction, membership) =>
      requeueFailedItems(transaction, membership, Math.min(remainingCount, MAX_BATCH_SIZE)),
    );
  }
}
