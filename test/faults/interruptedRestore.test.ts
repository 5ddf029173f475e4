import type { Backup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { createFolder } from '@/lib/services/folders';
import {
  createBackupText,
  createSeededServices,
  readBackupText,
  readStoredProfile,
  readUserData,
} from '@/test/support/backups';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { MemoryStorage } from '@/test/support/MemoryStorage';
import { expectFiguresToEqualRecount, readRawReps } from '@/test/support/recount';
import { buildSessionRecords, storeRecords } from '@/test/support/storeRecords';

let backup: Backup;

beforeAll(async () => {
  const { services } = await createSeededServices();
  const { id: folderId } = await createFolder(services, 'Camp');
  // Long enough for one session to span two transactions.
  await storeRecords(services, folderId, buildSessionRecords('2026-07-01T15:00:00.000Z', 2100));
  backup = await readBackupText(await createBackupText(services));
});

/** Restores into copies of `initial`: once in full, and once stopped at each storage write. */
async function runInterruptedRestores(initial: MemoryStorage) {
  const completed = new MemoryStorage(initial.values);
  completed.remainingWriteCount = Number.MAX_SAFE_INTEGER;
  await restoreBackup(openServices(completed), backup);
  const writeCount = Number.MAX_SAFE_INTEGER - completed.remainingWriteCount;
  expect(writeCount).toBeGreaterThan(5);

  const interrupted: MemoryStorage[] = [];
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
    const storage = new MemoryStorage(initial.values);
    storage.remainingWriteCount = writeIndex;
    await Promise.allSettled([restoreBackup(openServices(storage), backup)]);
    storage.remainingWriteCount = Infinity;
    interrupted.push(storage);
  }
  return { completed, interrupted };
}

describe.each([
  ['before first launch', async () => new MemoryStorage()],
  ['just after first launch', async () => (await createTestServices()).storage],
  ['on a phone with other reps', async () => (await createSeededServices()).storage],
])('a restore %s that stops at any write', (_, createStorage) => {
  test('leaves figures that equal a recount', async () => {
    for (const storage of (await runInterruptedRestores(await createStorage())).interrupted) {
      await expectFiguresToEqualRecount(storage);
    }
  });

  test('gives the data of an uninterrupted restore when it is repeated', async () => {
    const { completed, interrupted } = await runInterruptedRestores(await createStorage());
    const expected = await readUserData(completed);
    for (const storage of interrupted) {
      await restoreBackup(openServices(storage), backup);
      expect(await readUserData(storage)).toEqual(expected);
    }
  });
});

test('a new phone has no profile until its restore is complete', async () => {
  for (const storage of (await runInterruptedRestores(new MemoryStorage())).interrupted) {
    expect(await readStoredProfile(storage)).toBeUndefined();
  }
});

test('a restore that stops at any write keeps every rep that the phone had', async () => {
  const initial = (await createSeededServices()).storage;
  for (const storage of (await runInterruptedRestores(initial)).interrupted) {
    expect(readRawReps(storage)).toEqual(expect.arrayContaining(readRawReps(initial)));
  }
});
