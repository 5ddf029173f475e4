import { screen } from '@testing-library/react-native';

import { getLogSelectionKey, getTargetsKey } from '@/lib/storage/keys';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { returnFromBackground } from '@/test/support/returnFromBackground';

import { readVisibleReps, renderSkills, seedSkills } from './support';

async function renderWithFailedTaps() {
  const { storage } = await renderSkills();
  storage.isFull = true;
  const firstTappedAt = new Date().toISOString();
  await tapOutcome('Bobble');
  await tapOutcome('Hit');
  return { storage, firstTappedAt };
}

describe('failed taps', () => {
  it('are shown as unsaved and are not counted', async () => {
    await renderWithFailedTaps();

    expect(screen.getByText('2 taps not saved')).toBeOnTheScreen();
    expect(getCounterLabel()).toContain('0 reps');
  });

  it('are retried in order with their original times', async () => {
    const { storage, firstTappedAt } = await renderWithFailedTaps();
    await advanceTime(20_000);
    storage.isFull = false;

    await pressControl('Retry');

    expect(readVisibleReps(storage)).toMatchObject([
      { outcome: 'bobble', at: firstTappedAt },
      { outcome: 'hit' },
    ]);
  });

  it('are retried when the app returns to the foreground', async () => {
    const { storage } = await renderWithFailedTaps();
    storage.isFull = false;

    await returnFromBackground(60_000);

    expect(getCounterLabel()).toContain('2 reps');
    expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderWithFailedTaps();

    await pressControl('Undo');

    expect(screen.getByText('1 tap not saved')).toBeOnTheScreen();
  });
});

describe('loading Log', () => {
  it('shows a loading state and never the empty state while the skills load', async () => {
    const { storage, folderId } = await seedSkills();
    const getMany = storage.getMany.bind(storage);
    storage.getMany = (keys) =>
      keys.includes(getTargetsKey(folderId).name) ? new Promise(() => {}) : getMany(keys);

    await renderApp({ storage });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add skill')).not.toBeOnTheScreen();
  });

  it('reports unreadable skills and loads them on a retry', async () => {
    const { storage, folderId } = await seedSkills();
    const keyName = getTargetsKey(folderId).name;
    const validJson = storage.values.get(keyName)!;
    storage.values.set(keyName, '{');
    await renderApp({ storage });
    expect(screen.getByText(/can’t be read/)).toBeOnTheScreen();

    storage.values.set(keyName, validJson);
    await pressControl('Try again');

    expect(getCounterLabel()).toContain('Lib');
  });

  it('logs despite an unreadable selection and does not overwrite it', async () => {
    const { storage, folderId } = await seedSkills(['Lib', 'Scorpion']);
    const keyName = getLogSelectionKey(folderId).name;
    storage.values.set(keyName, '{');
    await renderApp({ storage });

    await pressControl('Scorpion');
    await tapOutcome('Hit');

    expect(getCounterLabel()).toContain('Scorpion this session: 1 rep');
    expect(storage.values.get(keyName)).toBe('{');
  });
});
