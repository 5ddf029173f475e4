import { getRepTimestamp } from '@/lib/sessions/clockSkew';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { getLaterTimestamp, offsetTimestamp } from '@/lib/sessions/timestamps';
import { readFolder } from '@/lib/storage/folderRepository';
import { appendReps } from '@/lib/storage/historyWriter';
import { readProfile } from '@/lib/storage/profileRepository';
import { readCurrentSession } from '@/lib/storage/sessionRepository';
import { enqueueChanges } from '@/lib/storage/syncQueue';
import type { EarnedCard } from '@/types/card';
import type { Rep } from '@/types/rep';
import type { MergedSession, Session } from '@/types/session';
import type { Change } from '@/types/sync';

import { awardCards } from './cards';
import type { ServiceContext } from './context';

/** Longer than the 1 ms between the reps of one tap, by which rounds recognize such a batch. */
const MIN_TAP_INTERVAL_MS = 2;

type RepEntry = Pick<Rep, 'targetId' | 'outcome'> & Partial<Pick<Rep, 'skillId'>>;

interface LogRepsInput {
  folderId: string;
  /** The reps of one tap. They get timestamps 1 ms apart, in this order. */
  entries: RepEntry[];
  /** Defaults to the time of the call. A retry passes the time of the original tap. */
  tappedAt?: Date;
}

export interface LogRepsResult {
  reps: Rep[];
  newCards: EarnedCard[];
}

/** A new session starts after the previous one ended, even when that end came from a faster clock. */
function createSession(id: string, now: Date, previous: MergedSession | null): Session {
  const tappedAt = now.toISOString();
  const earliestStart = previous ? offsetTimestamp(previous.endsAt, 1) : tappedAt;
  return { id, startedAt: getLaterTimestamp(tappedAt, earliestStart), endedAt: null };
}

/** Stores the reps of one tap with their session, cards and queue items in one atomic write. */
export function logReps(
  context: ServiceContext,
  { folderId, entries, tappedAt = context.getNow() }: LogRepsInput,
): Promise<LogRepsResult> {
  return context.database.runTransaction(async (transaction) => {
    if (entries.length === 0) return { reps: [], newCards: [] };
    const { displayName } = await readProfile(transaction);
    const folder = await readFolder(transaction, folderId);

    const current = await readCurrentSession(transaction, folderId, tappedAt);
    const openSession = current && isSessionOpen(current, tappedAt) ? current : null;
    const session: Session = openSession
      ? { id: openSession.id, startedAt: openSession.startedAt, endedAt: null }
      : createSession(context.createUuid(), tappedAt, current);
    const earliestAt = openSession
      ? offsetTimestamp(openSession.lastRepAt, MIN_TAP_INTERVAL_MS)
      : session.startedAt;
    const firstRepAt = getRepTimestamp(tappedAt, earliestAt);

    const reps = entries.map(({ targetId, outcome, skillId = null }, index): Rep => ({
      id: context.createUuid(),
      sessionId: session.id,
      targetId,
      skillId,
      outcome,
      at: offsetTimestamp(firstRepAt, index),
      loggedBy: null,
      loggedByName: displayName,
      isOwnRep: true,
      deleted: false,
    }));
    await appendReps(transaction, folderId, session, reps);

    const changes = reps.map((rep): Change => ({ kind: 'rep', rep }));
    if (!openSession) changes.unshift({ kind: 'session', session });
    await enqueueChanges(transaction, folder, changes);

    return { reps, newCards: await awardCards(transaction, reps, firstRepAt) };
  });
}
