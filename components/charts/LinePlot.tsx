import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useThemeColors } from '@/lib/theme/useThemeColors';

import { type ChartPoint, getPlotX, getPlotY, GRID_PERCENTAGES } from './chartGeometry';

/** Above this many points, the dots would merge into a thick line. */
const MAX_DOT_COUNT = 16;

interface LinePlotProps {
  points: readonly ChartPoint[];
  selectedPoint: ChartPoint;
  width: number;
  height: number;
}

export function LinePlot({ points, selectedPoint, width, height }: LinePlotProps): ReactElement {
  const colors = useThemeColors();
  const getCoordinates = ({ fraction, percentage }: ChartPoint): { x: number; y: number } => ({
    x: getPlotX(fraction, width),
    y: getPlotY(percentage, height),
  });
  const coordinates = points.map(getCoordinates);
  const selected = getCoordinates(selectedPoint);
  const baselineY = getPlotY(0, height);
  const linePoints = coordinates.map(({ x, y }) => `${x},${y}`).join(' ');
  const baselinePoints = [1, 0].map((end) => `${getPlotX(end, width)},${baselineY}`).join(' ');

  return (
    <Svg width={width} height={height}>
      {GRID_PERCENTAGES.map((percentage) => {
        const y = getPlotY(percentage, height);
        return <Line key={percentage} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
      })}
      {points.length > 1 && (
        <>
          <Polygon
            points={`${linePoints} ${baselinePoints}`}
            fill={colors.accent}
            fillOpacity={0.12}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      <Line
        x1={selected.x}
        x2={selected.x}
        y1={0}
        y2={baselineY}
        stroke={colors.accent}
        strokeOpacity={0.5}
        strokeDasharray="3 3"
      />
      {points.length <= MAX_DOT_COUNT &&
        coordinates.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3} fill={colors.accent} />)}
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={6.5}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
