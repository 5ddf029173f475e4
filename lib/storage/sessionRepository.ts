import { exceedsClockSkew } from '@/lib/sessions/clockSkew';
import {
  EMPTY_FOLDER_SUMMARY,
  replaceNewestSessions,
  summarizeFolder,
} from '@/lib/sessions/folderSummary';
import { mergeSessions } from '@/lib/sessions/mergeSessions';
import type { FolderSummary } from '@/types/folder';
import type { MergedSession, StoredSession } from '@/types/session';

import { UnreadableValueError } from './errors';
import { getSessionKey, getSummaryKey } from './keys';
import { appendSessionId, readSessionIds } from './sessionIndex';
import type { Transaction } from './Transaction';

async function readStoredSummary(
  transaction: Transaction,
  folderId: string,
): Promise<FolderSummary> {
  return (await transaction.get(getSummaryKey(folderId))) ?? EMPTY_FOLDER_SUMMARY;
}

/**
 * Card counters need every folder's summary, so an unreadable one is recomputed rather than left to
 * block logging in all folders. Only writes to its own folder fail.
 */
export async function readFolderSummary(
  transaction: Transaction,
  folderId: string,
): Promise<FolderSummary> {
  try {
    return await readStoredSummary(transaction, folderId);
  } catch (error) {
    if (!(error instanceof UnreadableValueError)) throw error;
    return summarizeFolder(await readMergedSessions(transaction, folderId));
  }
}

export function readStoredSessions(
  transaction: Transaction,
  folderId: string,
  sessionIds: readonly string[],
): Promise<StoredSession[]> {
  return transaction.getManyRequired(sessionIds.map((id) => getSessionKey(folderId, id)));
}

/** Every stored session in insertion order, those without reps included. */
export async function readAllStoredSessions(
  transaction: Transaction,
  folderId: string,
): Promise<StoredSession[]> {
  return readStoredSessions(transaction, folderId, await readSessionIds(transaction, folderId));
}

/** The folder's practices, oldest first. */
export async function readMergedSessions(
  transaction: Transaction,
  folderId: string,
): Promise<MergedSession[]> {
  return mergeSessions(await readAllStoredSessions(transaction, folderId));
}

/** The newest practice, read in constant time. */
export async function readLatestSession(
  transaction: Transaction,
  folderId: string,
): Promise<MergedSession | null> {
  const { latestSession } = await readFolderSummary(transaction, folderId);
  const parts = await readStoredSessions(transaction, folderId, latestSession?.partIds ?? []);
  return mergeSessions(parts).at(-1) ?? null;
}

/**
 * The newest practice that has started by `now`, open or closed. A session dated in the future by a
 * wrong clock is skipped, since it would otherwise stay open and collect every later rep.
 */
export async function readCurrentSession(
  transaction: Transaction,
  folderId: string,
  now: Date,
): Promise<MergedSession | null> {
  const hasStarted = (session: MergedSession): boolean =>
    !exceedsClockSkew(session.firstRepAt, now);
  const latest = await readLatestSession(transaction, folderId);
  if (!latest || hasStarted(latest)) return latest;
  return (await readMergedSessions(transaction, folderId)).filter(hasStarted).at(-1) ?? null;
}

/** Inserts or replaces `sessions` and brings the folder summary up to date. */
export async function writeSessions(
  transaction: Transaction,
  folderId: string,
  sessions: readonly StoredSession[],
): Promise<void> {
  const summary = await readStoredSummary(transaction, folderId);
  const latest = await readLatestSession(transaction, folderId);
  const changedStartTimes: string[] = [];
  for (const session of sessions) {
    const key = getSessionKey(folderId, session.id);
    const previous = await transaction.get(key);
    if (!previous) await appendSessionId(transaction, folderId, session.id);
    changedStartTimes.push(session.startedAt, (previous ?? session).startedAt);
    transaction.set(key, session);
  }

  // Sessions merge in start order, so a change at or after the start of the newest practice cannot
  // affect an earlier one. A tap and its undo take this path and read no history.
  if (latest && changedStartTimes.every((startedAt) => startedAt >= latest.startedAt)) {
    const partIds = new Set([...latest.partIds, ...sessions.map(({ id }) => id)]);
    const newest = mergeSessions(await readStoredSessions(transaction, folderId, [...partIds]));
    if (newest.length > 0) {
      transaction.set(getSummaryKey(folderId), replaceNewestSessions(summary, [latest], newest));
      return;
    }
  }
  const allSessions = await readMergedSessions(transaction, folderId);
  transaction.set(getSummaryKey(folderId), summarizeFolder(allSessions));
}
