import { createBackup } from '@/lib/backup/createBackup';
import { readBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { getCardProgress } from '@/lib/services/cards';
import type { ServiceContext } from '@/lib/services/context';
import { deleteReps } from '@/lib/services/deleteReps';
import { listFolders } from '@/lib/services/folders';
import { getProfileState, updateProfile } from '@/lib/services/profile';
import { endSession, listSessions } from '@/lib/services/sessions';
import { listTargets, updateTarget } from '@/lib/services/targets';
import { DEFAULT_LABELS } from '@/types/profile';

import { createTestServices, openServices } from './createTestServices';
import { FakeDevice } from './FakeDevice';
import type { MemoryStorage } from './MemoryStorage';
import { readRawReps } from './recount';

export const CUSTOM_LABELS = { ...DEFAULT_LABELS, hit: 'Stuck' };

/** A coach with custom settings, two sessions, 6 reps, a deleted rep, a tag and an archived group. */
export async function createSeededServices() {
  const now = new Date('2027-01-05T18:00:00-06:00');
  const seeded = await createTestServices({ mode: 'coach', displayName: 'Zoë', now });
  const { services, folderId, addTarget, logOutcomes, advanceMinutes } = seeded;
  await updateProfile(services, { labels: CUSTOM_LABELS, weekStart: 1 });
  const centerId = await addTarget('Center');
  const alternatesId = await addTarget('Alternates');

  await logOutcomes(centerId, ['hit', 'bobble'], await addTarget('Lib', 'skill'));
  await logOutcomes(alternatesId, ['major_fall']);
  await endSession(services, folderId);
  await updateTarget(services, { folderId, targetId: alternatesId, archived: true });

  advanceMinutes(24 * 60);
  await deleteReps(services, { folderId, reps: await logOutcomes(centerId, ['building_fall']) });
  const latestReps = await logOutcomes(centerId, ['hit', 'hit', 'hit']);
  return { ...seeded, centerId, latestReps };
}

export async function createBackupText(services: ServiceContext) {
  const device = new FakeDevice();
  await createBackup(services, { device });
  return device.sharedFiles[0]!.text!;
}

export function readBackupText(text: string) {
  const device = new FakeDevice();
  device.setPickedFile('backup.jsonl', text);
  return readBackup(device.pickedFile!);
}

export async function restoreBackupText(services: ServiceContext, text: string) {
  await restoreBackup(services, await readBackupText(text));
}

export async function readStoredProfile(storage: MemoryStorage) {
  return (await getProfileState(openServices(storage)))?.profile;
}

/** The data that a backup has to preserve, as the app reads it after a restart. */
export async function readUserData(storage: MemoryStorage) {
  const services = openServices(storage);
  const folders = await listFolders(services);
  return {
    labels: (await readStoredProfile(storage))?.labels,
    folders,
    targets: await Promise.all(folders.map(({ id }) => listTargets(services, id))),
    sessions: await Promise.all(folders.map(({ id }) => listSessions(services, id))),
    reps: readRawReps(storage),
    cardProgress: await getCardProgress(services),
  };
}
