import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { z } from 'zod';

import type { Folder } from '@/types/folder';
import {
  type Change,
  type QueueItem,
  queueItemSchema,
  type QueueState,
  queueStateSchema,
} from '@/types/sync';

import type { StorageKey } from './keys';
import { defineSyncKey, type SyncScope } from './syncKeys';
import type { Transaction } from './Transaction';

/** Bounds what one tap rewrites. Part of the storage format. */
const ITEMS_PER_CHUNK = 32;
const EMPTY_QUEUE_STATE: QueueState = { firstItemId: 0, nextItemId: 0, repCount: 0 };

/** Segment: `queueName`. */
const getQueueStateKey = defineSyncKey('queueState', queueStateSchema);
/** Segments: `queueName`, `chunkIndex`. */
const getQueueChunkKey = defineSyncKey('queue', z.compile(z.array(queueItemSchema)));

function getChunkIndex(itemId: number): number {
  return Math.floor(itemId / ITEMS_PER_CHUNK);
}

function countRepItems(items: readonly QueueItem[]): number {
  return items.filter(({ change }) => change.kind === 'rep').length;
}

/** A stored FIFO queue of one shared folder. No operation's cost depends on the queue's length. */
export class SyncQueue {
  constructor(
    private readonly transaction: Transaction,
    private readonly scope: SyncScope,
    private readonly queueName: 'pending' | 'failed',
  ) {}

  async readCounts(): Promise<{ itemCount: number; repCount: number }> {
    const { firstItemId, nextItemId, repCount } = await this.readState();
    return { itemCount: nextItemId - firstItemId, repCount };
  }

  async readFirstItems(maxCount: number): Promise<QueueItem[]> {
    const { firstItemId, nextItemId } = await this.readState();
    const lastItemId = Math.min(nextItemId, firstItemId + maxCount) - 1;
    if (lastItemId < firstItemId) return [];
    const chunkIndexes = range(getChunkIndex(firstItemId), getChunkIndex(lastItemId) + 1);
    const chunks = await this.transaction.getManyRequired(
      chunkIndexes.map((chunkIndex) => this.getChunkKey(chunkIndex)),
    );
    return chunks.flat().filter(({ id }) => id >= firstItemId && id <= lastItemId);
  }

  async appendChanges(changes: readonly Change[]): Promise<void> {
    if (changes.length === 0) return;
    const state = await this.readState();
    const items = changes.map((change, index) => ({ id: state.nextItemId + index, change }));
    const itemsByChunk = groupBy(items, ({ id }) => getChunkIndex(id));
    for (const [chunkIndex, newItems] of Object.entries(itemsByChunk)) {
      const chunkKey = this.getChunkKey(chunkIndex);
      const storedItems = (await this.transaction.get(chunkKey)) ?? [];
      const queuedItems = storedItems.filter(({ id }) => id >= state.firstItemId);
      this.transaction.set(chunkKey, [...queuedItems, ...newItems]);
    }
    this.writeState({
      ...state,
      nextItemId: state.nextItemId + items.length,
      repCount: state.repCount + countRepItems(items),
    });
  }

  /** Removes the items up to and including `lastItemId`. Items appended since then stay. */
  async removeItemsThrough(lastItemId: number): Promise<void> {
    const state = await this.readState();
    const items = await this.readFirstItems(lastItemId - state.firstItemId + 1);
    const firstItemId = state.firstItemId + items.length;
    for (const chunkIndex of range(getChunkIndex(state.firstItemId), getChunkIndex(firstItemId))) {
      this.transaction.removeUnusedKey(this.getChunkKey(chunkIndex));
    }
    this.writeState({ ...state, firstItemId, repCount: state.repCount - countRepItems(items) });
  }

  private async readState(): Promise<QueueState> {
    const state = await this.transaction.get(getQueueStateKey(this.scope, this.queueName));
    return state ?? EMPTY_QUEUE_STATE;
  }

  private writeState(state: QueueState): void {
    this.transaction.set(getQueueStateKey(this.scope, this.queueName), state);
  }

  private getChunkKey(chunkIndex: number | string): StorageKey<QueueItem[]> {
    return getQueueChunkKey(this.scope, this.queueName, chunkIndex);
  }
}

/** Queues `changes` for upload. Does nothing for a private folder. */
export async function enqueueChanges(
  transaction: Transaction,
  folder: Folder,
  changes: readonly Change[],
): Promise<void> {
  if (!folder.sharing) return;
  const scope = { folderId: folder.id, remoteId: folder.sharing.remoteId };
  await new SyncQueue(transaction, scope, 'pending').appendChanges(changes);
}
