import { fireEvent, screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { endSession } from '@/lib/services/sessions';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { returnFromBackground } from '@/test/support/returnFromBackground';

import {
  confirmEndSession,
  delayWrites,
  readVisibleReps,
  renderSkills,
  seedSkills,
  WRITE_DELAY_MS,
} from './support';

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

  it('opens its recap when it is ended', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Hit');

    await confirmEndSession();

    const { sessionId } = readVisibleReps(storage)[0]!;
    expect(screen).toHavePathnameWithParams(`/session/${sessionId}?recap=1`);
  });

  it('stays open when the confirmation is declined', async () => {
    await renderSkills();
    await tapOutcome('Hit');

    await pressControl('End session');
    await pressControl('Not yet');

    expect(getCounterLabel()).toContain('1 rep,');
  });

  it('offers its recap on Log for the rest of the day', async () => {
    const { storage, services, folderId, skillIds, logOutcomes } = await seedSkills();
    const [rep] = await logOutcomes(skillIds[0], ['hit']);
    await endSession(services, folderId);
    await renderApp({ storage });

    await pressControl('Session ended, see recap');

    expect(screen).toHavePathnameWithParams(`/session/${rep.sessionId}?recap=1`);
  });

  it('includes the taps that were still being written when it was ended', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Hit');
    delayWrites(storage);

    await tapOutcome('Hit', 2);
    await confirmEndSession();
    await advanceTime(3 * WRITE_DELAY_MS);

    expect(screen.getByText('3 hits in 3 reps')).toBeOnTheScreen();
  });

  it('is followed by a new one at the next tap', async () => {
    await renderSkills();
    await tapOutcome('Bobble');
    await confirmEndSession();
    await pressControl('Back');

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

    await confirmEndSession();
    await pressControl('Back');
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
