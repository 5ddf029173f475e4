import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

interface LogLayout {
  isCompact: boolean;
  outcomeButtonHeight: number;
  roundButtonHeight: number;
}

/** Button heights depend on the window alone, so no content can move a button. */
export function useLogLayout(): LogLayout {
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  return {
    isCompact,
    outcomeButtonHeight: Math.round(height * (isCompact ? 0.16 : 0.19)),
    roundButtonHeight: Math.round(height * (isCompact ? 0.13 : 0.15)),
  };
}
