import { useEffectiveCardWidth } from './useEffectiveCardWidth';

const MIN_REGULAR_CARD_WIDTH = 280;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  return useEffectiveCardWidth() < MIN_REGULAR_CARD_WIDTH;
}
