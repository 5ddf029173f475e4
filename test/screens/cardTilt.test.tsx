import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderWithReps } from '@/test/support/cardScreens';
import { pressControl } from '@/test/support/interactions';
import { advanceTime } from '@/test/support/renderApp';

let mockIsMotionReduced = false;

// expo-router's testing library serves this module in place of Reanimated.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => mockIsMotionReduced,
}));

async function openCard({ isMotionReduced = false } = {}) {
  mockIsMotionReduced = isMotionReduced;
  const { device } = await renderWithReps('/cards', { hit: 1 });
  await pressControl(/^First Rep/);
  return device;
}

test('the grid does not start the sensor', async () => {
  const { device } = await renderWithReps('/cards', { hit: 1 });
  expect(device.tiltListeners.size).toBe(0);
});

test('the sensor runs from opening a card until closing it', async () => {
  const device = await openCard();
  expect(device.tiltListeners.size).toBe(1);
  await pressControl('Close');
  expect(device.tiltListeners.size).toBe(0);
});

test('the sensor stops while another screen covers the card', async () => {
  const device = await openCard();
  act(() => router.push('/season'));
  await advanceTime();
  expect(device.tiltListeners.size).toBe(0);
});

test('the card turns with the change since the first reading, up to 16 degrees', async () => {
  const device = await openCard();
  device.emitTilt({ x: 0.1, y: 0.7 });
  device.emitTilt({ x: 0.9, y: 0.7 });
  await advanceTime(3000);
  expect(getAnimatedStyle(screen.getByRole('img', { name: /^First Rep/ })).transform).toEqual(
    expect.arrayContaining([{ rotateX: '0deg' }, { rotateY: '16deg' }]),
  );
});

test('the sensor stays off under reduced motion', async () => {
  const device = await openCard({ isMotionReduced: true });
  expect(screen.getByRole('img', { name: /^First Rep/ })).toBeOnTheScreen();
  expect(device.tiltListeners.size).toBe(0);
});
