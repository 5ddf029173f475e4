import { getNamedRange, getSeasonRange, getSeasonStartYear, splitIntoWeeks } from './timeRanges';

const MAY = 4;

function toTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}

describe('getNamedRange', () => {
  it('gives Today 23 hours when daylight saving time starts', () => {
    expect(getNamedRange('today', new Date('2027-03-14T12:00'), 0)).toEqual({
      start: '2027-03-14T06:00:00.000Z',
      end: '2027-03-15T05:00:00.000Z',
    });
  });

  it('starts the week at local midnight on weekStart', () => {
    expect(getNamedRange('week', new Date('2027-01-09T12:00'), 3)).toEqual({
      start: toTimestamp('2027-01-06T00:00'),
      end: toTimestamp('2027-01-13T00:00'),
    });
  });
});

describe('getSeasonStartYear', () => {
  it.each([
    ['2027-04-30T23:59', 2026],
    ['2027-05-01T00:00', 2027],
  ])('puts %s in the season that starts in May %i', (localTime, expected) => {
    expect(getSeasonStartYear(new Date(localTime), MAY)).toBe(expected);
  });
});

describe('splitIntoWeeks', () => {
  const season = getSeasonRange(2026, MAY);

  it('shortens the first week to start with the range', () => {
    expect(splitIntoWeeks(season, 0)[0]).toEqual({
      start: toTimestamp('2026-05-01T00:00'),
      end: toTimestamp('2026-05-03T00:00'),
    });
  });

  it('adds no empty week when the range starts on weekStart', () => {
    expect(splitIntoWeeks(season, 5)[0]?.end).toBe(toTimestamp('2026-05-08T00:00'));
  });

  it('covers the range without gaps or overlaps', () => {
    const weeks = splitIntoWeeks(season, 1);

    expect([...weeks.map(({ start }) => start), season.end]).toEqual([
      season.start,
      ...weeks.map(({ end }) => end),
    ]);
  });
});
