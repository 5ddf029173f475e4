import type { KeyValueStorage } from '@/lib/device/deviceServices';

const MAX_KEYS_PER_CALL = 999;

/** AsyncStorage in memory, with its key limit, and with failures on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Makes `setMany` reject, as a full disk does. */
  isFull = false;
  /** How many more `setMany` and `removeMany` calls succeed before the simulated app stops. */
  remainingWriteCount = Infinity;
  /** Reads wait for this promise. */
  readDelay: Promise<void> | null = null;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getMany(keys: string[]) {
    this.checkKeyCount(keys.length);
    await this.readDelay;
    const entries: Record<string, string | null> = {};
    for (const key of keys) entries[key] = this.values.get(key) ?? null;
    return entries;
  }

  async setMany(entries: Record<string, string>) {
    this.checkKeyCount(Object.keys(entries).length);
    if (this.isFull) throw new Error('database or disk is full');
    this.consumeWrite();
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    this.checkKeyCount(keys.length);
    this.consumeWrite();
    for (const key of keys) this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  private checkKeyCount(keyCount: number) {
    if (keyCount > MAX_KEYS_PER_CALL) {
      throw new Error(`keyCount ${keyCount} exceeds the limit of ${MAX_KEYS_PER_CALL} a call`);
    }
  }

  private consumeWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
  }
}
