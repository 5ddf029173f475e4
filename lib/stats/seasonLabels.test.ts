import { formatSeasonMonths, formatSeasonName } from './seasonLabels';
import { getSeasonRange } from './timeRanges';

it('names a season after both of its years', () => {
  expect(formatSeasonName(2026, 4)).toBe('2026–27');
});

it('names a season that starts in January after one year', () => {
  expect(formatSeasonName(2027, 0)).toBe('2027');
});

it('ends the months of a season with the month before its start month', () => {
  expect(formatSeasonMonths(getSeasonRange(2026, 4))).toBe('May 2026 – Apr 2027');
});
