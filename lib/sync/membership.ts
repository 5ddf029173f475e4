import { isFolderNotFound } from '@/lib/api/ApiError';
import type { ServiceContext } from '@/lib/services/context';
import { readFolders, writeFolder } from '@/lib/storage/folderRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { getSyncPrefix } from '@/lib/storage/syncKeys';
import { getSharingEndedKey, patchSyncState, readSyncState } from '@/lib/storage/syncState';
import type { Transaction } from '@/lib/storage/Transaction';
import type { Folder } from '@/types/folder';
import type { FolderSharing } from '@/types/sync';

import { startBacklog } from './backlog';

/** One period of sharing of one folder on this phone, from a share or a join until it ends. */
export interface Membership {
  membershipId: string;
  folderId: string;
  remoteId: string;
  deviceId: string;
  /** False until the server has created the folder. */
  isRegistered: boolean;
}

export type SharedFolder = Folder & { sharing: FolderSharing };

async function readSharedFolders(transaction: Transaction): Promise<SharedFolder[]> {
  const folders = await readFolders(transaction);
  return folders.filter((folder): folder is SharedFolder => folder.sharing !== null);
}

async function readMembership(transaction: Transaction, folder: SharedFolder): Promise<Membership> {
  const scope = { folderId: folder.id, remoteId: folder.sharing.remoteId };
  const { membershipId } = await readSyncState(transaction, scope);
  const { deviceId } = await readProfile(transaction);
  return { ...scope, membershipId, deviceId, isRegistered: folder.sharing.memberId !== null };
}

export function listMemberships({ database }: ServiceContext): Promise<Membership[]> {
  return database.runTransaction(async (transaction) => {
    const folders = await readSharedFolders(transaction);
    return Promise.all(folders.map((folder) => readMembership(transaction, folder)));
  });
}

/** Runs `operation` in a transaction. Resolves to null if the folder is private or deleted. */
export function runIfShared<Result>(
  { database }: ServiceContext,
  folderId: string,
  operation: (
    transaction: Transaction,
    membership: Membership,
    folder: SharedFolder,
  ) => Promise<Result>,
): Promise<Result | null> {
  return database.runTransaction(async (transaction) => {
    const folder = (await readSharedFolders(transaction)).find(({ id }) => id === folderId);
    if (!folder) return null;
    return operation(transaction, await readMembership(transaction, folder), folder);
  });
}

/**
 * Runs `operation` in a transaction. Resolves to null if `membership` has ended, so a response that
 * arrives after leaving and rejoining cannot touch the new queue or cursor.
 */
export function runIfCurrent<Result>(
  context: ServiceContext,
  membership: Membership,
  operation: (transaction: Transaction, folder: SharedFolder) => Promise<Result>,
): Promise<Result | null> {
  return runIfShared(context, membership.folderId, async (transaction, current, folder) =>
    current.membershipId === membership.membershipId ? operation(transaction, folder) : null,
  );
}

/** Stores `folder` as shared and schedules the upload of everything that it holds. */
export async function startMembership(
  context: ServiceContext,
  transaction: Transaction,
  folder: SharedFolder,
): Promise<void> {
  const scope = { folderId: folder.id, remoteId: folder.sharing.remoteId };
  await writeFolder(transaction, folder);
  transaction.set(getSharingEndedKey(folder.id), false);
  await patchSyncState(transaction, scope, { membershipId: context.createUuid() });
  await startBacklog(transaction, scope, context.getNow());
}

/** Makes `folder` private. Its records stay; its queues, cursor and members are deleted. */
export async function endMembership(transaction: Transaction, folder: Folder): Promise<void> {
  if (!folder.sharing) return;
  const { remoteId, mode } = folder.sharing;
  await writeFolder(transaction, { ...folder, sharing: null, lastSharedMode: mode });
  await transaction.deletePrefix(getSyncPrefix({ folderId: folder.id, remoteId }));
}

/** Awaits `response`. On `folder_not_found` it ends `membership`, stores the notice and rethrows. */
export async function awaitMemberResponse<Body>(
  context: ServiceContext,
  membership: Membership,
  response: Promise<Body>,
): Promise<Body> {
  try {
    return await response;
  } catch (error) {
    if (isFolderNotFound(error)) {
      await runIfCurrent(context, membership, async (transaction, folder) => {
        await endMembership(transaction, folder);
        transaction.set(getSharingEndedKey(folder.id), true);
      });
    }
    throw error;
  }
}
