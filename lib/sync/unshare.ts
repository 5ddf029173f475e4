import { isFolderNotFound } from '@/lib/api/ApiError';
import { readUnshareRequests, removeUnshareRequest } from '@/lib/storage/unshareRequests';

import type { SyncContext } from './context';

/**
 * Sends the oldest request to erase or leave a folder. Resolves to false when there is none. Any
 * failure but `folder_not_found` throws and keeps the request, so no copy stays on the server.
 */
export function sendNextUnshareRequest(context: SyncContext): Promise<boolean> {
  const { api, database, membershipMutex, runtimeStore } = context;
  return membershipMutex.runExclusive(async () => {
    const requests = await database.runTransaction(readUnshareRequests);
    const { unconfirmedRemoteId } = runtimeStore.getState();
    const request = requests.find(({ remoteId }) => remoteId !== unconfirmedRemoteId);
    if (!request) return false;

    try {
      await (request.isOwner ? api.deleteFolder(request) : api.leaveFolder(request));
    } catch (error) {
      if (!isFolderNotFound(error)) throw error;
    }
    await database.runTransaction((transaction) => removeUnshareRequest(transaction, request));
    return true;
  });
}
