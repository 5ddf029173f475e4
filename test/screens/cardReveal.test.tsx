import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { queryReveal, renderWithReps } from '@/test/support/cardScreens';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime } from '@/test/support/renderApp';

const REVEAL_DURATION_MS = 5000;

test('a rep that earns nothing reveals nothing', async () => {
  await renderWithReps('/', { hit: 1 });
  await tapOutcome('Hit');
  expect(queryReveal()).toBeNull();
});

test('a hidden dubious card is not revealed', async () => {
  await renderWithReps('/', { hit: 1 }, { hideDubiousCards: true });
  await tapOutcome('Major fall');
  expect(queryReveal()).toBeNull();
});

test('undoing a mis-tapped bobble lets the streak go on to its card', async () => {
  await renderWithReps('/', { hit: 4 });
  await tapOutcome('Bobble');
  await pressControl('Undo');
  await tapOutcome('Hit');
  expect(queryReveal('High Five')).toBeOnTheScreen();
});

test('an undone tap is not celebrated', async () => {
  await renderWithReps('/', { hit: 1 });
  await tapOutcome('Major fall');
  await pressControl('Undo');
  expect(queryReveal()).toBeNull();
});

describe('with one new card', () => {
  let device;

  beforeEach(async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    ({ device } = await renderWithReps('/'));
    await tapOutcome('Hit');
  });

  test('the reveal dismisses itself', async () => {
    await advanceTime(REVEAL_DURATION_MS - 500);
    expect(queryReveal()).toBeOnTheScreen();
    await advanceTime(500);
    expect(queryReveal()).toBeNull();
  });

  test('its button dismisses it at once', async () => {
    await pressControl('Dismiss new card');
    expect(queryReveal()).toBeNull();
  });

  test('tapping it opens the card', async () => {
    await pressControl(/^New card/);
    expect(screen.getByRole('img', { name: /^First Rep, Common card/ })).toBeOnTheScreen();
  });

  test('logging goes on while it shows', async () => {
    await tapOutcome('Bobble');
    expect(queryReveal('First Rep')).toBeOnTheScreen();
    expect(getCounterLabel()).toBe('Lib this session: 2 reps, 1 hit, 50%');
  });

  test('it plays one haptic', async () => {
    await advanceTime(REVEAL_DURATION_MS);
    expect(device.haptics).toEqual(['hit', 'card_earned']);
  });

  test('it is announced to screen readers', async () => {
    await advanceTime(1000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New card: First Rep, Common, Your first rep',
    );
  });
});

describe('with two cards from one rep', () => {
  beforeEach(async () => {
    await renderWithReps('/');
    await tapOutcome('Major fall');
  });

  test('they show one after the other', async () => {
    expect(queryReveal()).toHaveTextContent(/First Rep.*1 more/);
    await advanceTime(REVEAL_DURATION_MS);
    expect(queryReveal()).toHaveTextContent(/Gravity Wins/);
  });

  test('the second waits while the first is open', async () => {
    await pressControl(/^New card/);
    await advanceTime(2 * REVEAL_DURATION_MS);
    await pressControl('Close');
    expect(queryReveal('Gravity Wins')).toBeOnTheScreen();
  });
});
