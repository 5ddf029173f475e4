import { useWindowDimensions } from 'react-native';

/** The screen's padding and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 66;

/**
 * The content width of a card that spans the screen, divided by the font scale so that it can be
 * compared with text of the default size.
 */
export function useEffectiveCardWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (width - HORIZONTAL_INSET) / fontScale;
}
