import { HttpStatusCode } from 'axios';

import { ApiError, isFolderNotFound } from '@/lib/api/ApiError';
import type { ApiSchemas } from '@/lib/api/responseSchemas';
import { readFolders } from '@/lib/storage/folderRepository';
import { patchProfile, readProfile } from '@/lib/storage/profileRepository';
import { patchSyncState } from '@/lib/storage/syncState';
import type { Transaction } from '@/lib/storage/Transaction';
import {
  appendUnshareRequest,
  enqueueUnshareRequest,
  readUnshareRequests,
  removeUnshareRequest,
} from '@/lib/storage/unshareRequests';
import type { Folder } from '@/types/folder';

import { assertSharingAvailable, type SyncContext } from './context';
import { endMembership, startMembership } from './membership';

export interface JoinInput {
  code: string;
  /** The user's confirmation after `needs_confirmation`. */
  shouldMerge?: boolean;
}

export type JoinResult =
  | { status: 'joined'; folder: Folder }
  /** The folder is already on this phone. Repeat the call with `shouldMerge`, or `cancelJoin`. */
  | { status: 'needs_confirmation'; localFolder: Folder; sharedName: string }
  | { status: 'rate_limited'; retryAfterMs: number }
  | { status: 'not_found' | 'folder_full' | 'offline' | 'server_error' };

function toJoinResult(error: ApiError): JoinResult {
  if (isFolderNotFound(error) || error.hasErrorCode('invalid_request')) {
    return { status: 'not_found' };
  }
  if (error.hasErrorCode('limit_reached')) return { status: 'folder_full' };
  if (error.status === HttpStatusCode.TooManyRequests) {
    return { status: 'rate_limited', retryAfterMs: error.retryAfterMs };
  }
  // A failure below 400 is a captive portal's page.
  const hasErrorStatus = error.status !== null && error.status >= HttpStatusCode.BadRequest;
  return { status: hasErrorStatus ? 'server_error' : 'offline' };
}

async function storeJoinedFolder(
  context: SyncContext,
  transaction: Transaction,
  { folderId: remoteId, originFolderId, name, mode, memberId }: ApiSchemas['JoinResponse'],
  shouldMerge: boolean,
): Promise<JoinResult> {
  const isBeingErased = (await readUnshareRequests(transaction)).some(
    (request) => request.remoteId === remoteId && request.isOwner,
  );
  if (isBeingErased) return { status: 'not_found' };

  // An undelivered leave request would undo this join.
  const { deviceId } = await readProfile(transaction);
  await removeUnshareRequest(transaction, { remoteId, deviceId });

  const localFolder = (await readFolders(transaction)).find(({ id }) => id === originFolderId);
  if (localFolder?.sharing?.remoteId === remoteId) {
    // This phone may have been removed without knowing it, with a `folder_not_found` in transit.
    const scope = { folderId: originFolderId, remoteId };
    await patchSyncState(transaction, scope, { membershipId: context.createUuid() });
    return { status: 'joined', folder: localFolder };
  }
  if (localFolder && !shouldMerge) {
    // The server has added the member already. This request undoes that on a cancel or a restart.
    await appendUnshareRequest(transaction, { remoteId, deviceId, isOwner: false });
    context.runtimeStore.setState({ unconfirmedRemoteId: remoteId });
    return { status: 'needs_confirmation', localFolder, sharedName: name };
  }
  if (localFolder?.sharing) {
    await enqueueUnshareRequest(transaction, localFolder);
    await endMembership(transaction, localFolder);
  }

  const folder = {
    id: originFolderId,
    name,
    createdAt: localFolder?.createdAt ?? context.getNow().toISOString(),
    sharing: { remoteId, mode, isOwner: false, memberId },
  };
  await startMembership(context, transaction, folder);
  return { status: 'joined', folder };
}

/** Joins the folder that has `code` and makes it active. Its records are downloaded afterwards. */
export async function joinFolder(
  context: SyncContext,
  { code, shouldMerge = false }: JoinInput,
): Promise<JoinResult> {
  const { api, database, membershipMutex, runtimeStore } = context;
  assertSharingAvailable(context);
  if (!runtimeStore.getState().isOnline) return { status: 'offline' };

  return membershipMutex.runExclusive(async () => {
    runtimeStore.setState({ unconfirmedRemoteId: null });
    const { deviceId, displayName } = await database.runTransaction(readProfile);
    try {
      const response = await api.joinFolder({ code, deviceId, displayName });
      return await database.runTransaction(async (transaction) => {
        const result = await storeJoinedFolder(context, transaction, response, shouldMerge);
        if (result.status === 'joined') {
          await patchProfile(transaction, { activeFolderId: result.folder.id });
        }
        return result;
      });
    } catch (error) {
      if (error instanceof ApiError) return toJoinResult(error);
      throw error;
    }
  });
}

/** Declines a `needs_confirmation` result. Does nothing when no join awaits an answer. */
export function cancelJoin({ membershipMutex, runtimeStore }: SyncContext): Promise<void> {
  return membershipMutex.runExclusive(() => runtimeStore.setState({ unconfirmedRemoteId: null }));
}
