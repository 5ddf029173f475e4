import { listFolders, renameFolder } from '@/lib/services/folders';
import { updateProfile } from '@/lib/services/profile';
import {
  createBackupText,
  createSeededServices,
  CUSTOM_LABELS,
  readStoredProfile,
  restoreBackupText,
} from '@/test/support/backups';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { MemoryStorage } from '@/test/support/MemoryStorage';
import { DEFAULT_LABELS, type Profile } from '@/types/profile';

let text: string;
let sourceProfile: Profile;

beforeAll(async () => {
  const { services, storage } = await createSeededServices();
  text = await createBackupText(services);
  sourceProfile = (await readStoredProfile(storage))!;
});

describe('before first launch', () => {
  async function restoreToNewPhone() {
    const storage = new MemoryStorage();
    await restoreBackupText(openServices(storage), text);
    return readStoredProfile(storage);
  }

  test('the profile takes every setting of the backup', async () => {
    expect(await restoreToNewPhone()).toEqual({ ...sourceProfile, deviceId: expect.any(String) });
  });

  test('the profile gets a new deviceId', async () => {
    expect((await restoreToNewPhone())!.deviceId).not.toBe(sourceProfile.deviceId);
  });
});

describe('after first launch', () => {
  test('a setting that still has its default takes the value of the backup', async () => {
    const { services, storage } = await createTestServices();
    await restoreBackupText(services, text);
    expect(await readStoredProfile(storage)).toMatchObject({ labels: CUSTOM_LABELS, weekStart: 1 });
  });

  test('settings that the user chose on this phone are kept', async () => {
    const { services, storage } = await createTestServices({ displayName: 'Sam', mode: 'athlete' });
    const changes = { labels: { ...DEFAULT_LABELS, bobble: 'Wobble' }, weekStart: 6 as const };
    await updateProfile(services, changes);

    await restoreBackupText(services, text);

    const expected = { ...changes, displayName: 'Sam', mode: 'athlete' };
    expect(await readStoredProfile(storage)).toMatchObject(expected);
  });

  test('labels that the user reset after making the backup stay reset', async () => {
    const { services, storage } = await createSeededServices();
    const ownText = await createBackupText(services);
    await updateProfile(services, { labels: DEFAULT_LABELS });

    await restoreBackupText(services, ownText);

    expect((await readStoredProfile(storage))?.labels).toEqual(DEFAULT_LABELS);
  });

  test('the active folder of the backup replaces an unused default folder', async () => {
    const { services, storage } = await createTestServices();
    await restoreBackupText(services, text);

    expect(await listFolders(services)).toMatchObject([{ id: sourceProfile.activeFolderId }]);
    expect((await readStoredProfile(storage))?.activeFolderId).toBe(sourceProfile.activeFolderId);
  });

  test('a default folder that has a target is kept', async () => {
    const { services, addTarget } = await createTestServices();
    await addTarget('Lib');
    await restoreBackupText(services, text);
    expect(await listFolders(services)).toHaveLength(2);
  });

  test('an empty folder that the user renamed is kept', async () => {
    const { services, folderId } = await createTestServices();
    await renameFolder(services, { folderId, name: 'Camp' });
    await restoreBackupText(services, text);
    expect(await listFolders(services)).toHaveLength(2);
  });

  test('lastBackupAt stays null when the phone has a folder that the backup lacks', async () => {
    const { services, storage, addTarget } = await createTestServices();
    await addTarget('Lib');
    await restoreBackupText(services, text);
    expect((await readStoredProfile(storage))?.lastBackupAt).toBeNull();
  });
});
