import type { ServiceContext } from '@/lib/services/context';
import { readFolder, readFolders } from '@/lib/storage/folderRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { getMembersKey, getSharingEndedKey } from '@/lib/storage/syncState';
import { enqueueUnshareRequest } from '@/lib/storage/unshareRequests';
import { type Folder, getFolderMode } from '@/types/folder';
import type { Member } from '@/types/sync';

import { assertSharingAvailable, type SyncContext } from './context';
import { endMembership, runIfShared, startMembership } from './membership';

/** Makes a private folder shared, in its current mode. It needs no connection. */
export function shareFolder(context: SyncContext, folderId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    assertSharingAvailable(context);
    const folder = await readFolder(transaction, folderId);
    if (folder.sharing) return;
    const mode = getFolderMode(folder, await readProfile(transaction));
    const sharing = { remoteId: context.createUuid(), mode, isOwner: true, memberId: null };
    await startMembership(context, transaction, { ...folder, sharing });
  });
}

/**
 * The owner's "Stop sharing" and a member's "Leave". The folder is private at once, and the request
 * that erases or leaves the server's copy is sent when there is a connection.
 */
export function unshareFolder({ database }: ServiceContext, folderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folder = await readFolder(transaction, folderId);
    await enqueueUnshareRequest(transaction, folder);
    await endMembership(transaction, folder);
  });
}

/** The members as of the last download. */
export async function listMembers(context: ServiceContext, folderId: string): Promise<Member[]> {
  const members = await runIfShared(context, folderId, (transaction, membership) =>
    transaction.get(getMembersKey(membership)),
  );
  return members ?? [];
}

/** The folders whose sharing the server ended and whose notice is not dismissed. */
export function listSharingEndedFolders({ database }: ServiceContext): Promise<Folder[]> {
  return database.runTransaction(async (transaction) => {
    const folders = await readFolders(transaction);
    const flags = await transaction.getMany(folders.map(({ id }) => getSharingEndedKey(id)));
    return folders.filter((_folder, index) => flags[index]);
  });
}

export function dismissSharingEndedNotice(
  { database }: ServiceContext,
  folderId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folder = await readFolder(transaction, folderId);
    transaction.set(getSharingEndedKey(folder.id), false);
  });
}
