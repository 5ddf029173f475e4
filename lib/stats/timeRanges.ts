import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Profile } from '@/types/profile';
import type { Aggregate } from '@/types/session';

export type RangeName = 'today' | 'week' | 'allTime';

/** A half-open interval of timestamps. Its bounds come from the phone's current time zone. */
export interface TimeRange {
  start: string;
  end: string;
}

type WeekStart = Profile['weekStart'];

function createRange(start: Date, end: Date): TimeRange {
  return { start: start.toISOString(), end: end.toISOString() };
}

/** Null for `allTime`, which has no bounds. */
export function getNamedRange(name: RangeName, now: Date, weekStart: WeekStart): TimeRange | null {
  if (name === 'allTime') return null;
  if (name === 'today') return createRange(startOfDay(now), startOfDay(addDays(now, 1)));
  const options = { weekStartsOn: weekStart };
  return createRange(startOfWeek(now, options), startOfWeek(addWeeks(now, 1), options));
}

/** The year in which the season that contains `date` starts. `startMonth` 0 is January. */
export function getSeasonStartYear(date: Date, startMonth: number): number {
  return date.getMonth() >= startMonth ? date.getFullYear() : date.getFullYear() - 1;
}

export function getSeasonRange(startYear: number, startMonth: number): TimeRange {
  return createRange(new Date(startYear, startMonth), new Date(startYear + 1, startMonth));
}

/** Partitions `range` at each week start, so the first and last weeks may be shorter. */
export function splitIntoWeeks(range: TimeRange, weekStart: WeekStart): TimeRange[] {
  const boundaries = eachWeekOfInterval(range, { weekStartsOn: weekStart })
    .map((date) => date.toISOString())
    .filter((timestamp) => timestamp > range.start && timestamp < range.end);
  return [range.start, ...boundaries].map((start, index) => ({
    start,
    end: boundaries[index] ?? range.end,
  }));
}

export function containsTimestamp(range: TimeRange, timestamp: string): boolean {
  return timestamp >= range.start && timestamp < range.end;
}

export function containsSession(range: TimeRange, session: Aggregate): boolean {
  return session.firstRepAt >= range.start && session.lastRepAt < range.end;
}

export function overlapsSession(range: TimeRange, session: Aggregate): boolean {
  return session.lastRepAt >= range.start && session.firstRepAt < range.end;
}
