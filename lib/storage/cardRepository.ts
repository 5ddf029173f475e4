import { compareReps } from '@/lib/sessions/repOrder';
import { countReps, sumCounts } from '@/lib/stats/outcomeCounts';
import { summarizeStreaks } from '@/lib/stats/streaks';
import type { CardProgress } from '@/types/card';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';

import { readFolders } from './folderRepository';
import { earnedCardsKey, getSummaryKey, hitStreakKey } from './keys';
import { readSessionReps } from './repRepository';
import { readLatestSession, readMergedSessions } from './sessionRepository';
import type { Transaction } from './Transaction';

export async function readCardProgress(transaction: Transaction): Promise<CardProgress> {
  const summaryKeys = (await readFolders(transaction)).map(({ id }) => getSummaryKey(id));
  const summaries = (await transaction.getMany(summaryKeys)).filter((item) => item !== undefined);
  const counts = sumCounts(summaries.map((summary) => summary.ownCounts));
  return {
    counters: {
      totalReps: countReps(counts),
      totalHits: counts.hit,
      buildingFalls: counts.building_fall,
      majorFalls: counts.major_fall,
      sessions: summaries.reduce((total, summary) => total + summary.ownSessionCount, 0),
      hitStreak: (await transaction.get(hitStreakKey)) ?? 0,
    },
    earnedCards: (await transaction.get(earnedCardsKey)) ?? [],
  };
}

function hasOwnNonHit({ ownCounts }: MergedSession): boolean {
  return ownCounts.hit < countReps(ownCounts);
}

/** The folder's practices from the last one in which the user logged a non-hit. */
async function readSessionsSinceLastNonHit(
  transaction: Transaction,
  folderId: string,
): Promise<MergedSession[]> {
  const latest = await readLatestSession(transaction, folderId);
  if (latest && hasOwnNonHit(latest)) return [latest];
  const sessions = await readMergedSessions(transaction, folderId);
  return sessions
    .slice(Math.max(0, sessions.findLastIndex(hasOwnNonHit)))
    .filter((session) => countReps(session.ownCounts) > 0);
}

/** Recomputes the current hit streak after any change to own reps other than logging. */
export async function rebuildHitStreak(transaction: Transaction): Promise<void> {
  const repsBySession: Rep[][] = [];
  for (const folder of await readFolders(transaction)) {
    for (const session of await readSessionsSinceLastNonHit(transaction, folder.id)) {
      repsBySession.push(await readSessionReps(transaction, folder.id, session));
    }
  }
  const ownReps = repsBySession.flat().filter((rep) => rep.isOwnRep);
  transaction.set(hitStreakKey, summarizeStreaks(ownReps.sort(compareReps)).overall.trailing);
}
