import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BASIC_POSES } from '@/components/cards/art/basicPoses';
import { ELITE_POSES } from '@/components/cards/art/elitePoses';
import { FALL_POSES } from '@/components/cards/art/fallPoses';
import type { Figure, Point, Pose } from '@/components/cards/art/figures';
import type { PoseName } from '@/lib/cards/poseNames';

const POSES: Record<PoseName, Pose> = { ...BASIC_POSES, ...ELITE_POSES, ...FALL_POSES };

const BOW_PATH = 'M0 -10l-8 -6v9zM0 -10l8 -6v9z';
const SKIRT_PATH = 'M-6 -2H6L11 9Q0 12 -11 9z';

/** Moves a shape to `origin` and turns its upward axis to point from `from` to `to`. */
function alignShape(origin: Point, from: Point, to: Point): string {
  const degrees = (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;
  return `translate(${origin.join(' ')}) rotate(${Math.round(degrees)})`;
}

function Athlete({ figure, isFlyer }: { figure: Figure; isFlyer: boolean }): ReactElement {
  const { head, shoulders, hips, limbs, skirtHem, transform } = figure;
  const skirtTransform = skirtHem
    ? alignShape(hips, skirtHem, hips)
    : alignShape(hips, hips, shoulders);
  return (
    <G transform={transform}>
      <Circle cx={head[0]} cy={head[1]} r={7.5} stroke="none" />
      <Path d={`M${shoulders.join(' ')}L${hips.join(' ')}`} strokeWidth={13} />
      <Path d={limbs} strokeWidth={7} fill="none" />
      {isFlyer && (
        <G strokeWidth={1.5}>
          <Path d={BOW_PATH} transform={alignShape(head, shoulders, head)} />
          <Path d={SKIRT_PATH} transform={skirtTransform} />
        </G>
      )}
    </G>
  );
}

/** Draws a stunt that fills its parent and stands on the parent's bottom edge. */
export const PoseArt = memo(function PoseArt({
  pose,
  color,
}: {
  pose: PoseName;
  color: string;
}): ReactElement {
  const { flyers, bases, lines } = POSES[pose];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 200 200"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <G fill={color} stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <G opacity={0.6}>
          {bases.map((figure, index) => (
            <Athlete key={index} figure={figure} isFlyer={false} />
          ))}
          {lines !== undefined && <Path d={lines} strokeWidth={2} fill="none" />}
        </G>
        {flyers.map((figure, index) => (
          <Athlete key={index} figure={figure} isFlyer />
        ))}
      </G>
    </Svg>
  );
});
