import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { Rep } from '@/types/rep';

import { getTickBounds } from './tickGeometry';

export const TICK_PITCH = 12;
export const TAPE_HEIGHT = 64;

const TICK_WIDTH = 6;
const VERTICAL_PADDING = 5;
const TOUCH_AREA_STYLE = { width: TICK_PITCH };

interface TapeSegmentProps {
  reps: Rep[];
  /** An index into `reps`, or null when the selected rep is in another segment. */
  selectedIndex: number | null;
  onSelect: (rep: Rep) => void;
}

/** A run of ticks in one SVG. A single SVG for the whole tape would be too wide to draw. */
export const TapeSegment = memo(function TapeSegment({
  reps,
  selectedIndex,
  onSelect,
}: TapeSegmentProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View>
      <Svg width={reps.length * TICK_PITCH} height={TAPE_HEIGHT}>
        {selectedIndex !== null && (
          <Rect
            x={selectedIndex * TICK_PITCH + 0.5}
            y={0.5}
            width={TICK_PITCH - 1}
            height={TAPE_HEIGHT - 1}
            rx={(TICK_PITCH - 1) / 2}
            fill={colors.selected}
            stroke={colors.accent}
          />
        )}
        <G transform={`translate(${(TICK_PITCH - TICK_WIDTH) / 2} ${VERTICAL_PADDING})`}>
          {reps.map(({ id, outcome }, index) => (
            <Rect
              key={id}
              {...getTickBounds(outcome, TAPE_HEIGHT - 2 * VERTICAL_PADDING)}
              x={index * TICK_PITCH}
              width={TICK_WIDTH}
              rx={TICK_WIDTH / 2}
              fill={colors[outcomeTokens[outcome].text]}
            />
          ))}
        </G>
      </Svg>
      <View className="absolute inset-0 flex-row">
        {reps.map((rep) => (
          <Pressable
            key={rep.id}
            testID="tape-tick"
            accessible={false}
            tabIndex={-1}
            style={TOUCH_AREA_STYLE}
            onPress={() => onSelect(rep)}
          />
        ))}
      </View>
    </View>
  );
});
