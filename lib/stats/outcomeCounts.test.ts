import { createEmptyCounts, getHitRate } from './outcomeCounts';

test('the hit rate is null without reps', () => {
  expect(getHitRate(createEmptyCounts())).toBeNull();
});

test.each([
  [2, 1, 67],
  [0, 3, 0],
  [57, 143, 29],
])('%i hits and %i bobbles round to %i%%', (hit, bobble, expected) => {
  expect(getHitRate({ ...createEmptyCounts(), hit, bobble })).toBe(expected);
});
