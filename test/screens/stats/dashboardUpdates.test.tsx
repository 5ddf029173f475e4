import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFolder, selectFolder } from '@/lib/services/folders';
import { getSessionCountKey } from '@/lib/storage/keys';
import { pressControl, pressTab } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { returnFromBackground } from '@/test/support/returnFromBackground';

import { seedFolder, seedThreeSessions } from './support';

describe('after a rep on Log', () => {
  beforeEach(async () => {
    const { storage } = await seedThreeSessions();
    await renderApp({ storage, route: '/dashboard' });
    await pressTab('Log tab');
    await tapOutcome('Hit');
    await pressTab('Dashboard tab');
  });

  it('includes the rep', () => {
    expect(screen.getByText('7 hits in 9 reps')).toBeOnTheScreen();
  });

  it('excludes the rep once it is undone', async () => {
    await pressTab('Log tab');
    await pressControl('Undo');
    await pressTab('Dashboard tab');

    expect(screen.getByText('6 hits in 8 reps')).toBeOnTheScreen();
  });
});

describe('with a rep at 23:59', () => {
  beforeEach(async () => {
    const { storage, addTarget, logAt } = await seedFolder();
    await logAt('2027-01-09T23:59', await addTarget('Lib'), { hit: 1 });
    jest.setSystemTime(new Date('2027-01-09T23:59:30'));
    await renderApp({ storage, route: '/dashboard' });
    await screen.findByText('1 hit in 1 rep');
  });

  it('Today shows "—" at midnight', async () => {
    await advanceTime(30_000);

    expect(screen.getByLabelText('No hit rate yet')).toHaveTextContent('—');
  });

  it('Today shows "—" on returning to the foreground at 00:01', async () => {
    await returnFromBackground(90_000);

    expect(screen.getByLabelText('No hit rate yet')).toHaveTextContent('—');
  });
});

it('keeps the figures on screen while another range loads', async () => {
  const { storage } = await seedThreeSessions();
  await renderApp({ storage, route: '/dashboard' });

  fireEvent.press(screen.getByLabelText('All-time'));

  expect(screen.getByText('6 hits in 8 reps')).toBeOnTheScreen();
  expect(await screen.findByText('8 hits in 15 reps')).toBeOnTheScreen();
});

describe('after a folder switch', () => {
  async function renderFolderSwitcher() {
    const { storage, services, folderId } = await seedThreeSessions();
    const otherFolder = await createFolder(services, 'Camp');
    await selectFolder(services, folderId);
    await renderApp({ storage, route: '/dashboard' });
    act(() => router.push('/folders'));
    await advanceTime();
    return { storage, otherFolderId: otherFolder.id };
  }

  it('shows the figures of the selected folder', async () => {
    await renderFolderSwitcher();

    await pressControl(/^Camp,/);

    expect(await screen.findByText('Log your first rep to see stats.')).toBeOnTheScreen();
  });

  it('hides the figures of the previous folder while loading', async () => {
    const { storage, otherFolderId } = await renderFolderSwitcher();
    const blockedKey = getSessionCountKey(otherFolderId).name;
    const getMany = storage.getMany.bind(storage);
    jest
      .spyOn(storage, 'getMany')
      .mockImplementation((keys) =>
        keys.includes(blockedKey) ? new Promise(() => {}) : getMany(keys),
      );

    await pressControl(/^Camp,/);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('6 hits in 8 reps')).toBeNull();
  });
});
