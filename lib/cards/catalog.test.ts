import { CARD_CATALOG } from '@/lib/cards/catalog';
import { POSE_NAMES } from '@/lib/cards/poseNames';
import { CARD_METRICS, RARITIES } from '@/types/card';

test.each([
  ['totalReps', 1, 'common'],
  ['totalHits', 10, 'common'],
  ['totalReps', 100, 'uncommon'],
  ['hitStreak', 5, 'uncommon'],
  ['totalReps', 500, 'rare'],
  ['sessions', 10, 'rare'],
  ['hitStreak', 15, 'epic'],
  ['totalReps', 1000, 'legendary'],
  ['hitStreak', 25, 'legendary'],
  ['majorFalls', 1, 'dubious'],
  ['buildingFalls', 25, 'dubious'],
])('the %s card at %i is %s', (metric, threshold, rarity) => {
  expect(CARD_CATALOG).toContainEqual(expect.objectContaining({ metric, threshold, rarity }));
});

test('every id is <metric>-<threshold>', () => {
  expect(CARD_CATALOG.filter((card) => card.id !== `${card.metric}-${card.threshold}`)).toEqual([]);
});

test.each(['id', 'title'] as const)('no two cards have the same %s', (field) => {
  expect(new Set(CARD_CATALOG.map((card) => card[field])).size).toBe(CARD_CATALOG.length);
});

test('no two cards of one rarity have the same pose', () => {
  const designs = new Set(CARD_CATALOG.map((card) => `${card.rarity} ${card.pose}`));
  expect(designs.size).toBe(CARD_CATALOG.length);
});

test('every pose is on a card', () => {
  expect(new Set(CARD_CATALOG.map((card) => card.pose))).toEqual(new Set(POSE_NAMES));
});

test.each(CARD_METRICS)('a higher %s threshold is never less rare', (metric) => {
  const rarityIndexes = CARD_CATALOG.filter((card) => card.metric === metric)
    .sort((a, b) => a.threshold - b.threshold)
    .map((card) => RARITIES.indexOf(card.rarity));
  expect(rarityIndexes).toEqual([...rarityIndexes].sort((a, b) => a - b));
});
