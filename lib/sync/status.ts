import max from 'lodash/max';

import type { ServiceContext } from '@/lib/services/context';
import { SyncQueue } from '@/lib/storage/syncQueue';
import { readSyncState } from '@/lib/storage/syncState';
import type { SyncProgress, SyncState, SyncStatus } from '@/types/sync';

import type { PollState } from './context';
import { MAX_BATCH_SIZE } from './limits';
import { runIfShared } from './membership';

/** The part of a SyncStatus that comes from storage. */
interface StoredStatus extends Omit<SyncStatus, 'state'> {
  membershipId: string;
  hasPendingTransfer: boolean;
}

function getProgress(state: SyncState, pendingCount: number): SyncProgress | null {
  const totalCount = state.backlog?.totalRepCount ?? 0;
  if (totalCount > MAX_BATCH_SIZE) {
    const completedCount = Math.max(0, totalCount - pendingCount);
    return { direction: 'upload', completedCount, totalCount };
  }
  return state.downloadProgress && { direction: 'download', ...state.downloadProgress };
}

/** Null for a private folder. Reads counters only, whatever the length of the queue. */
export function getStoredStatus(
  context: ServiceContext,
  folderId: string,
): Promise<StoredStatus | null> {
  return runIfShared(context, folderId, async (transaction, membership) => {
    const state = await readSyncState(transaction, membership);
    const pending = await new SyncQueue(transaction, membership, 'pending').readCounts();
    const failed = await new SyncQueue(transaction, membership, 'failed').readCounts();
    const pendingCount = pending.repCount + (state.backlog?.remainingRepCount ?? 0);
    const isUploading = pending.itemCount > 0 || state.backlog !== null;
    const isDownloading = state.cursor === null || state.downloadProgress !== null;
    return {
      membershipId: membership.membershipId,
      hasPendingTransfer: isUploading || isDownloading,
      pendingCount,
      failedCount: failed.itemCount,
      progress: getProgress(state, pendingCount),
      lastSyncAt: state.lastSyncAt,
    };
  });
}

function selectState(stored: StoredStatus, isServerReachable: boolean): SyncStatus['state'] {
  if (!isServerReachable) return 'offline';
  if (stored.failedCount > 0) return 'failed';
  return stored.hasPendingTransfer ? 'pending' : 'synced';
}

/** A phone that has a network but cannot reach the server is shown as offline too. */
export function buildSyncStatus(
  stored: StoredStatus,
  isOnline: boolean,
  pollState: PollState | undefined,
): SyncStatus {
  const { pendingCount, failedCount, progress } = stored;
  return {
    state: selectState(stored, isOnline && !pollState?.isFailing),
    pendingCount,
    failedCount,
    progress,
    lastSyncAt: max([stored.lastSyncAt, pollState?.lastSuccessAt]) ?? null,
  };
}
