import { fireEvent, screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getCounterLabel, pressButton, tapOutcome } from '@/test/support/logScreen';
import { advanceTime } from '@/test/support/renderApp';
import { returnFromBackground } from '@/test/support/returnFromBackground';

import { delayWrites, readVisibleReps, renderSkills, WRITE_DELAY_MS } from './support';

describe('the session', () => {
  it('cannot be ended before the first tap', async () => {
    await renderSkills();

    expect(screen.queryByLabelText('End session')).not.toBeOnTheScreen();
  });

  it('shows the time since its first tap', async () => {
    await renderSkills();
    await tapOutcome('Hit');

    await returnFromBackground(minutesToMilliseconds(48));

    expect(screen.getByText(/48 min/)).toBeOnTheScreen();
  });

  it('offers its recap when it is ended', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Hit');

    await pressButton('End session');
    await pressButton('See recap');

    const { sessionId } = readVisibleReps(storage)[0]!;
    expect(screen).toHavePathnameWithParams(`/session/${sessionId}?recap=1`);
  });

  it('includes the taps that were still being written when it was ended', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Hit');
    delayWrites(storage);

    await tapOutcome('Hit', 2);
    await pressButton('End session');
    await advanceTime(3 * WRITE_DELAY_MS);

    expect(screen.getByText('3 reps in 1 min.')).toBeOnTheScreen();
  });

  it('is followed by a new one at the next tap', async () => {
    await renderSkills();
    await tapOutcome('Bobble');
    await pressButton('End session');
    await pressButton('Done');

    await tapOutcome('Hit');

    expect(getCounterLabel()).toBe('Lib this session: 1 rep, 1 hit, 100%');
  });

  it('closes on screen 3 hours after its last rep', async () => {
    await renderSkills();
    await tapOutcome('Hit');

    await returnFromBackground(minutesToMilliseconds(181));

    expect(getCounterLabel()).toContain('0 reps');
  });
});

describe('the wake lock', () => {
  it('is held from the first tap until the session ends', async () => {
    const { device } = await renderSkills();
    expect(device.keepAwakeCount).toBe(0);

    await tapOutcome('Hit');
    expect(device.keepAwakeCount).toBe(1);

    await pressButton('End session');
    expect(device.keepAwakeCount).toBe(0);
  });

  it('is released when another tab has focus', async () => {
    const { device } = await renderSkills();
    await tapOutcome('Hit');

    fireEvent.press(screen.getByLabelText('Settings tab'));
    await advanceTime();

    expect(device.keepAwakeCount).toBe(0);
  });
});
