import { useWindowDimensions } from 'react-native';

/** The screen's padding and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 66;
const MIN_REGULAR_WIDTH = 280;

interface CardLayout {
  /** The content width divided by the font scale, for comparison with text of the default size. */
  effectiveWidth: number;
  /** True on a small phone, and on any phone with large text. */
  isNarrow: boolean;
}

/** The space inside a card that spans the screen. */
export function useCardLayout(): CardLayout {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = (width - HORIZONTAL_INSET) / fontScale;
  return { effectiveWidth, isNarrow: effectiveWidth < MIN_REGULAR_WIDTH };
}
