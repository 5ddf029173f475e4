import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subMonths } from 'date-fns/subMonths';

import type { Outcome } from '@/types/outcome';
import { DEFAULT_LABELS, type OutcomeLabels } from '@/types/profile';

const numberFormat = new Intl.NumberFormat('en-US');

/** "4,312" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 rep", "4,312 reps" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "16 hits" with the default label. A custom label has no known plural, so it gives "16 Stuck". */
export function formatOutcomeCount(count: number, outcome: Outcome, labels: OutcomeLabels): string {
  const label = labels[outcome];
  return label === DEFAULT_LABELS[outcome]
    ? formatCount(count, label.toLowerCase())
    : formatCount(count, label, label);
}

/** "75%", or "—" with no reps. */
export function formatHitRate(hitRate: number | null): string {
  return hitRate === null ? '—' : `${hitRate}%`;
}

/** "24%". A small chance gives "<1%", because "0%" would say that it cannot happen. */
export function formatProbability(probability: number): string {
  const percentage = Math.round(probability * 100);
  return percentage === 0 && probability > 0 ? '<1%' : `${percentage}%`;
}

/** "Today", "Jan 7" or "Thu, Jan 7". The year is added once the month alone is ambiguous. */
export function formatDay(timestamp: string, now: Date, { withWeekday = false } = {}): string {
  const date = new Date(timestamp);
  if (isSameDay(date, now)) return 'Today';
  const pattern = date < subMonths(now, 11) ? 'MMM d, yyyy' : 'MMM d';
  return format(date, withWeekday ? `EEE, ${pattern}` : pattern);
}

/** "6:42 PM" */
export function formatTimeOfDay(timestamp: string): string {
  return format(new Date(timestamp), 'h:mm a');
}

/** "48 min", "2 h", "1 h 40 min". Anything shorter than a minute counts as one. */
export function formatElapsedTime(start: string | Date, end: string | Date): string {
  const totalMinutes = Math.max(1, differenceInMinutes(end, start));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
