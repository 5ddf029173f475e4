import { ApiError, isFolderNotFound } from '@/lib/api/ApiError';
import type { ServiceContext } from '@/lib/services/context';
import { RuleViolationError } from '@/lib/services/errors';
import { writeFolder } from '@/lib/storage/folderRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { patchSyncState, readSyncState } from '@/lib/storage/syncState';
import type { Invitation } from '@/types/sync';

import type { SyncContext } from './context';
import { downloadNextPage } from './download';
import { awaitMemberResponse, type Membership, runIfCurrent, runIfShared } from './membership';

const NOT_SHARED_MESSAGE = 'This folder is no longer shared.';
const UNREACHABLE_MESSAGE = 'Couldn’t reach the server. Check your connection and try again.';

/** The stored invitation. Null on a member's phone, and until the first connection on the owner's. */
export function getInvitation(
  context: ServiceContext,
  folderId: string,
): Promise<Invitation | null> {
  return runIfShared(context, folderId, async (transaction, membership) => {
    const { invitation } = await readSyncState(transaction, membership);
    return invitation;
  });
}

/** Stores the join code with a renewed expiry. The first call creates the folder on the server. */
export function renewInvitation(context: SyncContext, folderId: string): Promise<void> {
  return context.membershipMutex.runExclusive(async () => {
    const request = await runIfShared(
      context,
      folderId,
      async (transaction, membership, folder) => {
        const { displayName } = await readProfile(transaction);
        const { name, sharing } = folder;
        return {
          membership,
          body: { originFolderId: folderId, name, mode: sharing.mode, displayName },
        };
      },
    );
    if (!request) return;

    const { membership, body } = request;
    // The share request would recreate an erased folder without its records. This call throws first.
    if (membership.isRegistered) await downloadNextPage(context, membership);
    const response = context.api.shareFolder(membership, body);
    const { memberId, ...invitation } = await awaitMemberResponse(context, membership, response);
    await runIfCurrent(context, membership, async (transaction, folder) => {
      await writeFolder(transaction, { ...folder, sharing: { ...folder.sharing, memberId } });
      await patchSyncState(transaction, membership, { invitation });
    });
  });
}

/** Stores the invitation that `sendRequest` returns. Its errors are written for the user. */
function replaceInvitation(
  context: SyncContext,
  folderId: string,
  sendRequest: (membership: Membership) => Promise<Invitation>,
): Promise<void> {
  return context.membershipMutex.runExclusive(async () => {
    const membership = await runIfShared(
      context,
      folderId,
      async (_transaction, current) => current,
    );
    if (!membership) throw new RuleViolationError(NOT_SHARED_MESSAGE);
    if (!membership.isRegistered || !context.runtimeStore.getState().isOnline) {
      throw new RuleViolationError(UNREACHABLE_MESSAGE);
    }
    try {
      const invitation = await awaitMemberResponse(context, membership, sendRequest(membership));
      await runIfCurrent(context, membership, (transaction) =>
        patchSyncState(transaction, membership, { invitation }),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new RuleViolationError(
        isFolderNotFound(error) ? NOT_SHARED_MESSAGE : UNREACHABLE_MESSAGE,
      );
    }
  });
}

export function replaceCode(context: SyncContext, folderId: string): Promise<void> {
  return replaceInvitation(context, folderId, (membership) => context.api.replaceCode(membership));
}

/** The server also replaces the join code, which the removed member knows. */
export function removeMember(
  context: SyncContext,
  { folderId, memberId }: { folderId: string; memberId: string },
): Promise<void> {
  return replaceInvitation(context, folderId, (membership) =>
    context.api.removeMember(membership, memberId),
  );
}
