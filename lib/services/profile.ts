import { readFolder, readFolders, writeFolder } from '@/lib/storage/folderRepository';
import { DATA_PREFIX, profileKey } from '@/lib/storage/keys';
import { patchProfile } from '@/lib/storage/profileRepository';
import { enqueueChanges } from '@/lib/storage/syncQueue';
import { enqueueUnshareRequest } from '@/lib/storage/unshareRequests';
import { displayNameSchema, labelsSchema } from '@/lib/text/inputSchemas';
import type { Folder } from '@/types/folder';
import { DEFAULT_SETTINGS, type Profile } from '@/types/profile';

import type { ServiceContext } from './context';
import { insertDefaultFolder } from './folders';

export interface ProfileState {
  profile: Profile;
  activeFolder: Folder;
}

/** Null before first launch is completed. */
export function getProfileState({ database }: ServiceContext): Promise<ProfileState | null> {
  return database.runTransaction(async (transaction) => {
    const profile = await transaction.get(profileKey);
    if (!profile) return null;
    return { profile, activeFolder: await readFolder(transaction, profile.activeFolderId) };
  });
}

/** Completes first launch. A repeated call returns the stored profile unchanged. */
export function createProfile(
  context: ServiceContext,
  input: Pick<Profile, 'displayName' | 'mode'>,
): Promise<Profile> {
  return context.database.runTransaction(async (transaction) => {
    const storedProfile = await transaction.get(profileKey);
    if (storedProfile) return storedProfile;

    const folder = await insertDefaultFolder(context, transaction);
    const profile: Profile = {
      deviceId: context.createUuid(),
      displayName: displayNameSchema.parse(input.displayName),
      mode: input.mode,
      ...DEFAULT_SETTINGS,
      activeFolderId: folder.id,
      lastBackupAt: null,
    };
    transaction.set(profileKey, profile);
    return profile;
  });
}

export type ProfileChanges = Partial<Omit<Profile, 'deviceId' | 'activeFolderId'>>;

export function updateProfile(
  { database }: ServiceContext,
  changes: ProfileChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const validChanges = { ...changes };
    if (changes.labels) validChanges.labels = labelsSchema.parse(changes.labels);
    if (changes.displayName !== undefined) {
      const displayName = displayNameSchema.parse(changes.displayName);
      validChanges.displayName = displayName;
      for (const folder of await readFolders(transaction)) {
        await enqueueChanges(transaction, folder, [{ kind: 'displayName', displayName }]);
      }
    }
    if (changes.mode) {
      for (const { lastSharedMode, ...folder } of await readFolders(transaction)) {
        if (lastSharedMode) await writeFolder(transaction, folder);
      }
    }
    await patchProfile(transaction, validChanges);
  });
}

/** Returns the app to first launch, and leaves or erases each shared folder on the server. */
export function deleteAllData({ database }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const folder of await readFolders(transaction)) {
      await enqueueUnshareRequest(transaction, folder);
    }
    await transaction.deletePrefix(DATA_PREFIX);
  });
}
