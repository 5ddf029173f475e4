import { randomUUID } from 'node:crypto';

import { EMPTY_FOLDER_SUMMARY } from '@/lib/sessions/folderSummary';
import { getSummaryKey } from '@/lib/storage/keys';
import {
  createBackupText,
  createSeededServices,
  readBackupText,
  readStoredProfile,
} from '@/test/support/backups';
import { buildRep } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeDevice } from '@/test/support/FakeDevice';
import { buildSessionRecords, storeRecords } from '@/test/support/storeRecords';

import { MAX_BACKUP_REP_COUNT } from './backupFormat';
import { createBackup } from './createBackup';

test('a rep whose session has not synced is written without the placeholder session', async () => {
  const { services, folderId } = await createTestServices();
  const rep = buildRep({ sessionId: randomUUID() });
  await storeRecords(services, folderId, { reps: [rep] });

  const { folders } = await readBackupText(await createBackupText(services));

  expect(folders[0]?.history).toEqual([{ sessions: [], reps: [rep] }]);
});

test('sessions are written in start order, whatever order they were stored in', async () => {
  const { services, folderId } = await createTestServices();
  const later = buildSessionRecords('2027-01-09T18:00:00.000Z', 1);
  const earlier = buildSessionRecords('2027-01-02T18:00:00.000Z', 1);
  await storeRecords(services, folderId, later);
  await storeRecords(services, folderId, earlier);

  const { folders } = await readBackupText(await createBackupText(services));

  const sessions = folders[0]?.history.flatMap((records) => records.sessions);
  expect(sessions).toEqual([...earlier.sessions, ...later.sessions]);
});

test('lastBackupAt is the time of the backup', async () => {
  const { services, storage, clock } = await createSeededServices();
  await createBackupText(services);
  expect((await readStoredProfile(storage))?.lastBackupAt).toBe(clock.now.toISOString());
});

test('lastBackupAt is not set when the share sheet fails', async () => {
  const { services, storage } = await createSeededServices();
  const device = new FakeDevice();
  device.shareFile = () => Promise.reject(new Error('No activity handles the intent'));

  await expect(createBackup(services, { device })).rejects.toThrow('No activity');
  expect((await readStoredProfile(storage))?.lastBackupAt).toBeNull();
});

test('a history over the rep limit is refused before a file is created', async () => {
  const { services, folderId } = await createTestServices();
  const summary = { ...EMPTY_FOLDER_SUMMARY, repCount: MAX_BACKUP_REP_COUNT + 1 };
  await services.database.runTransaction(async (transaction) =>
    transaction.set(getSummaryKey(folderId), summary),
  );
  const device = new FakeDevice();

  await expect(createBackup(services, { device })).rejects.toThrow('up to 300,000 reps');
  expect(device.files.size).toBe(0);
});
