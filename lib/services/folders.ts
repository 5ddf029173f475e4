import { rebuildHitStreak } from '@/lib/storage/cardRepository';
import { readFolder, readFolders, removeFolder, writeFolder } from '@/lib/storage/folderRepository';
import { patchProfile, readProfile } from '@/lib/storage/profileRepository';
import { readFolderSummary } from '@/lib/storage/sessionRepository';
import { enqueueChanges } from '@/lib/storage/syncQueue';
import type { Transaction } from '@/lib/storage/Transaction';
import { enqueueUnshareRequest } from '@/lib/storage/unshareRequests';
import { folderNameSchema } from '@/lib/text/inputSchemas';
import type { Folder, FolderWithSummary } from '@/types/folder';

import type { ServiceContext } from './context';
import { RuleViolationError } from './errors';

export const DEFAULT_FOLDER_NAME = 'My Practice';

async function insertFolder(
  context: ServiceContext,
  transaction: Transaction,
  name: string,
): Promise<Folder> {
  const folder: Folder = {
    id: context.createUuid(),
    name: folderNameSchema.parse(name),
    createdAt: context.getNow().toISOString(),
    sharing: null,
  };
  await writeFolder(transaction, folder);
  return folder;
}

export function insertDefaultFolder(
  context: ServiceContext,
  transaction: Transaction,
): Promise<Folder> {
  return insertFolder(context, transaction, DEFAULT_FOLDER_NAME);
}

export function listFolders({ database }: ServiceContext): Promise<FolderWithSummary[]> {
  return database.runTransaction(async (transaction) => {
    const folders: FolderWithSummary[] = [];
    for (const folder of await readFolders(transaction)) {
      folders.push({ ...folder, summary: await readFolderSummary(transaction, folder.id) });
    }
    return folders;
  });
}

/** Creates a private folder and makes it active. */
export function createFolder(context: ServiceContext, name: string): Promise<Folder> {
  return context.database.runTransaction(async (transaction) => {
    const folder = await insertFolder(context, transaction, name);
    await patchProfile(transaction, { activeFolderId: folder.id });
    return folder;
  });
}

export function selectFolder({ database }: ServiceContext, folderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folder = await readFolder(transaction, folderId);
    await patchProfile(transaction, { activeFolderId: folder.id });
  });
}

export function renameFolder(
  { database }: ServiceContext,
  input: { folderId: string; name: string },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const name = folderNameSchema.parse(input.name);
    const folder = await readFolder(transaction, input.folderId);
    if (folder.sharing && !folder.sharing.isOwner) {
      throw new RuleViolationError('Only the person who shared this folder can rename it.');
    }
    await writeFolder(transaction, { ...folder, name });
    await enqueueChanges(transaction, folder, [{ kind: 'folderName', name }]);
  });
}

/** Deletes the folder's data. A shared folder is also erased (owner) or left (member). */
export function deleteFolder(context: ServiceContext, folderId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await enqueueUnshareRequest(transaction, await readFolder(transaction, folderId));
    await removeFolder(transaction, folderId);
    await rebuildHitStreak(transaction);

    if ((await readProfile(transaction)).activeFolderId === folderId) {
      const [firstFolder] = await readFolders(transaction);
      const nextFolder = firstFolder ?? (await insertDefaultFolder(context, transaction));
      await patchProfile(transaction, { activeFolderId: nextFolder.id });
    }
  });
}
