import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { getCardProgress } from '@/lib/services/cards';
import { deleteReps } from '@/lib/services/deleteReps';
import { listFolders, renameFolder } from '@/lib/services/folders';
import { createProfile, deleteAllData } from '@/lib/services/profile';
import { updateTarget } from '@/lib/services/targets';
import { offsetTimestamp } from '@/lib/sessions/timestamps';
import {
  createBackupText,
  createSeededServices,
  readUserData,
  restoreBackupText,
} from '@/test/support/backups';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { MemoryStorage } from '@/test/support/MemoryStorage';
import { expectFiguresToEqualRecount, readRawReps } from '@/test/support/recount';
import { buildSessionRecords, markFolderShared, storeRecords } from '@/test/support/storeRecords';

test('back up, delete all data and restore gives identical data', async () => {
  const { services, storage } = await createSeededServices();
  const text = await createBackupText(services);
  const expected = await readUserData(storage);

  await deleteAllData(services);
  await restoreBackupText(services, text);

  expect(await readUserData(storage)).toEqual(expected);
});

test('the data is also identical when first launch is completed before the restore', async () => {
  const { services, storage } = await createSeededServices();
  const text = await createBackupText(services);
  const expected = await readUserData(storage);

  await deleteAllData(services);
  await createProfile(services, { displayName: 'Zoë', mode: 'coach' });
  await restoreBackupText(services, text);

  expect(await readUserData(storage)).toEqual(expected);
});

test('restoring twice changes no stored value', async () => {
  const text = await createBackupText((await createSeededServices()).services);
  const { services, storage, addTarget, logOutcomes } = await createTestServices();
  await logOutcomes(await addTarget('Lib'), ['hit']);
  await restoreBackupText(services, text);
  const expected = new Map(storage.values);

  await restoreBackupText(services, text);

  expect(storage.values).toEqual(expected);
});

test('restoring an older backup reverts no later change', async () => {
  const { services, storage, folderId, centerId, latestReps, logOutcomes } =
    await createSeededServices();
  const text = await createBackupText(services);
  await deleteReps(services, { folderId, reps: latestReps });
  await logOutcomes(centerId, ['bobble']);
  await renameFolder(services, { folderId, name: 'Varsity' });
  await updateTarget(services, { folderId, targetId: centerId, name: 'Point' });
  const expected = await readUserData(storage);

  await restoreBackupText(services, text);

  expect(await readUserData(storage)).toEqual(expected);
});

test('a rep that is deleted in the backup becomes deleted on the phone', async () => {
  const { services, storage, folderId, latestReps } = await createSeededServices();
  const olderStorage = new MemoryStorage(storage.values);
  await deleteReps(services, { folderId, reps: latestReps });

  await restoreBackupText(openServices(olderStorage), await createBackupText(services));

  expect(readRawReps(olderStorage)).toEqual(readRawReps(storage));
  await expectFiguresToEqualRecount(olderStorage);
});

test('only the reps that the user logged count towards cards after a restore', async () => {
  const { services, folderId } = await createSeededServices();
  const records = buildSessionRecords('2027-01-01T18:00:00.000Z', 50, { isOwnRep: false });
  await storeRecords(services, folderId, records);
  const restored = openServices(new MemoryStorage());

  await restoreBackupText(restored, await createBackupText(services));

  expect((await getCardProgress(restored)).counters.totalReps).toBe(6);
});

test('a card that both sides hold keeps its earlier award', async () => {
  const source = await createSeededServices();
  const { services, addTarget, logOutcomes } = await createTestServices({
    now: new Date('2027-02-01T18:00:00Z'),
  });
  await logOutcomes(await addTarget('Lib'), ['hit']);

  await restoreBackupText(services, await createBackupText(source.services));

  const { earnedCards } = await getCardProgress(source.services);
  expect((await getCardProgress(services)).earnedCards).toEqual(earnedCards);
});

test.each([
  { sessionCount: 600, repsPerSession: 1 },
  { sessionCount: 1, repsPerSession: 20_000 },
])(
  '$sessionCount sessions of $repsPerSession reps and their queue items fit the key limit of a write',
  async ({ sessionCount, repsPerSession }) => {
    const source = await createTestServices();
    const services = openServices(new MemoryStorage(source.storage.values));
    await markFolderShared(services, source.folderId);
    for (let index = 0; index < sessionCount; index += 1) {
      const startedAt = offsetTimestamp('2027-02-01T00:00:00Z', hoursToMilliseconds(24 * index));
      const records = buildSessionRecords(startedAt, repsPerSession, { outcome: 'bobble' });
      await storeRecords(source.services, source.folderId, records);
    }

    await restoreBackupText(services, await createBackupText(source.services));

    const [folder] = await listFolders(services);
    expect(folder?.summary.repCount).toBe(sessionCount * repsPerSession);
  },
);
