import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';

import type { Profile } from '@/types/profile';
import type { MergedSession } from '@/types/session';

/** The whole weeks that cover `month`, so the first and last may hold days of other months. */
export function listCalendarWeeks(month: Date, weekStartsOn: Profile['weekStart']): Date[][] {
  const start = startOfWeek(startOfMonth(month), { weekStartsOn });
  const end = endOfWeek(endOfMonth(month), { weekStartsOn });
  return chunk(eachDayOfInterval({ start, end }), daysInWeek);
}

function selectSessionsStartedIn(
  sessions: readonly MergedSession[],
  start: Date,
  end: Date,
): MergedSession[] {
  const [startAt, endAt] = [start.toISOString(), end.toISOString()];
  return sessions.filter(({ startedAt }) => startedAt >= startAt && startedAt <= endAt);
}

export function selectSessionsInMonth(
  sessions: readonly MergedSession[],
  month: Date,
): MergedSession[] {
  return selectSessionsStartedIn(sessions, startOfMonth(month), endOfMonth(month));
}

/** A session that crosses midnight belongs to the local day on which it started. */
export function selectSessionsOnDay(
  sessions: readonly MergedSession[],
  day: Date,
): MergedSession[] {
  return selectSessionsStartedIn(sessions, startOfDay(day), endOfDay(day));
}
