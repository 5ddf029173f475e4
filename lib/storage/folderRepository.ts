import type { Folder } from '@/types/folder';

import { foldersKey, getFolderPrefix } from './keys';
import type { Transaction } from './Transaction';

export async function readFolders(transaction: Transaction): Promise<Folder[]> {
  return (await transaction.get(foldersKey)) ?? [];
}

export async function readFolder(transaction: Transaction, folderId: string): Promise<Folder> {
  const folder = (await readFolders(transaction)).find(({ id }) => id === folderId);
  if (!folder) throw new Error(`No folder has folderId "${folderId}"`);
  return folder;
}

/** Inserts `folder`, or replaces the folder with the same id. */
export async function writeFolder(transaction: Transaction, folder: Folder): Promise<void> {
  const foldersById = new Map((await readFolders(transaction)).map((item) => [item.id, item]));
  foldersById.set(folder.id, folder);
  transaction.set(foldersKey, [...foldersById.values()]);
}

export async function removeFolder(transaction: Transaction, folderId: string): Promise<void> {
  const remainingFolders = (await readFolders(transaction)).filter(({ id }) => id !== folderId);
  transaction.set(foldersKey, remainingFolders);
  await transaction.deletePrefix(getFolderPrefix(folderId));
}
