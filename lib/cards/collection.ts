import { CARD_CATALOG, type CardDefinition } from '@/lib/cards/catalog';
import { compareByRarity } from '@/lib/cards/rarities';
import { compareStrings } from '@/lib/text/compareStrings';
import type { CardProgress, EarnedCard } from '@/types/card';

export interface CollectedCard {
  card: CardDefinition;
  earnedCard: EarnedCard;
}

export interface LockedCard {
  card: CardDefinition;
  /** The counter of the card's metric, at most its threshold. */
  count: number;
}

export interface CardCollection {
  earned: CollectedCard[];
  locked: LockedCard[];
}

export function isCardHidden(card: CardDefinition, hideDubiousCards: boolean): boolean {
  return hideDubiousCards && card.rarity === 'dubious';
}

/** Pairs earned cards with their definitions, rarest and then newest first. Skips unknown ids. */
export function listCollectedCards(earnedCards: EarnedCard[]): CollectedCard[] {
  return CARD_CATALOG.flatMap((card) => {
    const earnedCard = earnedCards.find(({ cardId }) => cardId === card.id);
    return earnedCard ? [{ card, earnedCard }] : [];
  }).sort(
    (a, b) =>
      compareByRarity(a.card, b.card) ||
      compareStrings(b.earnedCard.earnedAt, a.earnedCard.earnedAt),
  );
}

/** The closest goal comes first. A fall is never a goal, so dubious cards come last. */
function getGoalPriority({ card, count }: LockedCard): number {
  return card.rarity === 'dubious' ? -1 : count / card.threshold;
}

export function buildCollection(
  { earnedCards, counters }: CardProgress,
  hideDubiousCards = false,
): CardCollection {
  const earned = listCollectedCards(earnedCards);
  const locked = CARD_CATALOG.filter((card) => !earned.some((entry) => entry.card === card))
    .map((card) => ({ card, count: Math.min(counters[card.metric], card.threshold) }))
    .sort((a, b) => getGoalPriority(b) - getGoalPriority(a) || a.card.threshold - b.card.threshold);

  return {
    earned: earned.filter(({ card }) => !isCardHidden(card, hideDubiousCards)),
    locked: locked.filter(({ card }) => !isCardHidden(card, hideDubiousCards)),
  };
}
