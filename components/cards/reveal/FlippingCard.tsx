import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { CardFace } from '@/components/cards/face/CardFace';
import { FINISHES } from '@/components/cards/face/finishes';
import { Sparkles } from '@/components/cards/face/Sparkles';
import { CardBack } from '@/components/cards/reveal/CardBack';
import type { CardContent } from '@/lib/cards/cardContent';

const FLIP_DELAY_MS = 300;
const FLIP_DURATION_MS = 600;
const SHINE_DURATION_MS = 1400;

/** The time from mounting until the face turns into view. */
export const FACE_UP_DELAY_MS = FLIP_DELAY_MS + FLIP_DURATION_MS / 2;

/** Turns face up, then shines. Under reduced motion Reanimated skips to the final frame. */
export function FlippingCard({
  content,
  width,
}: {
  content: CardContent;
  width: number;
}): ReactElement {
  const flipProgress = useSharedValue(0);
  const foilTilt = useSharedValue(-1);

  useEffect(() => {
    flipProgress.set(withDelay(FLIP_DELAY_MS, withTiming(1, { duration: FLIP_DURATION_MS })));
    foilTilt.set(withDelay(FACE_UP_DELAY_MS, withTiming(0, { duration: SHINE_DURATION_MS })));
  }, [flipProgress, foilTilt]);

  const flipStyle = useAnimatedStyle(() => {
    const progress = flipProgress.get();
    const degrees = 180 * (progress < 0.5 ? progress : progress - 1);
    return {
      transform: [
        { perspective: 500 },
        { rotateZ: `${-4 * progress}deg` },
        { rotateY: `${degrees}deg` },
        { scale: interpolate(progress, [0, 0.6, 1], [0.9, 1.12, 1]) },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 1 : 0 }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(foilTilt.get(), [-1, -0.95, -0.4, 0], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(foilTilt.get(), [-1, 0], [0.6, 1.3]) }],
  }));

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, { margin: -width * 0.7 }, burstStyle]}>
        <Sparkles color={FINISHES[content.finish].foregroundColor} />
      </Animated.View>
      {/* Without its own native parent, iOS draws the card's far half behind sibling views. */}
      <View collapsable={false}>
        <Animated.View style={flipStyle}>
          <CardFace content={content} width={width} isCompact tilt={{ x: foilTilt, y: foilTilt }} />
          <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
            <CardBack width={width} />
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}
