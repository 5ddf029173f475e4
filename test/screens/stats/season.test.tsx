import { screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import { updateTarget } from '@/lib/services/targets';
import { getStreaksKey } from '@/lib/storage/keys';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

import { seedFolder, seedTaggedGroups, seedThreeSessions, TODAY } from './support';

async function renderThreeSessions() {
  const seeded = await seedThreeSessions();
  await renderApp({ storage: seeded.storage, route: '/season' });
  return seeded;
}

it('summarizes the hit rate by week', async () => {
  await renderThreeSessions();

  expect(
    screen.getByLabelText(
      /^Hit rate by week: from 20% \(Week of Dec 13\) to 70% \(Week of Jan 3\)/,
    ),
  ).toBeOnTheScreen();
});

it.each(['Total reps: 15', 'Best session: 75%', 'Best streak: 7'])('shows "%s"', async (label) => {
  await renderThreeSessions();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('opens the best session', async () => {
  const { latestSessionId } = await renderThreeSessions();

  await pressControl('Best session: 75%');

  expect(screen).toHavePathname(`/session/${latestSessionId}`);
});

describe('with an earlier season selected', () => {
  beforeEach(async () => {
    const { storage, addTarget, logAt } = await seedFolder();
    const libId = await addTarget('Lib');
    await logAt('2026-03-01T18:00', libId, { hit: 3 });
    await logAt(TODAY, libId, { hit: 1 });
    await renderApp({ storage, route: '/season' });
    await pressControl('2025–26');
  });

  it('shows its figures', () => {
    expect(screen.getByLabelText('Total reps: 3')).toBeOnTheScreen();
  });

  it('shares its stat card', async () => {
    await pressControl('Share as a card');

    expect(screen).toHavePathnameWithParams('/stat-card?kind=season&seasonStartYear=2025');
  });
});

describe('opened from a ranked row', () => {
  let targetId: string;

  beforeEach(async () => {
    const { storage, services, folderId, leftId } = await seedTaggedGroups();
    targetId = leftId;
    await updateTarget(services, { folderId, targetId, note: 'Maya flies.' });
    await renderApp({ storage, route: '/dashboard' });
    await pressControl(/^Left, rank 2/);
  });

  it('shows the outcome mix of that group', () => {
    expect(screen.getByText('6 hits in 10 reps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bobble: 0')).toBeOnTheScreen();
  });

  it('shows its note', () => {
    expect(screen.getByText('Maya flies.')).toBeOnTheScreen();
  });

  it('shares its stat card', async () => {
    await pressControl('Share as a card');

    expect(screen).toHavePathnameWithParams(
      `/stat-card?kind=target&targetId=${targetId}&seasonStartYear=2026`,
    );
  });
});

describe('the groups-by-skill table', () => {
  it.each([
    ['Left, Full-up: 20% of 5 reps', '20'],
    ['Center, Full-up: no reps', '—'],
  ])('shows "%s" as %s', async (label, text) => {
    const { storage } = await seedTaggedGroups();

    await renderApp({ storage, route: '/season' });

    expect(screen.getByLabelText(label)).toHaveTextContent(text);
  });

  it('exports the reps with their skills', async () => {
    const { storage } = await seedTaggedGroups();
    const { device } = await renderApp({ storage, route: '/season' });

    await pressControl('Export with skills');

    await waitFor(() => expect(device.sharedFiles[0]?.text).toContain('logged_by,skill'));
  });

  it('is hidden in athlete mode', async () => {
    const { storage, services } = await seedTaggedGroups();
    await updateProfile(services, { mode: 'athlete' });

    await renderApp({ storage, route: '/season' });

    expect(screen.getByLabelText('Total reps: 15')).toBeOnTheScreen();
    expect(screen.queryByText(/skill/i)).toBeNull();
  });
});

describe('with no reps', () => {
  beforeEach(async () => {
    const { storage } = await seedFolder();
    await renderApp({ storage, route: '/season' });
  });

  it('offers to log a rep', async () => {
    await pressControl('Log a rep');

    expect(screen).toHavePathname('/');
  });

  it('has nothing to share', () => {
    expect(screen.getByText('No reps in 2026–27')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share as a card')).toBeNull();
  });
});

it('leads from a skill without reps to the Log tab', async () => {
  const { storage, addTarget } = await seedThreeSessions();
  await addTarget('Scorpion');
  await renderApp({ storage, route: '/dashboard' });
  await pressControl(/^Scorpion,/);

  await pressControl('Log a rep');

  expect(screen).toHavePathname('/');
});

it('shows an error for unreadable data', async () => {
  const { storage, folderId, firstSessionId } = await seedThreeSessions();
  storage.values.set(getStreaksKey(folderId, firstSessionId).name, '{');

  await renderApp({ storage, route: '/season' });

  expect(screen.getByText('Couldn’t load the season')).toBeOnTheScreen();
});
