/** Width divided by height. */
export const CARD_ASPECT_RATIO = 5 / 7;

/** Lengths on a card are in units of 1% of its width, so that it looks the same at every size. */
export function getCardUnit(cardWidth: number): number {
  return cardWidth / 100;
}

export function getCardRadius(cardWidth: number): number {
  return 6 * getCardUnit(cardWidth);
}
