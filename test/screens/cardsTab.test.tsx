import { screen } from '@testing-library/react-native';

import { renderWithReps } from '@/test/support/cardScreens';
import { pressControl, pressTab } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { DEFAULT_LABELS } from '@/types/profile';

describe('milestones', () => {
  test('the empty state leads to Log', async () => {
    await renderWithReps('/cards');
    await pressControl('Log a rep');
    expect(screen).toHavePathname('/');
  });

  test('the title bar counts the earned cards', async () => {
    await renderWithReps('/cards', { hit: 3 });
    expect(screen.getByLabelText('2 of 30 cards earned')).toBeOnTheScreen();
  });

  test('a locked card shows its progress', async () => {
    await renderWithReps('/cards', { hit: 7 });
    expect(screen.getByLabelText(/^10 hits, locked Common card/)).toHaveTextContent(/7\/10/);
  });

  test('a locked card opens without export actions', async () => {
    await renderWithReps('/cards', { hit: 7 });
    await pressControl(/^10 hits, locked/);
    expect(screen.getByText('Common · Locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share')).toBeNull();
  });

  test('card text uses the custom labels', async () => {
    await renderWithReps('/cards', { hit: 5 }, { labels: { ...DEFAULT_LABELS, hit: 'Stuck' } });
    expect(screen.getByLabelText(/^High Five, Uncommon card, 5 Stuck in a row/)).toBeOnTheScreen();
  });

  test('the setting hides dubious cards', async () => {
    await renderWithReps('/cards', { major_fall: 1 }, { hideDubiousCards: true });
    expect(screen.getByLabelText('1 of 25 cards earned')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/Dubious/)).toHaveLength(0);
  });

  test('a card stays earned after its rep is undone', async () => {
    await renderWithReps('/');
    await tapOutcome('Hit');
    await pressControl('Undo');
    await pressTab('Cards tab');
    expect(screen.getByLabelText(/^First Rep, Common card/)).toBeOnTheScreen();
  });

  test('slow storage shows the loading state and not the empty state', async () => {
    const { device } = await renderWithReps('/settings', { hit: 1 });
    device.storage.readDelay = new Promise(() => {});
    await pressTab('Cards tab');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Start your collection')).toBeNull();
  });

  test('a failed load can be retried', async () => {
    const { device } = await renderWithReps('/settings', { hit: 1 });
    const getMany = jest.spyOn(device.storage, 'getMany').mockRejectedValue(new Error('I/O error'));
    await pressTab('Cards tab');
    getMany.mockRestore();
    await pressControl('Try again');
    expect(screen.getByLabelText(/^First Rep, Common card/)).toBeOnTheScreen();
  });
});

describe('stat cards', () => {
  test.each(['Season', 'Skill', 'Session'])('the %s card opens with its figures', async (kind) => {
    await renderWithReps('/cards', { hit: 3, bobble: 1 });
    await pressTab('Stat cards');
    await pressControl(new RegExp(`${kind} card`));
    const expectedName = new RegExp(`${kind} card, .*75% hit rate, Hit 3, Bobble 1, .*4 reps`);
    expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
  });

  test('a folder without reps shows the empty state', async () => {
    await renderWithReps('/cards');
    await pressTab('Stat cards');
    expect(screen.getByText('Put your stats on a card')).toBeOnTheScreen();
  });

  test('the figures include reps logged since the tab was last open', async () => {
    await renderWithReps('/cards', { hit: 1 });
    await pressTab('Stat cards');
    await pressTab('Log tab');
    await tapOutcome('Bobble');
    await pressTab('Cards tab');
    expect(screen.getByLabelText(/^Lib, Skill card, .*50% hit rate/)).toBeOnTheScreen();
  });
});

test.each([
  '/card/unknown',
  '/stat-card',
  '/stat-card?kind=session&sessionId=unknown',
  '/stat-card?kind=target&targetId=unknown',
  '/stat-card?kind=season&seasonStartYear=soon',
  '/stat-card?kind=season&seasonStartYear=1999',
])('%s says that there is no card', async (route) => {
  await renderWithReps(route, { hit: 1 });
  expect(screen.getByText('No card to show')).toBeOnTheScreen();
});
