import { buildMergedSession, buildRep } from '@/test/support/builders';

import { listCalendarWeeks, selectSessionsInMonth, selectSessionsOnDay } from './calendar';

test.each([
  [0, [28, 1, 2, 3, 4, 5, 6]],
  [1, [1, 2, 3, 4, 5, 6, 7]],
] as const)('the first week of March 2027 follows weekStart %i', (weekStart, expected) => {
  const [firstWeek] = listCalendarWeeks(new Date(2027, 2, 1), weekStart);
  expect(firstWeek?.map((day) => day.getDate())).toEqual(expected);
});

test('the week in which daylight saving time ends has each day once', () => {
  const weeks = listCalendarWeeks(new Date(2027, 10, 1), 0);
  expect(weeks[1]?.map((day) => day.getDate())).toEqual([7, 8, 9, 10, 11, 12, 13]);
});

describe('a session that crosses midnight at the end of a month', () => {
  const reps = ['2027-01-31T23:50', '2027-02-01T00:10'].map((localTime) =>
    buildRep({ at: new Date(localTime).toISOString() }),
  );
  const sessions = [buildMergedSession(reps)];

  test('belongs only to the day on which it started', () => {
    expect(selectSessionsOnDay(sessions, new Date(2027, 0, 31))).toEqual(sessions);
    expect(selectSessionsOnDay(sessions, new Date(2027, 1, 1))).toEqual([]);
  });

  test('belongs only to the month in which it started', () => {
    expect(selectSessionsInMonth(sessions, new Date(2027, 0, 1))).toEqual(sessions);
    expect(selectSessionsInMonth(sessions, new Date(2027, 1, 1))).toEqual([]);
  });
});
