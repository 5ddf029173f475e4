import { z } from 'zod';

import { timestampSchema } from './primitives';

export const RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary', 'dubious'] as const;
export type Rarity = (typeof RARITIES)[number];

export const CARD_METRICS = [
  'totalReps',
  'hitStreak',
  'totalHits',
  'sessions',
  'majorFalls',
  'buildingFalls',
] as const;
type CardMetric = (typeof CARD_METRICS)[number];

/** The value of each metric over this phone's own reps. `hitStreak` is the current streak. */
export type CardCounters = Record<CardMetric, number>;

export const earnedCardSchema = z.object({
  cardId: z.string(),
  earnedAt: timestampSchema,
  statSnapshot: z.object({ hitRate: z.number(), reps: z.int() }),
});
export type EarnedCard = z.infer<typeof earnedCardSchema>;

export interface CardProgress {
  counters: CardCounters;
  earnedCards: EarnedCard[];
}
