import { getTickBounds } from './tickGeometry';

const STRIP_HEIGHT = 100;

test.each([
  ['hit', { isAbove: true, isBelow: false, isTall: true }],
  ['bobble', { isAbove: true, isBelow: false, isTall: false }],
  ['building_fall', { isAbove: false, isBelow: true, isTall: false }],
  ['major_fall', { isAbove: false, isBelow: true, isTall: true }],
] as const)('the tick of a %s has its own shape', (outcome, expected) => {
  const { y, height } = getTickBounds(outcome, STRIP_HEIGHT);
  expect({ isAbove: y + height < 50, isBelow: y > 50, isTall: height > 40 }).toEqual(expected);
});
