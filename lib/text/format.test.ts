import { DEFAULT_LABELS } from '@/types/profile';

import { formatDay, formatElapsedTime, formatOutcomeCount, formatProbability } from './format';

test('a default label is pluralized', () => {
  expect(formatOutcomeCount(1200, 'major_fall', DEFAULT_LABELS)).toBe('1,200 major falls');
});

test('a custom label is kept as typed', () => {
  expect(formatOutcomeCount(3, 'hit', { ...DEFAULT_LABELS, hit: 'Stuck' })).toBe('3 Stuck');
});

test.each([
  ['2027-01-09T00:05', 'Today'],
  ['2026-12-18T18:00', 'Dec 18'],
  ['2026-01-20T18:00', 'Jan 20, 2026'],
])('the day %s reads "%s" on 2027-01-09', (localTime, expected) => {
  expect(formatDay(new Date(localTime).toISOString(), new Date('2027-01-09T20:00'))).toBe(expected);
});

test.each([
  [0, '1 min'],
  [48, '48 min'],
  [120, '2 h'],
  [100, '1 h 40 min'],
])('%i minutes read "%s"', (minutes, expected) => {
  expect(formatElapsedTime(new Date(0), new Date(minutes * 60_000))).toBe(expected);
});

test.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.236, '24%'],
])('formats a probability of %d as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});
