import { buildMergedSession, buildRep } from '@/test/support/builders';

import { buildHistoryItems } from './historyItems';

function listItems(localStartTimes: string[]) {
  const sessions = localStartTimes.map((time) =>
    buildMergedSession([buildRep({ at: new Date(time).toISOString() })], { id: time }),
  );
  return buildHistoryItems(sessions).map((item) => (item.type === 'month' ? item.month : item.key));
}

test('sessions are listed newest first under one heading a local month', () => {
  expect(listItems(['2026-12-31T23:30', '2027-01-01T00:00', '2027-01-07T18:00'])).toEqual([
    new Date(2027, 0, 1),
    '2027-01-07T18:00',
    '2027-01-01T00:00',
    new Date(2026, 11, 1),
    '2026-12-31T23:30',
  ]);
});

test('the same month of two years has two headings', () => {
  expect(listItems(['2026-01-07T18:00', '2027-01-07T18:00'])).toEqual([
    new Date(2027, 0, 1),
    '2027-01-07T18:00',
    new Date(2026, 0, 1),
    '2026-01-07T18:00',
  ]);
});
