import { screen } from '@testing-library/react-native';

import { updateTarget } from '@/lib/services/targets';
import { getSessionKey } from '@/lib/storage/keys';
import { pressControl, pressTab } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

import { seedFolder, seedThreeSessions } from './support';

describe('with reps', () => {
  beforeEach(async () => {
    const { storage, addTarget } = await seedThreeSessions();
    await addTarget('Scorpion');
    await renderApp({ storage, route: '/dashboard' });
  });

  it.each([
    ['Today', '75%', '6 hits in 8 reps'],
    ['This week', '70%', '7 hits in 10 reps'],
    ['All-time', '53%', '8 hits in 15 reps'],
  ])('%s shows a hit rate of %s', async (range, hitRate, totals) => {
    await pressTab(range);

    expect(screen.getAllByLabelText(/% hit rate$/)[0]).toHaveTextContent(hitRate);
    expect(screen.getByText(totals)).toBeOnTheScreen();
  });

  it('counts each outcome', () => {
    for (const label of ['Hit: 6', 'Bobble: 1', 'Building fall: 1', 'Major fall: 0']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('describes a ranked row to a screen reader', () => {
    expect(
      screen.getByRole('button', { name: 'Lib, rank 1, 75%, 8 reps, up 25 points' }),
    ).toBeOnTheScreen();
  });

  it('lists a skill without reps under "Needs reps" with "—"', () => {
    expect(screen.getByRole('heading', { name: 'Needs reps' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Scorpion, needs reps, 0 reps')).toHaveTextContent(/—$/);
  });

  it.each([
    ['History', '/history'],
    ['Season', '/season'],
  ])('opens %s', async (name, pathname) => {
    await pressControl(name);

    expect(screen).toHavePathname(pathname);
  });
});

it('marks a skill without an earlier session as new', async () => {
  const { storage, addTarget, logOutcomes } = await seedThreeSessions();
  await logOutcomes(await addTarget('Scorpion'), ['hit']);

  await renderApp({ storage, route: '/dashboard' });

  expect(screen.getByRole('button', { name: /^Scorpion,/ })).toHaveTextContent(/new/);
});

it('marks an archived skill', async () => {
  const { storage, services, folderId, libId } = await seedThreeSessions();
  await updateTarget(services, { folderId, targetId: libId, archived: true });

  await renderApp({ storage, route: '/dashboard' });

  expect(screen.getByText('Archived · 8 reps')).toBeOnTheScreen();
});

describe('with only older reps', () => {
  beforeEach(async () => {
    const { storage, addTarget, logAt } = await seedFolder();
    await logAt('2026-12-15T18:00', await addTarget('Lib'), { hit: 2 });
    await renderApp({ storage, route: '/dashboard' });
  });

  it.each([
    ['Today', 'No reps yet today.'],
    ['This week', 'No reps yet this week.'],
  ])('%s has its own empty state', async (range, message) => {
    await pressTab(range);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('offers the all-time figures', async () => {
    await pressControl('See all-time stats');

    expect(screen.getByText('2 hits in 2 reps')).toBeOnTheScreen();
  });

  it('offers to log a rep', async () => {
    await pressControl('Log a rep');

    expect(screen).toHavePathname('/');
  });
});

it('shows a loading state, and no empty state, while storage is slow', async () => {
  const { storage } = await seedThreeSessions();
  await renderApp({ storage, route: '/settings' });
  storage.readDelay = new Promise(() => {});

  await pressTab('Dashboard tab');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Log your first rep to see stats.')).toBeNull();
});

it('recovers from an unreadable session with "Try again"', async () => {
  const { storage, folderId, firstSessionId } = await seedThreeSessions();
  const key = getSessionKey(folderId, firstSessionId).name;
  const storedValue = storage.values.get(key)!;
  storage.values.set(key, '{');
  await renderApp({ storage, route: '/dashboard' });
  expect(screen.getByText('Couldn’t load your stats')).toBeOnTheScreen();

  storage.values.set(key, storedValue);
  await pressControl('Try again');

  expect(screen.getByText('6 hits in 8 reps')).toBeOnTheScreen();
});
