import { findNewCards } from '@/lib/cards/evaluateCards';
import { buildCardCounters, buildEarnedCard } from '@/test/support/cardBuilders';

function findNewCardIds(counters, earnedIds = []) {
  const earnedCards = earnedIds.map((id) => buildEarnedCard(id));
  return findNewCards(buildCardCounters(counters), earnedCards).map((card) => card.id);
}

test('finds no card below its threshold', () => {
  expect(findNewCardIds({ totalHits: 9 })).toEqual([]);
});

test('finds a card at its threshold', () => {
  expect(findNewCardIds({ totalHits: 10 })).toEqual(['totalHits-10']);
});

test('finds every card whose threshold was passed', () => {
  expect(findNewCardIds({ hitStreak: 6 })).toEqual(['hitStreak-3', 'hitStreak-5']);
});

test('skips a card that is already earned', () => {
  expect(findNewCardIds({ hitStreak: 5 }, ['hitStreak-3'])).toEqual(['hitStreak-5']);
});
