import { z } from 'zod';

import { MemoryStorage } from '@/test/support/MemoryStorage';

import { Database } from './Database';
import { NewerSchemaVersionError, StorageWriteError, UnreadableValueError } from './errors';

const counterKey = { name: 'data/counter', schema: z.int() };

function incrementCounter(database: Database) {
  return database.runTransaction(async (transaction) => {
    transaction.set(counterKey, ((await transaction.get(counterKey)) ?? 0) + 1);
  });
}

function readCounter(database: Database) {
  return database.runTransaction((transaction) => transaction.get(counterKey));
}

test('concurrent transactions lose no update', async () => {
  const database = new Database(new MemoryStorage());
  await Promise.all(Array.from({ length: 20 }, () => incrementCounter(database)));
  expect(await readCounter(database)).toBe(20);
});

test('the first write stores the schema version', async () => {
  const storage = new MemoryStorage();
  await incrementCounter(new Database(storage));
  expect(storage.values.get('schemaVersion')).toBe('1');
});

test('a newer schema version is refused without writing', async () => {
  const storage = new MemoryStorage([['schemaVersion', '2']]);
  await expect(incrementCounter(new Database(storage))).rejects.toThrow(NewerSchemaVersionError);
  expect([...storage.values]).toEqual([['schemaVersion', '2']]);
});

test.each(['{"truncated', '"wrong type"'])('the unreadable value %s is kept', async (json) => {
  const storage = new MemoryStorage([[counterKey.name, json]]);
  await expect(incrementCounter(new Database(storage))).rejects.toThrow(UnreadableValueError);
  expect(storage.values.get(counterKey.name)).toBe(json);
});

test('a required key that is absent is reported as unreadable', async () => {
  const database = new Database(new MemoryStorage());
  const read = database.runTransaction((transaction) => transaction.getManyRequired([counterKey]));
  await expect(read).rejects.toThrow(UnreadableValueError);
});

test('a transaction that throws writes nothing', async () => {
  const storage = new MemoryStorage();
  const write = new Database(storage).runTransaction(async (transaction) => {
    transaction.set(counterKey, 1);
    throw new Error('operation failed');
  });
  await expect(write).rejects.toThrow('operation failed');
  expect(storage.values.size).toBe(0);
});

test('a failed write is not visible to later reads', async () => {
  const storage = new MemoryStorage();
  const database = new Database(storage);
  storage.isFull = true;
  await expect(incrementCounter(database)).rejects.toThrow(StorageWriteError);
  expect(await readCounter(database)).toBeUndefined();
});

test('commit listeners are called for writes and not for reads', async () => {
  const database = new Database(new MemoryStorage());
  const listener = jest.fn();
  database.subscribeToCommits(listener);
  await incrementCounter(database);
  await readCounter(database);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('deletePrefix removes more keys than one storage call takes', async () => {
  const storage = new MemoryStorage(
    Array.from({ length: 2500 }, (_, index) => [`data/${index}`, '1']),
  );
  await new Database(storage).runTransaction((transaction) => transaction.deletePrefix('data/'));
  expect([...storage.values.keys()]).toEqual(['schemaVersion']);
});

test('an interrupted deletion finishes before the next write under its prefix', async () => {
  const storage = new MemoryStorage([[counterKey.name, '7']]);
  const database = new Database(storage);
  storage.remainingWriteCount = 1;
  await database.runTransaction((transaction) => transaction.deletePrefix('data/'));
  storage.remainingWriteCount = Infinity;

  await incrementCounter(database);

  expect(await readCounter(new Database(storage))).toBe(1);
});
