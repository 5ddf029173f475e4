import { CARD_CATALOG, type CardDefinition } from '@/lib/cards/catalog';
import type { CardCounters, EarnedCard } from '@/types/card';

/** Returns the cards whose threshold `counters` has reached and that are not in `earnedCards`. */
export function findNewCards(counters: CardCounters, earnedCards: EarnedCard[]): CardDefinition[] {
  const earnedIds = new Set(earnedCards.map((earnedCard) => earnedCard.cardId));
  return CARD_CATALOG.filter(
    (card) => counters[card.metric] >= card.threshold && !earnedIds.has(card.id),
  );
}
