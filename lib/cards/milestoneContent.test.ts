import { listCollectedCards } from '@/lib/cards/collection';
import { createMilestoneContent } from '@/lib/cards/milestoneContent';
import { buildEarnedCard } from '@/test/support/cardBuilders';
import { DEFAULT_LABELS } from '@/types/profile';

const CUSTOM_LABELS = { hit: 'Stuck', bobble: 'Wobble', building_fall: 'Down', major_fall: 'Drop' };

function createContent(cardId, labels) {
  return createMilestoneContent(listCollectedCards([buildEarnedCard(cardId)])[0], labels);
}

test.each([
  ['totalReps-1', 'Your first rep'],
  ['totalReps-1000', '1,000 reps logged'],
  ['hitStreak-25', '25 hits in a row'],
  ['totalHits-10', '10 hits'],
  ['sessions-10', '10 sessions'],
  ['majorFalls-1', 'First major fall'],
  ['buildingFalls-25', '25 building falls'],
])('describes %s as "%s"', (cardId, expected) => {
  expect(createContent(cardId, DEFAULT_LABELS).subtitle).toBe(expected);
});

test.each([
  ['hitStreak-25', '25 Stuck in a row'],
  ['majorFalls-1', 'First Drop'],
  ['buildingFalls-25', '25 Down'],
])('describes %s with custom labels as "%s"', (cardId, expected) => {
  expect(createContent(cardId, CUSTOM_LABELS).subtitle).toBe(expected);
});

test('prints the figures from the day the card was earned', () => {
  expect(createContent('hitStreak-25', CUSTOM_LABELS).footnotes).toEqual([
    '76% Stuck',
    '1,612 reps',
    'Jan 9, 2027',
  ]);
});
