import { toChanges } from '@/lib/services/mergeRecords';
import { readStoredReps } from '@/lib/storage/repRepository';
import { readSessionIds } from '@/lib/storage/sessionIndex';
import {
  readCurrentSession,
  readFolderSummary,
  readStoredSessions,
} from '@/lib/storage/sessionRepository';
import type { SyncScope } from '@/lib/storage/syncKeys';
import { SyncQueue } from '@/lib/storage/syncQueue';
import { patchSyncState, readSyncState } from '@/lib/storage/syncState';
import { readTargets } from '@/lib/storage/targetRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import type { Rep } from '@/types/rep';
import type { Session, StoredSession } from '@/types/session';

import { MAX_BATCH_SIZE } from './limits';

// The history from before sharing started enters the queue one batch at a time, and only when the
// queue is empty. A live rep therefore waits for one batch at most, and no transaction is large.

/** A placeholder's `startedAt` is an estimate, so only its reps are uploaded. */
function selectUploadableSessions(sessions: readonly StoredSession[]): Session[] {
  return sessions
    .filter((session) => !session.isPlaceholder)
    .map(({ id, startedAt, endedAt }) => ({ id, startedAt, endedAt }));
}

/** Queues the targets and the current session, which live reps refer to, and marks the rest. */
export async function startBacklog(
  transaction: Transaction,
  scope: SyncScope,
  now: Date,
): Promise<void> {
  const { folderId } = scope;
  const currentSession = await readCurrentSession(transaction, folderId, now);
  const parts = await readStoredSessions(transaction, folderId, currentSession?.partIds ?? []);
  const targets = await readTargets(transaction, folderId);
  await new SyncQueue(transaction, scope, 'pending').appendChanges(
    toChanges({ targets, sessions: selectUploadableSessions(parts), reps: [] }),
  );

  const sessionIds = await readSessionIds(transaction, folderId);
  if (sessionIds.length === 0) return;
  const { repCount } = await readFolderSummary(transaction, folderId);
  await patchSyncState(transaction, scope, {
    backlog: {
      sessionIndex: sessionIds.length - 1,
      repIndex: 0,
      remainingRepCount: repCount,
      totalRepCount: repCount,
    },
  });
}

/** Queues the backlog's next reps with their sessions, or clears a backlog that has none left. */
export async function enqueueBacklogBatch(
  transaction: Transaction,
  scope: SyncScope,
): Promise<void> {
  const { folderId } = scope;
  const { backlog } = await readSyncState(transaction, scope);
  if (!backlog) return;
  if (backlog.sessionIndex < 0) return patchSyncState(transaction, scope, { backlog: null });

  let { sessionIndex, repIndex } = backlog;
  const remainingIds = (await readSessionIds(transaction, folderId)).slice(0, sessionIndex + 1);
  const nextIds = remainingIds.slice(-MAX_BATCH_SIZE).reverse();
  const sessions: StoredSession[] = [];
  const reps: Rep[] = [];
  for (const session of await readStoredSessions(transaction, folderId, nextIds)) {
    if (reps.length === MAX_BATCH_SIZE) break;
    if (repIndex === 0) sessions.push(session);
    // Deleted reps are sent too, since another phone may hold a copy that is not deleted.
    const sessionReps = await readStoredReps(transaction, folderId, session);
    const nextReps = sessionReps.slice(repIndex, repIndex + MAX_BATCH_SIZE - reps.length);
    reps.push(...nextReps);
    repIndex += nextReps.length;
    if (repIndex === sessionReps.length) {
      sessionIndex -= 1;
      repIndex = 0;
    }
  }

  await new SyncQueue(transaction, scope, 'pending').appendChanges(
    toChanges({ targets: [], sessions: selectUploadableSessions(sessions), reps }),
  );
  const visibleRepCount = reps.filter((rep) => !rep.deleted).length;
  const remainingRepCount = Math.max(0, backlog.remainingRepCount - visibleRepCount);
  await patchSyncState(transaction, scope, {
    backlog: { ...backlog, sessionIndex, repIndex, remainingRepCount },
  });
}
