import { Mutex } from 'async-mutex';

import type { KeyValueStorage, Unsubscribe } from '@/lib/device/deviceServices';

import { NewerSchemaVersionError } from './errors';
import { JsonStore } from './JsonStore';
import { deletedPrefixesKey, schemaVersionKey } from './keys';
import { Transaction } from './Transaction';

const SCHEMA_VERSION = 1;

/** Serializable transactions over a key-value store whose `setMany` is atomic. */
export class Database {
  private readonly store: JsonStore;
  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<() => void>();

  constructor(storage: KeyValueStorage) {
    this.store = new JsonStore(storage);
  }

  /**
   * Runs `operation` and commits its writes in one `setMany`. Transactions run one at a time, in
   * call order, so `operation` must not await another transaction or the network.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const transaction = new Transaction(this.store);
      const storedVersion = await transaction.get(schemaVersionKey);
      if (storedVersion !== undefined && storedVersion > SCHEMA_VERSION) {
        throw new NewerSchemaVersionError(storedVersion, SCHEMA_VERSION);
      }
      await this.finishDeletions();

      const result = await operation(transaction);
      if (transaction.writes.size > 0) {
        if (storedVersion === undefined) transaction.set(schemaVersionKey, SCHEMA_VERSION);
        await this.commit(transaction);
      }
      return result;
    });
  }

  subscribeToCommits(listener: () => void): Unsubscribe {
    this.commitListeners.add(listener);
    return () => {
      this.commitListeners.delete(listener);
    };
  }

  private async commit(transaction: Transaction): Promise<void> {
    await this.store.setMany(transaction.writes);
    // The transaction is stored, so a failed clean-up must not reject it. The next transaction
    // repeats an unfinished deletion.
    await Promise.allSettled([
      this.store.removeMany([...transaction.unusedKeyNames]),
      this.finishDeletions(),
    ]);
    for (const listener of this.commitListeners) listener();
  }

  private async finishDeletions(): Promise<void> {
    const [prefixes] = await this.store.getMany([deletedPrefixesKey]);
    if (!prefixes) return;
    await this.store.removePrefixes(prefixes);
    await this.store.removeMany([deletedPrefixesKey.name]);
  }
}
