import type { KeyValueStorage } from '@/lib/device/deviceServices';

import type { Fault } from '../previewOptions';

const SLOW_STORAGE_DELAY_MS = 5000;

/** Wraps `storage` so that each call obeys the faults that are in `activeFaults` at that time. */
export function injectStorageFaults(
  storage: KeyValueStorage,
  activeFaults: Set<Fault>,
): KeyValueStorage {
  async function runOperation<Result>(
    fault: Fault,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (activeFaults.has('slowStorage')) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORAGE_DELAY_MS));
    }
    if (activeFaults.has(fault)) throw new Error(`Injected storage fault: ${fault}`);
    return operation();
  }

  return {
    getMany: (keys) => runOperation('failingReads', () => storage.getMany(keys)),
    getAllKeys: () => runOperation('failingReads', () => storage.getAllKeys()),
    setMany: (entries) => runOperation('failingWrites', () => storage.setMany(entries)),
    removeMany: (keys) => runOperation('failingWrites', () => storage.removeMany(keys)),
  };
}
