import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { getLaterTimestamp, offsetTimestamp } from '@/lib/sessions/timestamps';
import { readFolder } from '@/lib/storage/folderRepository';
import { readSessionReps } from '@/lib/storage/repRepository';
import {
  readCurrentSession,
  readMergedSessions,
  readStoredSessions,
} from '@/lib/storage/sessionRepository';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';

import type { ServiceContext } from './context';
import { applyLocalRecords } from './mergeRecords';

/** The folder's practices with their aggregates, oldest first. Reads no reps. */
export function listSessions(
  { database }: ServiceContext,
  folderId: string,
): Promise<MergedSession[]> {
  return database.runTransaction((transaction) => readMergedSessions(transaction, folderId));
}

/** The folder's newest practice, open or closed. Reads no history. */
export function getCurrentSession(
  context: ServiceContext,
  folderId: string,
): Promise<MergedSession | null> {
  return context.database.runTransaction((transaction) =>
    readCurrentSession(transaction, folderId, context.getNow()),
  );
}

/** The non-deleted reps of a practice in time order. */
export function listSessionReps(
  { database }: ServiceContext,
  folderId: string,
  session: Pick<MergedSession, 'partIds'>,
): Promise<Rep[]> {
  return database.runTransaction((transaction) => readSessionReps(transaction, folderId, session));
}

/** Ends every part of the open session, if there is one. */
export function endSession(context: ServiceContext, folderId: string): Promise<void> {
  const now = context.getNow();
  return context.database.runTransaction(async (transaction) => {
    const session = await readCurrentSession(transaction, folderId, now);
    if (!session || !isSessionOpen(session, now)) return;

    // Another phone's clock may run ahead. The end must not precede the last rep, and it must
    // follow the start of every part, or that part would split off as a separate practice.
    const parts = await readStoredSessions(transaction, folderId, session.partIds);
    const endedAt = parts
      .map((part) => offsetTimestamp(part.startedAt, 1))
      .reduce(getLaterTimestamp, getLaterTimestamp(now.toISOString(), session.lastRepAt));

    const sessions = parts.map(({ id, startedAt }) => ({ id, startedAt, endedAt }));
    await applyLocalRecords(transaction, await readFolder(transaction, folderId), { sessions });
  });
}
