import range from 'lodash/range';

import { buildRep } from '@/test/support/builders';
import { MemoryStorage } from '@/test/support/MemoryStorage';

import { Database } from './Database';
import { SyncQueue } from './syncQueue';

const SCOPE = { folderId: 'folder', remoteId: 'remote' };
const REP_CHANGE = { kind: 'rep', rep: buildRep() } as const;

async function createQueue(itemCount: number) {
  const storage = new MemoryStorage();
  const runOnQueue = (operation) =>
    new Database(storage).runTransaction((transaction) =>
      operation(new SyncQueue(transaction, SCOPE, 'pending')),
    );
  await runOnQueue((queue) => queue.appendChanges(Array(itemCount).fill(REP_CHANGE)));
  return { storage, runOnQueue };
}

it('returns the oldest items in order across chunks', async () => {
  const { runOnQueue } = await createQueue(100);
  await runOnQueue((queue) => queue.removeItemsThrough(9));
  const items = await runOnQueue((queue) => queue.readFirstItems(60));
  expect(items.map(({ id }) => id)).toEqual(range(10, 70));
});

it('counts reps separately from other items', async () => {
  const { runOnQueue } = await createQueue(2);
  await runOnQueue((queue) => queue.appendChanges([{ kind: 'folderName', name: 'Junior 3' }]));
  expect(await runOnQueue((queue) => queue.readCounts())).toEqual({ itemCount: 3, repCount: 2 });
});

it('ignores a repeated removal', async () => {
  const { runOnQueue } = await createQueue(5);
  await runOnQueue((queue) => queue.removeItemsThrough(2));
  await runOnQueue((queue) => queue.removeItemsThrough(1));
  expect(await runOnQueue((queue) => queue.readCounts())).toEqual({ itemCount: 2, repCount: 2 });
});

it('deletes the chunks of removed items', async () => {
  const { storage, runOnQueue } = await createQueue(96);
  await runOnQueue((queue) => queue.removeItemsThrough(95));
  expect((await storage.getAllKeys()).filter((key) => key.includes('/queue/'))).toEqual([]);
});

it('reads and writes one chunk to append to 5,000 items', async () => {
  const { storage, runOnQueue } = await createQueue(5000);
  const getMany = jest.spyOn(storage, 'getMany');
  const setMany = jest.spyOn(storage, 'setMany');
  await runOnQueue((queue) => queue.appendChanges([REP_CHANGE]));
  const isChunkKey = (key) => key.includes('/queue/');
  expect(getMany.mock.calls.flat(2).filter(isChunkKey)).toHaveLength(1);
  expect(Object.keys(setMany.mock.lastCall[0]).filter(isChunkKey)).toHaveLength(1);
});
