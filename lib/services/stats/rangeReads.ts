import { aggregateReps } from '@/lib/stats/aggregates';
import { concatStreaks, summarizeStreaks } from '@/lib/stats/streaks';
import {
  containsSession,
  containsTimestamp,
  overlapsSession,
  type TimeRange,
} from '@/lib/stats/timeRanges';
import { readSessionReps, readSessionStreaks } from '@/lib/storage/repRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import type { Rep } from '@/types/rep';
import type { MergedSession, SessionStreaks } from '@/types/session';

// A range selects reps by their own timestamp. Stored aggregates are used for a session that lies
// inside it, so reps are read only for a session that crosses one of its bounds.

async function readRepsInRange(
  transaction: Transaction,
  folderId: string,
  session: MergedSession,
  range: TimeRange,
): Promise<Rep[]> {
  const reps = await readSessionReps(transaction, folderId, session);
  return reps.filter((rep) => containsTimestamp(range, rep.at));
}

/** The sessions that have reps in `range`, each with the aggregate of only those reps. */
export async function readSessionsInRange(
  transaction: Transaction,
  folderId: string,
  sessions: readonly MergedSession[],
  range: TimeRange,
): Promise<MergedSession[]> {
  const sessionsInRange: MergedSession[] = [];
  for (const session of sessions) {
    if (!overlapsSession(range, session)) continue;
    if (containsSession(range, session)) {
      sessionsInRange.push(session);
    } else {
      const aggregate = aggregateReps(await readRepsInRange(transaction, folderId, session, range));
      if (aggregate) sessionsInRange.push({ ...session, ...aggregate });
    }
  }
  return sessionsInRange;
}

/** The hit streaks of the reps in `range`. A streak continues from one session to the next. */
export async function readStreaksInRange(
  transaction: Transaction,
  folderId: string,
  sessions: readonly MergedSession[],
  range: TimeRange,
): Promise<SessionStreaks> {
  const streaksBySession = await Promise.all(
    sessions
      .filter((session) => overlapsSession(range, session))
      .map((session) =>
        containsSession(range, session)
          ? readSessionStreaks(transaction, folderId, session)
          : readRepsInRange(transaction, folderId, session, range).then(summarizeStreaks),
      ),
  );
  return streaksBySession.reduce(concatStreaks, summarizeStreaks([]));
}
