import { formatProbability } from './allHitEstimate';

it.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.236, '24%'],
])('formats a probability of %d as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});
