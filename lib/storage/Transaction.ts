import { UnreadableValueError } from './errors';
import type { JsonStore } from './JsonStore';
import { deletedPrefixesKey, type StorageKey } from './keys';

/** Buffers the writes of one use case. Reads see the values that it has set. */
export class Transaction {
  readonly writes = new Map<string, unknown>();
  readonly unusedKeyNames = new Set<string>();

  constructor(private readonly store: JsonStore) {}

  async get<Value>(key: StorageKey<Value>): Promise<Value | undefined> {
    const [value] = await this.getMany([key]);
    return value;
  }

  async getMany<Value>(keys: readonly StorageKey<Value>[]): Promise<(Value | undefined)[]> {
    const storedValues = await this.store.getMany(keys);
    return keys.map(({ name }, index) =>
      this.writes.has(name) ? (this.writes.get(name) as Value) : storedValues[index],
    );
  }

  /** Reads keys that another value refers to, where an absent key means damaged storage. */
  async getManyRequired<Value>(keys: readonly StorageKey<Value>[]): Promise<Value[]> {
    const values = await this.getMany(keys);
    const missingKey = keys[values.indexOf(undefined)];
    if (missingKey) throw new UnreadableValueError(missingKey.name);
    return values as Value[];
  }

  set<Value>(key: StorageKey<Value>, value: NoInfer<Value>): void {
    this.unusedKeyNames.delete(key.name);
    this.writes.set(key.name, value);
  }

  /**
   * Frees the space of `key` after the commit. The removal is not atomic with the commit and may
   * not happen, so the key must be one that nothing reads again.
   */
  removeUnusedKey(key: StorageKey<unknown>): void {
    this.unusedKeyNames.add(key.name);
  }

  /** Deletes every key that starts with `prefix` before any later transaction runs. */
  async deletePrefix(prefix: string): Promise<void> {
    const prefixes = (await this.get(deletedPrefixesKey)) ?? [];
    this.set(deletedPrefixesKey, [...prefixes, prefix]);
  }
}
