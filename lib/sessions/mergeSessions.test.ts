import { buildRep, buildStoredSession } from '@/test/support/builders';

import { isSessionOpen, mergeSessions } from './mergeSessions';

function toTimestamp(time: string) {
  return `2027-01-09T${time}:00.000Z`;
}

function buildPart(repTimes: string[], endTime?: string) {
  const reps = repTimes.map((time) => buildRep({ at: toTimestamp(time) }));
  return buildStoredSession(reps, { endedAt: endTime ? toTimestamp(endTime) : null });
}

test('a session that starts before another ends joins it', () => {
  const [first, second] = [buildPart(['10:00', '10:30']), buildPart(['10:05'])];
  expect(mergeSessions([second, first])).toMatchObject([
    { id: first.id, partIds: [first.id, second.id], counts: { hit: 3 } },
  ]);
});

test('a session that starts after "End session" stays separate', () => {
  expect(mergeSessions([buildPart(['10:00'], '10:10'), buildPart(['10:11'])])).toHaveLength(2);
});

test('a session without reps is left out', () => {
  expect(mergeSessions([buildPart([])])).toEqual([]);
});

test('a rep after another phone\'s "End session" extends the practice', () => {
  const sessions = mergeSessions([buildPart(['10:00'], '10:10'), buildPart(['10:05', '10:20'])]);
  expect(sessions).toMatchObject([{ endsAt: toTimestamp('13:20'), isEndedByUser: false }]);
});

test('a practice ends at the first endedAt after its last rep', () => {
  const sessions = mergeSessions([buildPart(['10:00'], '10:50'), buildPart(['10:05'], '10:30')]);
  expect(sessions).toMatchObject([{ endsAt: toTimestamp('10:30') }]);
});

test.each([
  ['12:59', true],
  ['13:00', false],
])('a session with its last rep at 10:00 is open at %s: %s', (time, expected) => {
  const [session] = mergeSessions([buildPart(['10:00'])]);
  expect(isSessionOpen(session!, new Date(toTimestamp(time)))).toBe(expected);
});

test('a session that a faster clock ended is closed at once', () => {
  const [session] = mergeSessions([buildPart(['10:00'], '10:10')]);
  expect(isSessionOpen(session!, new Date(toTimestamp('10:05')))).toBe(false);
});
