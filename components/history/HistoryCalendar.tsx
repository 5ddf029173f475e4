import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { selectSessionsInMonth, selectSessionsOnDay } from '@/lib/history/calendar';
import { useIsNarrowLayout } from '@/lib/hooks/layout/useIsNarrowLayout';
import { useNow } from '@/lib/hooks/useNow';
import { countReps, getHitRate, sumCounts } from '@/lib/stats/outcomeCounts';
import { formatCount, formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { MergedSession } from '@/types/session';

import { CalendarGrid } from './CalendarGrid';
import { SessionCard } from './SessionCard';

function describeTotals(sessions: MergedSession[]): string {
  if (sessions.length === 0) return 'No sessions this month';
  const counts = sumCounts(sessions.map((session) => session.counts));
  return [
    formatCount(sessions.length, 'session'),
    formatCount(countReps(counts), 'rep'),
    formatHitRate(getHitRate(counts)),
  ].join(' · ');
}

/** Opens on the month of the latest session. Selecting a day narrows the list to that day. */
export function HistoryCalendar({ sessions }: { sessions: MergedSession[] }): ReactElement {
  const now = useNow();
  const isNarrow = useIsNarrowLayout();
  const firstStartedAt = sessions[0]?.startedAt ?? now;
  const latestStartedAt = sessions.at(-1)?.startedAt ?? now;
  const [month, setMonth] = useState(() => startOfMonth(latestStartedAt));
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);

  const monthSessions = selectSessionsInMonth(sessions, month);
  const daySessions = selectedDay ? selectSessionsOnDay(monthSessions, selectedDay) : [];
  const listedSessions = daySessions.length > 0 ? daySessions : monthSessions;

  function moveMonth(step: 1 | -1): void {
    const nextMonth = addMonths(month, step);
    AccessibilityInfo.announceForAccessibility(format(nextMonth, 'MMMM yyyy'));
    setMonth(nextMonth);
    setSelectedDay(null);
  }

  return (
    <ScrollBody contentContainerClassName="pt-1">
      {/* On a narrow screen, seven 44-point days need the full width. */}
      <Card className={mergeClasses('p-1.5', isNarrow && '-mx-4 rounded-none border-x-0')}>
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            disabled={month <= startOfMonth(firstStartedAt)}
            onPress={() => moveMonth(-1)}
          />
          <Text
            role="heading"
            variant="heading"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.4}
          >
            {format(month, 'MMMM yyyy')}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next month"
            disabled={month >= startOfMonth(max([now, latestStartedAt]))}
            onPress={() => moveMonth(1)}
          />
        </View>
        <Text variant="caption" className="-mt-2 self-center pb-3 text-center">
          {describeTotals(monthSessions)}
        </Text>
        <CalendarGrid
          month={month}
          sessions={monthSessions}
          now={now}
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
        />
      </Card>
      {[...listedSessions].reverse().map((session) => (
        <SessionCard key={session.id} session={session} now={now} />
      ))}
    </ScrollBody>
  );
}
