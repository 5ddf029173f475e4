import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '@/lib/theme/dimensions';

interface LogLayout {
  isCompact: boolean;
  /** The window's width divided by the font scale: the room for text, in unscaled points. */
  textWidth: number;
  tileHeight: number;
  outcomeButtonHeight: number;
  roundButtonHeight: number;
}

/** Button heights depend on the window alone, so no content can move a button. */
export function useLogLayout(): LogLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  return {
    isCompact,
    textWidth: width / fontScale,
    tileHeight: isCompact ? 44 : 48,
    outcomeButtonHeight: Math.round(height * (isCompact ? 0.16 : 0.18)),
    roundButtonHeight: Math.round(height * (isCompact ? 0.13 : 0.15)),
  };
}
