import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { listCalendarWeeks, selectSessionsOnDay } from '@/lib/history/calendar';
import { useSettings } from '@/lib/hooks/useSettings';
import type { MergedSession } from '@/types/session';

import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';

interface CalendarGridProps {
  month: Date;
  sessions: MergedSession[];
  now: Date;
  selectedDay: Date | null;
  /** Receives null when the selected day is pressed again. */
  onSelectDay: (day: Date | null) => void;
}

export function CalendarGrid({
  month,
  sessions,
  now,
  selectedDay,
  onSelectDay,
}: CalendarGridProps): ReactElement {
  const weeks = listCalendarWeeks(month, useSettings().weekStart);

  function renderDay(day: Date): ReactElement {
    if (!isSameMonth(day, month)) return <View key={day.getTime()} className="flex-1" />;
    const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
    return (
      <CalendarDay
        key={day.getTime()}
        day={day}
        sessions={selectSessionsOnDay(sessions, day)}
        isToday={isSameDay(day, now)}
        isSelected={isSelected}
        onPress={() => onSelectDay(isSelected ? null : day)}
      />
    );
  }

  return (
    <View>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map((day) => (
          <Text
            key={day.getDay()}
            variant="caption"
            className="flex-1 text-center font-medium text-xs"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
