import { create } from 'zustand';

import { type CollectedCard, listCollectedCards } from '@/lib/cards/collection';
import type { EarnedCard } from '@/types/card';

/** The newly earned cards that the Log screen has yet to show, in the order it shows them. */
export const useCardRevealStore = create<{ queue: CollectedCard[] }>(() => ({ queue: [] }));

export function enqueueCardReveals(newCards: EarnedCard[]): void {
  if (newCards.length === 0) return;
  useCardRevealStore.setState(({ queue }) => ({
    queue: [...queue, ...listCollectedCards(newCards)],
  }));
}

export function dismissCardReveal(cardId: string): void {
  useCardRevealStore.setState(({ queue }) => ({
    queue: queue.filter(({ card }) => card.id !== cardId),
  }));
}

export function clearCardReveals(): void {
  useCardRevealStore.setState({ queue: [] });
}
