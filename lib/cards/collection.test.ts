import { buildCollection } from '@/lib/cards/collection';
import { buildCardCounters, buildEarnedCard } from '@/test/support/cardBuilders';

function buildProgress(earnedIds, counters = {}) {
  return {
    earnedCards: earnedIds.map((id) => buildEarnedCard(id)),
    counters: buildCardCounters(counters),
  };
}

const getIds = (entries) => entries.map(({ card }) => card.id);

test('sorts earned cards from the rarest, with dubious cards last', () => {
  const { earned } = buildCollection(
    buildProgress(['majorFalls-1', 'totalReps-1', 'hitStreak-25', 'sessions-10']),
  );
  expect(getIds(earned)).toEqual(['hitStreak-25', 'sessions-10', 'totalReps-1', 'majorFalls-1']);
});

test('sorts earned cards of one rarity from the newest', () => {
  const earnedCards = [
    buildEarnedCard('totalReps-1', '2027-01-01T18:00:00.000Z'),
    buildEarnedCard('totalHits-10', '2027-01-02T18:00:00.000Z'),
  ];
  const { earned } = buildCollection({ earnedCards, counters: buildCardCounters() });
  expect(getIds(earned)).toEqual(['totalHits-10', 'totalReps-1']);
});

test('does not lock an earned card again when its counter is below the threshold', () => {
  const { locked } = buildCollection(buildProgress(['hitStreak-25'], { hitStreak: 0 }));
  expect(getIds(locked)).not.toContain('hitStreak-25');
});

test('lists the closest goal first', () => {
  const { locked } = buildCollection(buildProgress([], { totalHits: 9, hitStreak: 1 }));
  expect(locked[0]).toMatchObject({ card: { id: 'totalHits-10' }, count: 9 });
});

test('lists locked dubious cards last however close they are', () => {
  const { locked } = buildCollection(buildProgress([], { buildingFalls: 4 }));
  expect(locked.slice(-5).map(({ card }) => card.rarity)).toEqual(Array(5).fill('dubious'));
});

test('leaves out earned and locked dubious cards when they are hidden', () => {
  const { earned, locked } = buildCollection(buildProgress(['majorFalls-1']), true);
  expect([...earned, ...locked].map(({ card }) => card.rarity)).not.toContain('dubious');
});

test('skips an earned id that is not in the catalogue', () => {
  expect(buildCollection(buildProgress(['totalReps-7'])).earned).toEqual([]);
});
