import { createSeasonContent } from '@/lib/cards/statCardContent';
import { createEmptyCounts } from '@/lib/stats/outcomeCounts';
import { DEFAULT_LABELS } from '@/types/profile';

function createContent(counts, target = null) {
  return createSeasonContent(
    {
      name: '2026–27',
      counts: { ...createEmptyCounts(), ...counts },
      sessionCount: 3,
      bestStreak: 4,
      target,
    },
    { folderName: 'My Practice', labels: DEFAULT_LABELS },
  );
}

test.each([
  [90, 'legendary'],
  [89, 'epic'],
  [80, 'epic'],
  [65, 'rare'],
  [50, 'uncommon'],
  [49, 'common'],
])('a hit rate of %i%% gets the %s finish', (hit, expected) => {
  expect(createContent({ hit, bobble: 100 - hit }).finish).toBe(expected);
});

test('fewer than 5 reps get the common finish at any hit rate', () => {
  expect(createContent({ hit: 4 }).finish).toBe('common');
});

test('a season without reps has no card', () => {
  expect(createContent({})).toBeNull();
});

test.each([
  ['Lib', 'liberty'],
  ['Prep-level heel stretch', 'heelStretch'],
  ['BOW AND ARROW', 'bowAndArrow'],
  ['Toe-touch basket', 'toeTouch'],
])('the skill "%s" is drawn as %s', (name, expected) => {
  expect(createContent({ hit: 1 }, { name, kind: 'skill', order: 3 }).pose).toBe(expected);
});

test('neighbouring groups are drawn in different poses', () => {
  const [first, second] = [0, 1].map((order) =>
    createContent({ hit: 1 }, { name: 'Center', kind: 'group', order }),
  );
  expect(first.pose).not.toBe(second.pose);
});
