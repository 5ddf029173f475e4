import { calculateTilt } from '@/lib/cards/tilt';

test('is at rest at the baseline, however the phone is held', () => {
  expect(calculateTilt({ x: 0.2, y: 0.7 }, { x: 0.2, y: 0.7 })).toEqual({ x: 0, y: 0 });
});

test('is about half at 8 degrees', () => {
  const reading = { x: Math.sin((8 * Math.PI) / 180), y: 0 };
  expect(calculateTilt(reading, { x: 0, y: 0 }).x).toBeCloseTo(0.5);
});

test('is clamped in both directions', () => {
  expect(calculateTilt({ x: 1, y: -1 }, { x: 0, y: 0 })).toEqual({ x: 1, y: -1 });
});
