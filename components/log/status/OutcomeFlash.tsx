import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useLogStores } from '@/lib/hooks/log/useLogStores';
import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';

const PEAK_OPACITY = 0.4;
const FADE_IN_MS = 40;
const FADE_OUT_MS = 450;

/** Tints the screen's background after each tap. Reanimated skips it under reduced motion. */
export function OutcomeFlash(): ReactElement {
  const { tapStore } = useLogStores();
  const colors = useThemeColors();
  const color = useSharedValue(colors.background);
  const opacity = useSharedValue(0);

  useEffect(
    () =>
      tapStore.subscribe(({ latestTap }, previous) => {
        if (!latestTap || latestTap.tap === previous.latestTap?.tap) return;
        color.set(colors[outcomeTokens[latestTap.tap.outcome].fill]);
        opacity.set(
          withSequence(
            withTiming(PEAK_OPACITY, { duration: FADE_IN_MS }),
            withTiming(0, { duration: FADE_OUT_MS }),
          ),
        );
      }),
    [tapStore, colors, color, opacity],
  );

  const flashStyle = useAnimatedStyle(() => ({
    backgroundColor: color.get(),
    opacity: opacity.get(),
  }));
  return <Animated.View testID="outcome-flash" style={[StyleSheet.absoluteFill, flashStyle]} />;
}
