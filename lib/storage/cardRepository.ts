import { compareReps } from '@/lib/sessions/repOrder';
import { countReps, hasMisses, sumCounts } from '@/lib/stats/outcomeCounts';
import type { CardProgress } from '@/types/card';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';

import { readFolders } from './folderRepository';
import { earnedCardsKey, hitStreakKey } from './keys';
import { readSessionReps } from './repRepository';
import { readFolderSummary, readLatestSession, readMergedSessions } from './sessionRepository';
import type { Transaction } from './Transaction';

export async function readCardProgress(transaction: Transaction): Promise<CardProgress> {
  const folders = await readFolders(transaction);
  const summaries = await Promise.all(folders.map(({ id }) => readFolderSummary(transaction, id)));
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

interface FolderSession {
  folderId: string;
  session: MergedSession;
}

function hasOwnNonHit({ ownCounts }: MergedSession): boolean {
  return hasMisses(ownCounts);
}

async function readOwnReps(
  transaction: Transaction,
  { folderId, session }: FolderSession,
): Promise<Rep[]> {
  return (await readSessionReps(transaction, folderId, session)).filter((rep) => rep.isOwnRep);
}

/** The folder's practices from the last one in which the user logged a non-hit. */
async function readSessionsSinceLastNonHit(
  transaction: Transaction,
  folderId: string,
): Promise<FolderSession[]> {
  const latest = await readLatestSession(transaction, folderId);
  const sessions =
    latest && hasOwnNonHit(latest) ? [latest] : await readMergedSessions(transaction, folderId);
  return sessions
    .slice(Math.max(0, sessions.findLastIndex(hasOwnNonHit)))
    .map((session) => ({ folderId, session }));
}

async function findLastOwnNonHit(
  transaction: Transaction,
  candidates: FolderSession[],
): Promise<Rep | undefined> {
  const nonHits: Rep[] = [];
  for (const candidate of candidates.filter(({ session }) => hasOwnNonHit(session))) {
    const reps = await readOwnReps(transaction, candidate);
    nonHits.push(...reps.filter((rep) => rep.outcome !== 'hit').slice(-1));
  }
  return nonHits.sort(compareReps).at(-1);
}

/** Reads reps only when `boundary` lies inside the session. */
async function countOwnRepsAfter(
  transaction: Transaction,
  candidate: FolderSession,
  boundary: Rep | undefined,
): Promise<number> {
  const { firstRepAt, lastRepAt, ownCounts } = candidate.session;
  if (!boundary || firstRepAt > boundary.at) return countReps(ownCounts);
  if (lastRepAt < boundary.at) return 0;
  const reps = await readOwnReps(transaction, candidate);
  return reps.filter((rep) => compareReps(rep, boundary) > 0).length;
}

/** Recomputes the current hit streak after any change to own reps other than logging. */
export async function rebuildHitStreak(transaction: Transaction): Promise<void> {
  const folders = await readFolders(transaction);
  const candidatesByFolder = await Promise.all(
    folders.map(({ id }) => readSessionsSinceLastNonHit(transaction, id)),
  );
  const candidates = candidatesByFolder.flat();
  const lastNonHit = await findLastOwnNonHit(transaction, candidates);

  let hitStreak = 0;
  for (const candidate of candidates) {
    hitStreak += await countOwnRepsAfter(transaction, candidate, lastNonHit);
  }
  transaction.set(hitStreakKey, hitStreak);
}
