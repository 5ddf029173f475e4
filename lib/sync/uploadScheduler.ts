import type { Unsubscribe } from '@/lib/device/deviceServices';

import type { RuntimeState, SyncContext } from './context';
import { listMemberships } from './membership';
import { QueueWorker } from './QueueWorker';
import { sendNextUnshareRequest } from './unshare';
import { uploadNextItems } from './upload';

/** True when the network returned, the app came to the foreground, or a failing poll succeeded. */
function hasResumed(state: RuntimeState, previous: RuntimeState): boolean {
  const hasPollRecovered = Object.entries(state.pollStates).some(
    ([membershipId, { isFailing }]) => !isFailing && previous.pollStates[membershipId]?.isFailing,
  );
  return (
    hasPollRecovered ||
    (state.isOnline && !previous.isOnline) ||
    (state.isForeground && !previous.isForeground)
  );
}

/**
 * Uploads whatever is queued, now and after each commit, until the returned function is called.
 * Each shared folder has its own worker, so that one folder's backlog or backoff delays no other.
 */
export function startUploads(context: SyncContext): Unsubscribe {
  const workersByMembershipId = new Map<string, QueueWorker>();
  const unshareWorker = new QueueWorker(context, () => sendNextUnshareRequest(context));
  let isStopped = false;

  async function drainFolderQueues(): Promise<void> {
    const memberships = await listMemberships(context);
    if (isStopped) return;
    for (const [membershipId, worker] of workersByMembershipId) {
      if (memberships.some((membership) => membership.membershipId === membershipId)) continue;
      worker.stop();
      workersByMembershipId.delete(membershipId);
    }
    for (const membership of memberships) {
      const worker =
        workersByMembershipId.get(membership.membershipId) ??
        new QueueWorker(context, () => uploadNextItems(context, membership));
      workersByMembershipId.set(membership.membershipId, worker);
      worker.requestDrain();
    }
  }

  function drainQueues(): void {
    unshareWorker.requestDrain();
    // The screens report unreadable storage to the user, and the next commit tries again.
    drainFolderQueues().catch((error: unknown) => console.warn('listMemberships failed', error));
  }

  function listWorkers(): QueueWorker[] {
    return [unshareWorker, ...workersByMembershipId.values()];
  }

  const unsubscribeFromCommits = context.database.subscribeToCommits(drainQueues);
  const unsubscribeFromRuntime = context.runtimeStore.subscribe((state, previous) => {
    if (hasResumed(state, previous)) for (const worker of listWorkers()) worker.skipBackoff();
    if (state.unconfirmedRemoteId !== previous.unconfirmedRemoteId) unshareWorker.requestDrain();
  });
  drainQueues();

  return () => {
    isStopped = true;
    unsubscribeFromCommits();
    unsubscribeFromRuntime();
    for (const worker of listWorkers()) worker.stop();
  };
}
