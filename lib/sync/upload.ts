import { SyncQueue } from '@/lib/storage/syncQueue';
import { patchSyncState } from '@/lib/storage/syncState';
import type { Transaction } from '@/lib/storage/Transaction';
import type { QueueItem } from '@/types/sync';

import { enqueueBacklogBatch } from './backlog';
import type { SyncContext } from './context';
import { renewInvitation } from './invitations';
import { MAX_BATCH_SIZE } from './limits';
import { awaitMemberResponse, type Membership, runIfCurrent } from './membership';
import { selectRequestItems, sendChanges } from './sendChanges';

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
