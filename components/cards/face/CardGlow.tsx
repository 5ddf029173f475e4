import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FINISHES } from '@/components/cards/face/finishes';
import type { Rarity } from '@/types/card';

/** The light behind a card. It fills its parent and fades out at the edges. */
export function CardGlow({ finish }: { finish: Rarity }): ReactElement {
  const gradientId = useId();
  const color = FINISHES[finish].accentColor;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0.3} stopColor={color} stopOpacity={0.4} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.12} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
