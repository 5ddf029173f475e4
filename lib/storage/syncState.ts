import { z } from 'zod';

import { memberSchema, type SyncState, syncStateSchema } from '@/types/sync';

import { defineFolderKey } from './keys';
import { defineSyncKey, type SyncScope } from './syncKeys';
import type { Transaction } from './Transaction';

const getSyncStateKey = defineSyncKey('state', syncStateSchema);

export const getMembersKey = defineSyncKey('members', z.array(memberSchema));

/** True from when the server ends the folder's sharing until the user dismisses the notice. */
export const getSharingEndedKey = defineFolderKey('sharingEnded', z.boolean());

export async function readSyncState(
  transaction: Transaction,
  scope: SyncScope,
): Promise<SyncState> {
  return (
    (await transaction.get(getSyncStateKey(scope))) ?? {
      membershipId: scope.remoteId,
      cursor: null,
      lastSyncAt: null,
      backlog: null,
      downloadProgress: null,
      invitation: null,
    }
  );
}

export async function patchSyncState(
  transaction: Transaction,
  scope: SyncScope,
  changes: Partial<SyncState>,
): Promise<void> {
  const state = await readSyncState(transaction, scope);
  transaction.set(getSyncStateKey(scope), { ...state, ...changes });
}
