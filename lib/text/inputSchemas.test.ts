import { buildTarget } from '@/test/support/builders';
import { DEFAULT_LABELS } from '@/types/profile';

import { displayNameSchema, isTargetNameTaken, labelsSchema } from './inputSchemas';

test('a name is trimmed', () => {
  expect(displayNameSchema.parse('  Zoë ')).toBe('Zoë');
});

test('length counts code points', () => {
  expect(displayNameSchema.safeParse('🎀'.repeat(30)).success).toBe(true);
});

test.each([
  ['blank', '   '],
  ['too long', 'a'.repeat(31)],
  ['U+0000', 'a\u0000'],
  ['lone surrogate', 'a\ud83c'],
])('a name is rejected: %s', (_, name) => {
  expect(displayNameSchema.safeParse(name).success).toBe(false);
});

test('two labels may not differ by letter case alone', () => {
  const { error } = labelsSchema.safeParse({ ...DEFAULT_LABELS, bobble: 'HIT' });
  expect(error?.issues.map((issue) => issue.path)).toEqual([['hit'], ['bobble']]);
});

test('uniqueness ignores letter case and normalization form', () => {
  expect(isTargetNameTaken('ZOE\u0308', [buildTarget({ name: 'Zo\u00eb' })])).toBe(true);
});

test('an archived target does not reserve its name', () => {
  expect(isTargetNameTaken('Lib', [buildTarget({ name: 'Lib', archived: true })])).toBe(false);
});

test('a target may keep a name that sync duplicated', () => {
  const targets = [buildTarget({ name: 'Lib' }), buildTarget({ name: 'Lib' })];
  expect(isTargetNameTaken('Lib', targets, targets[1]!.id)).toBe(false);
});
