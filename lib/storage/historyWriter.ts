import groupBy from 'lodash/groupBy';

import { resolveRep, resolveSession } from '@/lib/sessions/conflicts';
import { selectVisibleReps } from '@/lib/sessions/repOrder';
import { aggregateReps, combineAggregates } from '@/lib/stats/aggregates';
import { concatStreaks, summarizeStreaks } from '@/lib/stats/streaks';
import type { Rep } from '@/types/rep';
import type { Session, StoredSession } from '@/types/session';

import { getSessionKey, getStreaksKey } from './keys';
import { readStoredReps, writeChangedChunks } from './repRepository';
import { writeSessions } from './sessionRepository';
import type { Transaction } from './Transaction';

// Every write of a rep or a session goes through this module, which keeps the derived values
// (aggregate, streaks, folder summary) in the same transaction.

export interface HistoryRecords {
  sessions: Session[];
  reps: Rep[];
}

function createStoredSession({ id, startedAt, endedAt }: Session): StoredSession {
  return { id, startedAt, endedAt, isPlaceholder: false, chunkCount: 0, aggregate: null };
}

/** The stored session of `reps`, or a placeholder that starts at its earliest rep. */
function ensureSession(stored: StoredSession | undefined, id: string, reps: Rep[]): StoredSession {
  if (stored && !stored.isPlaceholder) return stored;
  const startedAt = reps
    .map((rep) => rep.at)
    .concat(stored?.startedAt ?? [])
    .reduce((earliest, at) => (at < earliest ? at : earliest));
  const session = stored ?? createStoredSession({ id, startedAt, endedAt: null });
  return { ...session, startedAt, isPlaceholder: true };
}

/** Merges reps into one session and rebuilds its derived values. Null when nothing changed. */
async function upsertSessionReps(
  transaction: Transaction,
  folderId: string,
  session: StoredSession,
  incomingReps: Rep[],
): Promise<{ session: StoredSession; changedReps: Rep[] } | null> {
  const storedReps = await readStoredReps(transaction, folderId, session);
  const repsById = new Map(storedReps.map((rep) => [rep.id, rep]));
  for (const incoming of incomingReps) {
    const stored = repsById.get(incoming.id);
    repsById.set(incoming.id, stored ? resolveRep(stored, incoming) : incoming);
  }
  const reps = [...repsById.values()];
  const changedReps = reps.filter((rep, index) => rep !== storedReps[index]);
  if (changedReps.length === 0) return null;

  const chunkCount = writeChangedChunks(transaction, folderId, {
    sessionId: session.id,
    firstChunkIndex: 0,
    storedReps,
    reps,
  });
  const visibleReps = selectVisibleReps(reps);
  transaction.set(getStreaksKey(folderId, session.id), summarizeStreaks(visibleReps));
  return {
    session: { ...session, chunkCount, aggregate: aggregateReps(visibleReps) },
    changedReps,
  };
}

/**
 * Merges sessions and reps by id, in any order and any number of times, and returns the records
 * that changed. It writes at least three keys a session, so pass at most 200 sessions a transaction.
 */
export async function upsertHistory(
  transaction: Transaction,
  folderId: string,
  incoming: HistoryRecords,
): Promise<HistoryRecords> {
  const changed: HistoryRecords = { sessions: [], reps: [] };
  const updatedSessions = new Map<string, StoredSession>();
  const findSession = async (id: string): Promise<StoredSession | undefined> =>
    updatedSessions.get(id) ?? transaction.get(getSessionKey(folderId, id));

  for (const session of incoming.sessions) {
    const stored = await findSession(session.id);
    const resolved = stored ? resolveSession(stored, session) : createStoredSession(session);
    if (resolved === stored) continue;
    updatedSessions.set(session.id, resolved);
    changed.sessions.push(session);
  }

  for (const [sessionId, reps] of Object.entries(groupBy(incoming.reps, (rep) => rep.sessionId))) {
    const session = ensureSession(await findSession(sessionId), sessionId, reps);
    const result = await upsertSessionReps(transaction, folderId, session, reps);
    if (!result) continue;
    updatedSessions.set(sessionId, result.session);
    changed.reps = changed.reps.concat(result.changedReps);
  }

  if (updatedSessions.size > 0) {
    await writeSessions(transaction, folderId, [...updatedSessions.values()]);
  }
  return changed;
}

/**
 * Adds newly created reps, in time order, to `session`, which is stored too if it is new. Unlike
 * `upsertHistory` it reads only the last chunk, so its cost is independent of the session's length.
 */
export async function appendReps(
  transaction: Transaction,
  folderId: string,
  session: Session,
  newReps: Rep[],
): Promise<void> {
  const added = aggregateReps(newReps);
  if (!added) return;
  const stored =
    (await transaction.get(getSessionKey(folderId, session.id))) ?? createStoredSession(session);
  if (stored.aggregate && added.firstRepAt <= stored.aggregate.lastRepAt) {
    // The clock was set back, so the streaks must be rebuilt in time order.
    await upsertHistory(transaction, folderId, { sessions: [], reps: newReps });
    return;
  }

  const firstChunkIndex = Math.max(0, stored.chunkCount - 1);
  const storedReps = await readStoredReps(transaction, folderId, stored, firstChunkIndex);
  const chunkCount = writeChangedChunks(transaction, folderId, {
    sessionId: session.id,
    firstChunkIndex,
    storedReps,
    reps: [...storedReps, ...newReps],
  });

  const streaksKey = getStreaksKey(folderId, session.id);
  const streaks = (await transaction.get(streaksKey)) ?? summarizeStreaks([]);
  transaction.set(streaksKey, concatStreaks(streaks, summarizeStreaks(newReps)));

  const aggregate = stored.aggregate ? combineAggregates(stored.aggregate, added) : added;
  await writeSessions(transaction, folderId, [{ ...stored, chunkCount, aggregate }]);
}
