import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { FoilBand } from '@/components/cards/face/finishes';
import type { AnimatedTilt } from '@/lib/hooks/cards/useCardTilt';

/** How far the gradient extends past each side, in card widths. */
const OVERHANG_RATIO = 0.7;
/** How far it slides at full tilt, in card widths. A band must not leave the card. */
const TRAVEL_RATIO = 0.32;

interface FoilLayerProps {
  band: FoilBand;
  cardWidth: number;
  tilt?: AnimatedTilt;
}

export function FoilLayer({ band, cardWidth, tilt }: FoilLayerProps): ReactElement {
  const overhang = cardWidth * OVERHANG_RATIO;
  const travel = cardWidth * TRAVEL_RATIO * band.direction;

  // The band is diagonal, so sliding it sideways also shows vertical tilt.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: tilt ? (tilt.x.get() * 0.65 + tilt.y.get() * 0.35) * travel : 0 }],
  }));

  return (
    <Animated.View style={[styles.layer, { left: -overhang, right: -overhang }, slideStyle]}>
      <LinearGradient
        colors={band.colors}
        locations={band.locations}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.gradient}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS keeps each gradient as a bitmap. At half size, scaled up, it takes a quarter of the memory.
  gradient: { width: '50%', height: '50%', transform: [{ scale: 2 }] },
});
