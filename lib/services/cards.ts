import { findNewCards } from '@/lib/cards/evaluateCards';
import { toPercentage } from '@/lib/stats/outcomeCounts';
import { readCardProgress } from '@/lib/storage/cardRepository';
import { earnedCardsKey, hitStreakKey } from '@/lib/storage/keys';
import type { Transaction } from '@/lib/storage/Transaction';
import type { CardProgress, EarnedCard } from '@/types/card';
import type { Rep } from '@/types/rep';

import type { ServiceContext } from './context';

export function getCardProgress({ database }: ServiceContext): Promise<CardProgress> {
  return database.runTransaction(readCardProgress);
}

/** Advances the hit streak over `loggedReps`, already in `transaction`, and stores the new cards. */
export async function awardCards(
  transaction: Transaction,
  loggedReps: readonly Rep[],
  earnedAt: string,
): Promise<EarnedCard[]> {
  const { counters, earnedCards } = await readCardProgress(transaction);
  let { hitStreak } = counters;
  let longestStreak = hitStreak;
  for (const { outcome } of loggedReps) {
    hitStreak = outcome === 'hit' ? hitStreak + 1 : 0;
    longestStreak = Math.max(longestStreak, hitStreak);
  }
  transaction.set(hitStreakKey, hitStreak);

  const statSnapshot = {
    hitRate: toPercentage(counters.totalHits, counters.totalReps),
    reps: counters.totalReps,
  };
  const newCards = findNewCards({ ...counters, hitStreak: longestStreak }, earnedCards).map(
    ({ id }) => ({ cardId: id, earnedAt, statSnapshot }),
  );
  if (newCards.length > 0) transaction.set(earnedCardsKey, [...earnedCards, ...newCards]);
  return newCards;
}
