import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SPARKLE_PATH = 'M0 -1Q0.14 -0.14 1 0Q0.14 0.14 0 1Q-0.14 0.14 -1 0Q-0.14 -0.14 0 -1z';

/** In a 100 × 100 view box, clear of the centre. Any prefix of the list is evenly spread. */
const SPARKLES: [x: number, y: number, radius: number][] = [
  [16, 42, 3.6],
  [85, 33, 2.6],
  [81, 68, 3.4],
  [11, 77, 2.2],
  [26, 56, 1.6],
  [92, 52, 1.6],
  [74, 22, 1.4],
  [90, 87, 2.4],
  [7, 30, 1.4],
  [21, 89, 3],
  [73, 49, 1.8],
  [27, 30, 2],
  [6, 58, 1.2],
  [94, 21, 1.2],
  [76, 92, 1.2],
  [20, 68, 1],
];

export function Sparkles({
  count = SPARKLES.length,
  color,
}: {
  count?: number;
  color: string;
}): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      {SPARKLES.slice(0, count).map(([x, y, radius], index) => (
        <Path
          key={index}
          d={SPARKLE_PATH}
          transform={`translate(${x} ${y}) scale(${radius})`}
          fill={color}
          fillOpacity={radius > 2 ? 0.95 : 0.6}
        />
      ))}
    </Svg>
  );
}
