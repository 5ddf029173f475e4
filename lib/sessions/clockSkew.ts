import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getLaterTimestamp } from './timestamps';

const MAX_CLOCK_SKEW_MS = minutesToMilliseconds(30);

/** True when `timestamp` is too far ahead of `now` to come from a roughly correct clock. */
export function exceedsClockSkew(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) - now.getTime() > MAX_CLOCK_SKEW_MS;
}

/**
 * The timestamp of a rep tapped at `now`. It is moved forward to `earliestAt`, so that the rep
 * follows the reps that this phone already knows even when another phone's clock runs ahead.
 */
export function getRepTimestamp(now: Date, earliestAt: string): string {
  const tappedAt = now.toISOString();
  return exceedsClockSkew(earliestAt, now) ? tappedAt : getLaterTimestamp(tappedAt, earliestAt);
}
