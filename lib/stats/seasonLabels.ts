import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { TimeRange } from './timeRanges';

const JANUARY = 0;

/** "2026–27", or "2027" for a season that starts in January. */
export function formatSeasonName(startYear: number, startMonth: number): string {
  if (startMonth === JANUARY) return String(startYear);
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}

/** "May 2026 – Apr 2027" */
export function formatSeasonMonths({ start, end }: TimeRange): string {
  return `${format(start, 'MMM yyyy')} – ${format(subDays(end, 1), 'MMM yyyy')}`;
}
