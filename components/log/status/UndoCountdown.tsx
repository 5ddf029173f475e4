import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { UNDO_TIMEOUT_MS } from '@/stores/tapStore';

/** A line along the bottom of its parent that shrinks to nothing at `expiresAtMs`. */
export function UndoCountdown({ expiresAtMs }: { expiresAtMs: number }): ReactElement {
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    const remainingMs = Math.max(0, expiresAtMs - Date.now());
    remainingRatio.set(
      withSequence(
        withTiming(remainingMs / UNDO_TIMEOUT_MS, { duration: 0 }),
        withTiming(0, { duration: remainingMs, easing: Easing.linear }),
      ),
    );
  }, [expiresAtMs, remainingRatio]);

  const lineStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));
  return (
    <View className="pointer-events-none absolute inset-0 justify-end overflow-hidden rounded-[14px]">
      <Animated.View style={[{ transformOrigin: 'left' }, lineStyle]}>
        <View className="h-0.5 bg-accent" />
      </Animated.View>
    </View>
  );
}
