import { millisecondsInMinute } from 'date-fns/constants';

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/**
 * "2027-01-09T12:00:00.000-06:00", with the offset that the phone's time zone had at that instant.
 * It runs once a row, where date-fns `format` is too slow under an interpreter.
 */
export function formatLocalTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  const offsetMinutes = -date.getTimezoneOffset();
  const localTime = new Date(date.getTime() + offsetMinutes * millisecondsInMinute);
  return localTime.toISOString().replace('Z', formatUtcOffset(offsetMinutes));
}
