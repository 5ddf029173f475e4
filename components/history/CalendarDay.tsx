import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getHitRate, sumCounts } from '@/lib/stats/outcomeCounts';
import { formatCount, formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { MergedSession } from '@/types/session';

/** Seven columns leave no room for larger text; the list under the calendar scales fully. */
export const CALENDAR_MAX_FONT_SCALE = 1.15;

interface CalendarDayProps {
  day: Date;
  sessions: MergedSession[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A practice day is a button that shows the day's hit rate; any other day is only its number. */
export function CalendarDay({
  day,
  sessions,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const cellClasses = mergeClasses(
    'm-px min-h-[46px] grow items-center rounded-xl border-[1.5px] pt-0.5',
    isToday ? 'border-accent' : 'border-transparent',
  );

  if (sessions.length === 0) {
    return (
      <View aria-hidden className="flex-1">
        <View className={cellClasses}>
          <Text
            className="text-[14px] leading-[21px] text-muted-foreground"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          >
            {day.getDate()}
          </Text>
        </View>
      </View>
    );
  }

  const hitRateText = formatHitRate(getHitRate(sumCounts(sessions.map(({ counts }) => counts))));
  const sessionCountText = formatCount(sessions.length, 'session');
  return (
    <Pressable
      role="button"
      aria-label={`${format(day, 'd MMMM, EEEE')}, ${sessionCountText}, ${hitRateText} hit rate`}
      aria-selected={isSelected}
      className="flex-1 active:opacity-70"
      onPress={onPress}
    >
      <View className={mergeClasses(cellClasses, isSelected ? 'bg-primary' : 'bg-selected')}>
        <Text
          variant="label"
          className={mergeClasses(
            'text-[14px] leading-[21px]',
            isSelected && 'text-primary-foreground',
          )}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
        <Text
          variant="figure"
          className={mergeClasses(
            'text-sm',
            isSelected ? 'text-primary-foreground' : 'text-accent',
          )}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {hitRateText}
        </Text>
      </View>
    </Pressable>
  );
}
