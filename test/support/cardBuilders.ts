import type { CardCounters, EarnedCard } from '@/types/card';

export function buildCardCounters(overrides: Partial<CardCounters> = {}): CardCounters {
  return {
    totalReps: 0,
    hitStreak: 0,
    totalHits: 0,
    sessions: 0,
    majorFalls: 0,
    buildingFalls: 0,
    ...overrides,
  };
}

export function buildEarnedCard(cardId: string, earnedAt = '2027-01-09T18:00:00.000Z'): EarnedCard {
  return { cardId, earnedAt, statSnapshot: { hitRate: 76, reps: 1612 } };
}
