import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import {
  type ChartLabel,
  type ChartPoint,
  findNearestIndex,
  GRID_PERCENTAGES,
} from './chartGeometry';
import { LinePlot } from './LinePlot';

/** A drag selects points once it has moved this far sideways; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 6;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AnchoredRowProps extends ViewProps {
  fraction: number;
}

/** Puts its child over `fraction` of the row's width, and keeps it inside the row at both ends. */
function AnchoredRow({ fraction, className, children }: AnchoredRowProps): ReactElement {
  return (
    <View className={mergeClasses('flex-row', className)}>
      <View style={{ flexGrow: fraction }} />
      {children}
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

function AxisText({ children }: { children: string | number }): ReactElement {
  return (
    <Text variant="caption" className="text-[11px] leading-4" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

interface LineChartProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** From left to right, spanning the fractions 0 to 1. The last is selected at first. */
  points: readonly ChartPoint[];
  axisLabels: readonly ChartLabel[];
  height: number;
}

/** A line of percentages. A tap or a sideways drag selects the nearest point and shows its text. */
export function LineChart({
  summary,
  points,
  axisLabels,
  height,
}: LineChartProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = clamp(requestedIndex, 0, points.length - 1);
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;

  const selectNearestPoint = ({ x }: { x: number }): void =>
    setRequestedIndex(findNearestIndex(points, x, width));
  const selectAdjacentPoint = ({ nativeEvent }: AccessibilityActionEvent): void =>
    setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint)
    .withTestId('chart-drag');
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(selectNearestPoint)
    .withTestId('chart-tap');

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectedPoint.text}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
    >
      <AnchoredRow fraction={selectedPoint.fraction} className="ml-7">
        <View className="shrink rounded-lg bg-selected px-2 py-1">
          <Text className="font-semibold text-xs text-accent" maxFontSizeMultiplier={1.2}>
            {selectedPoint.text}
          </Text>
        </View>
      </AnchoredRow>
      <View className="flex-row" style={{ height }}>
        <View className="w-7 justify-between">
          {GRID_PERCENTAGES.map((percentage) => (
            <AxisText key={percentage}>{percentage}</AxisText>
          ))}
        </View>
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          <View
            testID="chart-plot"
            collapsable={false}
            className="flex-1"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <LinePlot
                points={points}
                selectedPoint={selectedPoint}
                width={width}
                height={height}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      <View className="ml-7 h-4">
        {axisLabels.map(({ fraction, text }) => (
          <AnchoredRow key={fraction} fraction={fraction} className="absolute inset-x-0">
            <AxisText>{text}</AxisText>
          </AnchoredRow>
        ))}
      </View>
    </View>
  );
}
