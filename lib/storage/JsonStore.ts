import chunk from 'lodash/chunk';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/device/deviceServices';

import { StorageWriteError, UnreadableValueError } from './errors';
import type { StorageKey } from './keys';

/** SQLite, which backs AsyncStorage, binds at most 999 parameters a statement. */
const MAX_KEYS_PER_CALL = 500;

/** In characters of JSON: about twice the session aggregates of ten seasons. */
const MAX_CACHE_SIZE = 6_000_000;

function parseValue<Value>(key: StorageKey<Value>, json: string): Value {
  try {
    const value: unknown = JSON.parse(json);
    // `validate` avoids the copy that `parse` makes; `parse` then only supplies the error.
    return z.validate(key.schema, value) ? value : key.schema.parse(value);
  } catch (error) {
    throw new UnreadableValueError(key.name, error);
  }
}

/** Validated JSON values with a read cache. Callers share cached values and must not mutate them. */
export class JsonStore {
  private readonly cache = new LRUCache<string, { value: unknown }>({ maxSize: MAX_CACHE_SIZE });

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the values in the order of `keys`, with undefined for an absent key. */
  async getMany<Value>(keys: readonly StorageKey<Value>[]): Promise<(Value | undefined)[]> {
    const uncached: { key: StorageKey<Value>; index: number }[] = [];
    const values = keys.map((key, index) => {
      const entry = this.cache.get(key.name);
      if (!entry) uncached.push({ key, index });
      return entry?.value as Value | undefined;
    });

    for (const batch of chunk(uncached, MAX_KEYS_PER_CALL)) {
      const jsonByName = await this.storage.getMany(batch.map(({ key }) => key.name));
      for (const { key, index } of batch) {
        const json = jsonByName[key.name] ?? null;
        values[index] = json === null ? undefined : parseValue(key, json);
        this.cacheValue(key.name, values[index], json);
      }
    }
    return values;
  }

  /** Stores all of `valuesByName` or none of it. */
  async setMany(valuesByName: ReadonlyMap<string, unknown>): Promise<void> {
    const jsonByName: Record<string, string> = {};
    for (const [name, value] of valuesByName) jsonByName[name] = JSON.stringify(value);
    try {
      await this.storage.setMany(jsonByName);
    } catch (error) {
      throw new StorageWriteError(valuesByName.size, error);
    }
    for (const [name, value] of valuesByName) this.cacheValue(name, value, jsonByName[name]);
  }

  async removeMany(names: readonly string[]): Promise<void> {
    for (const name of names) this.cache.delete(name);
    for (const batch of chunk(names, MAX_KEYS_PER_CALL)) await this.storage.removeMany(batch);
  }

  async removePrefixes(prefixes: readonly string[]): Promise<void> {
    const names = await this.storage.getAllKeys();
    await this.removeMany(
      names.filter((name) => prefixes.some((prefix) => name.startsWith(prefix))),
    );
  }

  private cacheValue(name: string, value: unknown, json: string | null | undefined): void {
    this.cache.set(name, { value }, { size: name.length + (json?.length ?? 0) });
  }
}
