import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { ServiceContext } from '@/lib/services/context';
import { DEFAULT_FOLDER_NAME } from '@/lib/services/folders';
import { readFolder, readFolders, removeFolder } from '@/lib/storage/folderRepository';
import { profileKey } from '@/lib/storage/keys';
import { patchProfile } from '@/lib/storage/profileRepository';
import { readSessionIds } from '@/lib/storage/sessionIndex';
import { readTargets } from '@/lib/storage/targetRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import { DEFAULT_SETTINGS, type Profile } from '@/types/profile';

import type { Backup } from './readBackup';

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof typeof DEFAULT_SETTINGS)[];

/** True for the folder that first launch creates, for as long as nothing has been done with it. */
async function isUnusedDefaultFolder(transaction: Transaction, folderId: string): Promise<boolean> {
  const { name, sharing } = await readFolder(transaction, folderId);
  return (
    name === DEFAULT_FOLDER_NAME &&
    sharing === null &&
    (await readTargets(transaction, folderId)).length === 0 &&
    (await readSessionIds(transaction, folderId)).length === 0
  );
}

async function mergeProfile(
  transaction: Transaction,
  profile: Profile,
  { createdAt, settings, folders }: Backup,
): Promise<void> {
  const backupFolderIds = new Set(folders.map(({ id }) => id));
  const { activeFolderId, lastBackupAt } = profile;
  if (
    !backupFolderIds.has(activeFolderId) &&
    (await isUnusedDefaultFolder(transaction, activeFolderId))
  ) {
    await removeFolder(transaction, activeFolderId);
    await patchProfile(transaction, { activeFolderId: settings.activeFolderId });
  }

  // This phone made or restored the same backup or a later one, so its settings are the newer
  // ones, including any that the user has since reset to the default.
  if (lastBackupAt !== null && lastBackupAt >= createdAt) return;

  const unchangedNames = SETTING_NAMES.filter((name) =>
    isEqual(profile[name], DEFAULT_SETTINGS[name]),
  );
  await patchProfile(transaction, pick(settings, unchangedNames));

  if ((await readFolders(transaction)).every(({ id }) => backupFolderIds.has(id))) {
    await patchProfile(transaction, { lastBackupAt: createdAt });
  }
}

/** Creates the profile from the backup, or else fills the settings that still have their default. */
export async function restoreProfile(
  services: ServiceContext,
  transaction: Transaction,
  backup: Backup,
): Promise<void> {
  const profile = await transaction.get(profileKey);
  if (profile) return mergeProfile(transaction, profile, backup);
  transaction.set(profileKey, {
    ...backup.settings,
    deviceId: services.createUuid(),
    lastBackupAt: backup.createdAt,
  });
}
