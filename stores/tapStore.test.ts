import { buildRep } from '@/test/support/builders';

import { createTapStore } from './tapStore';

function createTestStore() {
  const storage = { isFull: false, operations: [] as string[] };

  async function writeOperation(operation: string) {
    await Promise.resolve();
    if (storage.isFull) throw new Error('storage.isFull is true');
    storage.operations.push(operation);
  }

  const { getState } = createTapStore(([rep]) => writeOperation(`delete ${rep?.targetId}`));

  function addTap(targetId: string) {
    return getState().addTap({
      outcome: 'hit',
      targetIds: [targetId],
      saveReps: () => writeOperation(`save ${targetId}`).then(() => [buildRep({ targetId })]),
    });
  }

  async function addFailedTaps(...targetIds: string[]) {
    storage.isFull = true;
    await Promise.allSettled(targetIds.map(addTap));
    storage.isFull = false;
  }

  return { storage, getState, addTap, addFailedTaps };
}

describe('tapStore', () => {
  it('undoes an in-flight tap before it saves the next one', async () => {
    const { storage, getState, addTap } = createTestStore();

    await Promise.all([addTap('A'), addTap('B'), getState().undoLatestTap(), addTap('C')]);

    expect(storage.operations).toEqual(['save A', 'save B', 'delete B', 'save C']);
  });

  it('undoes one tap when undo is requested twice', async () => {
    const { storage, getState, addTap } = createTestStore();
    await Promise.all([addTap('A'), addTap('B')]);

    await Promise.all([getState().undoLatestTap(), getState().undoLatestTap()]);

    expect(storage.operations).toEqual(['save A', 'save B', 'delete B']);
  });

  it('saves failed taps ahead of the next tap', async () => {
    const { storage, addTap, addFailedTaps } = createTestStore();
    await addFailedTaps('A', 'B');

    await addTap('C');

    expect(storage.operations).toEqual(['save A', 'save B', 'save C']);
  });

  it('saves a failed tap once when it is retried twice', async () => {
    const { storage, getState, addFailedTaps } = createTestStore();
    await addFailedTaps('A');

    await Promise.all([getState().saveTaps(), getState().saveTaps()]);

    expect(storage.operations).toEqual(['save A']);
  });

  it('never saves a failed tap that was undone', async () => {
    const { storage, getState, addFailedTaps } = createTestStore();
    await addFailedTaps('A', 'B');

    await getState().undoLatestTap();
    await getState().saveTaps();

    expect(storage.operations).toEqual(['save A']);
  });

  it('keeps a tap undoable when its deletion fails', async () => {
    const { storage, getState, addTap } = createTestStore();
    await addTap('A');
    storage.isFull = true;

    await expect(getState().undoLatestTap()).rejects.toThrow('storage.isFull');

    expect(getState().latestTap?.status).toBe('undoable');
  });
});
