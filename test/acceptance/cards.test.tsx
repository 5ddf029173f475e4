import { screen } from '@testing-library/react-native';

import { queryReveal, renderWithReps } from '@/test/support/cardScreens';
import { pressControl, pressTab } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';

test('check 1: the first rep is counted and reveals a Common card', async () => {
  await renderWithReps('/');

  await tapOutcome('Hit');

  expect(getCounterLabel()).toBe('Lib this session: 1 rep, 1 hit, 100%');
  expect(queryReveal('First Rep, Common')).toBeOnTheScreen();
});

test('check 5: the 25th hit in a row puts a Legendary card in the grid', async () => {
  await renderWithReps('/', { hit: 24 });

  await tapOutcome('Hit');
  expect(queryReveal('Unshakeable, Legendary')).toBeOnTheScreen();

  await pressTab('Cards tab');
  expect(screen.getByLabelText(/^Unshakeable, Legendary card, 25 hits in a row/)).toBeOnTheScreen();
});

test('check 6: the first major fall earns a Dubious card', async () => {
  await renderWithReps('/', { hit: 1 });

  await tapOutcome('Major fall');
  expect(queryReveal('Gravity Wins, Dubious')).toBeOnTheScreen();

  await pressTab('Cards tab');
  expect(screen.getByLabelText(/^Gravity Wins, Dubious card, First major fall/)).toBeOnTheScreen();
});

test('check 11: without photo access, Save explains and Copy still works', async () => {
  const { device } = await renderWithReps('/cards', { hit: 1 });
  device.hasPhotoPermission = false;
  await pressControl(/^First Rep/);

  await pressControl('Save to photos');
  expect(screen.getByText(/allow Backspot to add photos/)).toBeOnTheScreen();

  await pressControl('Not now');
  await pressControl('Copy image');
  expect(device.clipboard).toEqual({ imageUri: device.capturedImages.at(-1).uri });
});
