import { formatLocalTimestamp } from './localTimestamp';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-03-14T07:59:59.999Z', '2027-03-14T01:59:59.999-06:00'],
  ['2027-03-14T08:00:00.000Z', '2027-03-14T03:00:00.000-05:00'],
])('%s has the offset that America/Chicago had at that instant', (timestamp, expected) => {
  expect(formatLocalTimestamp(timestamp)).toBe(expected);
});

test.each([
  [0, '2027-01-09T20:00:00.000+00:00'],
  [-330, '2027-01-10T01:30:00.000+05:30'],
  [210, '2027-01-09T16:30:00.000-03:30'],
])('a getTimezoneOffset of %i minutes gives %s', (timezoneOffset, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(timezoneOffset);
  expect(formatLocalTimestamp('2027-01-09T20:00:00.000Z')).toBe(expected);
});
