import { getColumnsPerSection } from './skillColumns';

const SHORT_NAMES = ['Lib', 'Tick-tock', 'Full-up', 'Double down'];

it('keeps skills that fit in one section', () => {
  expect(getColumnsPerSection(SHORT_NAMES, 232)).toBe(4);
});

it('divides more skills into sections of about equal size', () => {
  expect(getColumnsPerSection([...SHORT_NAMES, 'Cupie'], 232)).toBe(3);
});

it('uses fewer columns for a long word', () => {
  expect(getColumnsPerSection(['Lib', 'Cupie', 'Weightlifters'], 232)).toBe(2);
});

it('keeps one column when no heading fits', () => {
  expect(getColumnsPerSection(['W'.repeat(40), 'Lib'], 120)).toBe(1);
});
