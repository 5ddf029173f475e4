import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const RAY_COUNT = 20;
const RAY_LENGTH = 150;

function getRayTip(turns: number): string {
  const radians = turns * 2 * Math.PI;
  return `${(Math.cos(radians) * RAY_LENGTH).toFixed(1)} ${(Math.sin(radians) * RAY_LENGTH).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M0 0L${getRayTip((index - 0.22) / RAY_COUNT)}L${getRayTip((index + 0.22) / RAY_COUNT)}z`,
).join('');

const CROSSHATCH_PATH = Array.from({ length: 50 }, (_, index) => {
  const x = index * 8 - 300;
  return `M${x} -100l200 200M${x} 100l200 -200`;
}).join('');

interface SunburstProps {
  glowColor: string;
  backgroundColor: string;
  hasCrosshatch?: boolean;
}

/** A radial glow with rays that covers its parent. */
export function Sunburst({
  glowColor,
  backgroundColor,
  hasCrosshatch,
}: SunburstProps): ReactElement {
  const glowId = useId();
  const raysId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-100 -100 200 200"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={glowId} cx={0} cy={0} r={125} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={glowColor} />
          <Stop offset={1} stopColor={backgroundColor} />
        </RadialGradient>
        <RadialGradient id={raysId} cx={0} cy={0} r={140} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="white" stopOpacity={0.13} />
          <Stop offset={1} stopColor="white" stopOpacity={0.01} />
        </RadialGradient>
      </Defs>
      <Rect x={-100} y={-100} width={200} height={200} fill={`url(#${glowId})`} />
      <Path d={RAYS_PATH} fill={`url(#${raysId})`} />
      {hasCrosshatch && (
        <Path d={CROSSHATCH_PATH} stroke="black" strokeOpacity={0.22} strokeWidth={0.7} />
      )}
    </Svg>
  );
}
