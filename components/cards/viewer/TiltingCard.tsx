import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CardFace } from '@/components/cards/face/CardFace';
import { type CardContent, describeCard } from '@/lib/cards/cardContent';
import { MAX_TILT_DEGREES } from '@/lib/cards/tilt';
import { useCardTilt } from '@/lib/hooks/cards/useCardTilt';

interface TiltingCardProps {
  content: CardContent;
  /** Null until the available space has been measured. */
  width: number | null;
}

export function TiltingCard({ content, width }: TiltingCardProps): ReactElement {
  const { tilt, dragGesture } = useCardTilt();

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1000 },
      { rotateX: `${-tilt.y.get() * MAX_TILT_DEGREES}deg` },
      { rotateY: `${tilt.x.get() * MAX_TILT_DEGREES}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      {/* Without its own native parent, iOS draws the card's far half behind sibling views. */}
      <View collapsable={false}>
        <Animated.View
          accessible
          role="img"
          aria-label={describeCard(content)}
          style={rotationStyle}
        >
          {width !== null && <CardFace content={content} width={width} tilt={tilt} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
