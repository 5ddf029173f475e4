import { z } from 'zod';

import type { Folder } from '@/types/folder';
import { type Change, queueItemSchema, queueStateSchema } from '@/types/sync';

import { defineFolderKey } from './keys';
import type { Transaction } from './Transaction';

const ITEMS_PER_CHUNK = 32;

const getQueueStateKey = defineFolderKey('sync/queueState', queueStateSchema);
/** Segment: `chunkIndex`. */
const getQueueChunkKey = defineFolderKey('sync/queue', z.array(queueItemSchema));

/** Queues `changes` for upload. Does nothing for a private folder. */
export async function enqueueChanges(
  transaction: Transaction,
  folder: Folder,
  changes: readonly Change[],
): Promise<void> {
  if (!folder.sharing || changes.length === 0) return;
  const stateKey = getQueueStateKey(folder.id);
  const state = (await transaction.get(stateKey)) ?? { nextItemId: 0, pendingCount: 0 };
  for (const [index, change] of changes.entries()) {
    const id = state.nextItemId + index;
    const chunkKey = getQueueChunkKey(folder.id, Math.floor(id / ITEMS_PER_CHUNK));
    transaction.set(chunkKey, [...((await transaction.get(chunkKey)) ?? []), { id, change }]);
  }
  transaction.set(stateKey, {
    nextItemId: state.nextItemId + changes.length,
    pendingCount: state.pendingCount + changes.length,
  });
}
