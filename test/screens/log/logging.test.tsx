import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { colorsByScheme } from '@/lib/theme/tokens';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime } from '@/test/support/renderApp';
import { returnFromBackground } from '@/test/support/returnFromBackground';

import { delayWrites, readVisibleReps, renderSkills, WRITE_DELAY_MS } from './support';

describe('logging a rep', () => {
  it('shows no hit rate before the first rep', async () => {
    await renderSkills();

    expect(getCounterLabel()).toBe('Lib this session: 0 reps, 0 hits, no hit rate yet');
  });

  it('stores a hit and a bobble 80 ms later in that order', async () => {
    const { storage } = await renderSkills();
    delayWrites(storage);

    await tapOutcome('Hit');
    await advanceTime(80);
    await tapOutcome('Bobble');
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(readVisibleReps(storage).map((rep) => rep.outcome)).toEqual(['hit', 'bobble']);
  });

  it('plays the haptic of each outcome without waiting for storage', async () => {
    const { storage, device } = await renderSkills();
    delayWrites(storage);

    for (const label of ['Hit', 'Bobble', 'Building fall', 'Major fall']) await tapOutcome(label);

    expect(device.haptics).toEqual(['hit', 'bobble', 'building_fall', 'major_fall']);
  });

  it('flashes the colour of the outcome without waiting for storage', async () => {
    const { storage } = await renderSkills();
    delayWrites(storage);

    await tapOutcome('Bobble');
    await advanceTime(100);

    const flashStyle = getAnimatedStyle(screen.getByTestId('outcome-flash'));
    expect(flashStyle).toMatchObject({ backgroundColor: colorsByScheme.light.bobbleFill });
    expect(flashStyle).not.toMatchObject({ opacity: 0 });
  });

  it('changes the counter only after the write', async () => {
    const { storage } = await renderSkills();
    delayWrites(storage);

    await tapOutcome('Hit');
    expect(getCounterLabel()).toContain('0 reps');

    await advanceTime(WRITE_DELAY_MS);
    expect(getCounterLabel()).toContain('1 rep,');
  });

  it('logs to a skill selected 50 ms earlier while storage is slow', async () => {
    const { storage, skillIds } = await renderSkills(['Lib', 'Scorpion']);
    delayWrites(storage);

    fireEvent.press(screen.getByLabelText('Scorpion'));
    await advanceTime(50);
    await tapOutcome('Hit');
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(readVisibleReps(storage)).toMatchObject([{ targetId: skillIds[1] }]);
  });

  it('announces the rep to a screen reader', async () => {
    await renderSkills();

    await tapOutcome('Major fall');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Major fall logged for Lib',
    );
  });
});

describe('the Undo bar', () => {
  it('undoes the latest tap while its write is in flight', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Hit');
    delayWrites(storage);

    await tapOutcome('Bobble');
    await pressControl('Undo');
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(readVisibleReps(storage)).toMatchObject([{ outcome: 'hit' }]);
  });

  it('says what was removed', async () => {
    await renderSkills();
    await tapOutcome('Bobble');

    await pressControl('Undo');

    expect(screen.getByText('Removed Bobble · Lib')).toBeOnTheScreen();
  });

  it('stays for 8 seconds after the latest tap', async () => {
    await renderSkills();
    await tapOutcome('Hit');
    await advanceTime(5000);
    await tapOutcome('Hit');

    await advanceTime(7900);
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

    await advanceTime(100);
    expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen();
  });

  it('expires while the app is in the background', async () => {
    await renderSkills();
    await tapOutcome('Hit');

    await returnFromBackground(9000);

    expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen();
  });

  it('is replaced by the last rep, which opens the session', async () => {
    const { storage } = await renderSkills();
    await tapOutcome('Bobble');
    await advanceTime(8000);

    await pressControl('Last rep: Bobble, Lib');

    expect(screen).toHavePathname(`/session/${readVisibleReps(storage)[0]!.sessionId}`);
  });
});
