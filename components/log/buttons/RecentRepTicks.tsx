import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useLogLayout } from '@/components/log/useLogLayout';
import { getTickBounds } from '@/components/tape/tickGeometry';
import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { Rep } from '@/types/rep';

const STRIP_HEIGHT = 42;
const STRIP_WIDTH_RATIO = 0.26;
const TICK_WIDTH = 6;
const TICK_PITCH = 9;

/** The last few of `reps` as tape ticks. The counter beside it carries the same figures as text. */
export function RecentRepTicks({ reps }: { reps: Rep[] }): ReactElement | null {
  const colors = useThemeColors();
  const { textWidth } = useLogLayout();
  const maxTickCount = Math.floor((textWidth * STRIP_WIDTH_RATIO) / TICK_PITCH);
  if (reps.length === 0) return null;

  const width = (maxTickCount - 1) * TICK_PITCH + TICK_WIDTH;
  return (
    <View aria-hidden>
      <Svg width={width} height={STRIP_HEIGHT}>
        <Rect y={(STRIP_HEIGHT - 1) / 2} width={width} height={1} fill={colors.border} />
        {reps.slice(-maxTickCount).map(({ id, outcome }, index) => (
          <Rect
            key={id}
            x={index * TICK_PITCH}
            width={TICK_WIDTH}
            rx={TICK_WIDTH / 2}
            fill={colors[outcomeTokens[outcome].text]}
            {...getTickBounds(outcome, STRIP_HEIGHT)}
          />
        ))}
      </Svg>
    </View>
  );
}
