import { fireEvent, screen } from '@testing-library/react-native';

import { getSessionKey } from '@/lib/storage/keys';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const JANUARY_7 = 'Thu, Jan 7, 6:00 PM, 40 min, 4 reps, 75% hit rate';
const JANUARY_5 = 'Tue, Jan 5, 6:00 PM, 40 min, 4 reps, 75% hit rate';
const DECEMBER_30 = 'Wed, Dec 30, 6:00 PM, 40 min, 4 reps, 75% hit rate';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00') });
});

async function seedThreeSessions() {
  const seeded = await createTestServices();
  const targetId = await seeded.addTarget('Lib');
  let latestSessionId = '';
  for (const day of ['2026-12-30', '2027-01-05', '2027-01-07']) {
    seeded.clock.now = new Date(`${day}T18:00`);
    await seeded.logOutcomes(targetId, ['hit', 'hit', 'hit']);
    seeded.advanceMinutes(40);
    const [rep] = await seeded.logOutcomes(targetId, ['bobble']);
    latestSessionId = rep!.sessionId;
  }
  return { ...seeded, latestSessionId };
}

function listSessionLabels() {
  const cards = screen.getAllByRole('button', { name: /\d reps?, / });
  return cards.map((card) => card.props.accessibilityLabel);
}

describe('the list', () => {
  it('shows the figures of each session, newest first', async () => {
    await renderApp({ storage: (await seedThreeSessions()).storage, route: '/history' });
    expect(listSessionLabels()).toEqual([JANUARY_7, JANUARY_5, DECEMBER_30]);
  });

  it('has a heading for each month', async () => {
    await renderApp({ storage: (await seedThreeSessions()).storage, route: '/history' });
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('opens a pressed session', async () => {
    const { storage, latestSessionId } = await seedThreeSessions();
    await renderApp({ storage, route: '/history' });
    await pressControl(JANUARY_7);
    expect(screen).toHavePathname(`/session/${latestSessionId}`);
  });

  it('marks the open session', async () => {
    const { storage, addTarget, logOutcomes } = await createTestServices();
    await logOutcomes(await addTarget('Lib'), ['hit']);
    await renderApp({ storage, route: '/history' });
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  beforeEach(async () => {
    await renderApp({ storage: (await seedThreeSessions()).storage, route: '/history' });
    fireEvent.press(screen.getByLabelText('Calendar'));
  });

  it('marks the practice days of the latest month', () => {
    const days = screen.getAllByRole('button', { name: /January/ });
    expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
      '5 January, Tuesday, 1 session, 75% hit rate',
      '7 January, Thursday, 1 session, 75% hit rate',
    ]);
  });

  it('lists only the sessions of a selected day', async () => {
    await pressControl(/^5 January/);
    expect(listSessionLabels()).toEqual([JANUARY_5]);
  });

  it('lists the whole month again when the selected day is pressed twice', async () => {
    await pressControl(/^5 January/);
    await pressControl(/^5 January/);
    expect(listSessionLabels()).toEqual([JANUARY_7, JANUARY_5]);
  });

  it('lists the sessions of the previous month', async () => {
    await pressControl('Previous month');
    expect(listSessionLabels()).toEqual([DECEMBER_30]);
  });

  it('stops at the month of the first session', async () => {
    await pressControl('Previous month');
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });
});

it('leads to Log from the empty state', async () => {
  await renderApp({ storage: (await createTestServices()).storage, route: '/dashboard' });
  await pressControl('History');
  await pressControl('Log a rep');
  expect(screen).toHavePathname('/');
});

it('loads on retry after a read has failed', async () => {
  const { storage, folderId, latestSessionId } = await seedThreeSessions();
  const keyName = getSessionKey(folderId, latestSessionId).name;
  const storedJson = storage.values.get(keyName)!;
  storage.values.set(keyName, '{');
  await renderApp({ storage, route: '/history' });

  storage.values.set(keyName, storedJson);
  await pressControl('Try again');

  expect(listSessionLabels()).toHaveLength(3);
});
