import { screen } from '@testing-library/react-native';

import { PrivacyScreen } from '@/components/settings/PrivacyScreen';
import { profileKey, schemaVersionKey } from '@/lib/storage/keys';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

jest.mock('@/components/settings/PrivacyScreen', () => ({ PrivacyScreen: jest.fn() }));

describe('slow storage', () => {
  it('shows a loading state, and never first launch, until the profile is read', async () => {
    const { storage } = await createTestServices();
    let finishReads;
    storage.readDelay = new Promise((resolve) => (finishReads = resolve));
    await renderApp({ storage });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).toBeNull();

    finishReads();
    await advanceTime();
    expect(screen.getByLabelText('Log tab')).toBeOnTheScreen();
  });
});

describe.each([
  {
    fault: 'an unreadable profile',
    key: profileKey.name,
    value: '{"displayN',
    expectedTitle: 'Can’t open your data',
  },
  {
    fault: 'a newer schemaVersion',
    key: schemaVersionKey.name,
    value: '999',
    expectedTitle: 'Update Backspot',
  },
])('$fault', ({ key, value, expectedTitle }) => {
  async function renderWithFault() {
    const { storage } = await createTestServices();
    storage.values.set(key, value);
    const initialValues = new Map(storage.values);
    await renderApp({ storage });
    return { storage, initialValues };
  }

  it('is explained', async () => {
    await renderWithFault();
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('is not overwritten', async () => {
    const { storage, initialValues } = await renderWithFault();
    expect(storage.values).toEqual(initialValues);
  });
});

describe('a failed read', () => {
  it('is repeated on retry', async () => {
    const { storage } = await createTestServices();
    const getMany = jest
      .spyOn(storage, 'getMany')
      .mockRejectedValue(new Error('database is locked'));
    await renderApp({ storage });
    getMany.mockRestore();
    await pressControl('Try again');
    expect(screen.getByLabelText('Log tab')).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  it('is replaced by an error screen whose retry reopens the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(PrivacyScreen).mockImplementation(() => {
      throw new Error('render failed');
    });
    const { storage } = await createTestServices();
    await renderApp({ route: '/settings', storage });
    await pressControl('Privacy');
    consoleError.mockRestore();
    expect(screen.getByRole('alert')).toHaveTextContent(/Your saved reps are safe/);

    await pressControl('Try again');
    expect(screen.getByLabelText('Log tab')).toBeOnTheScreen();
  });
});

describe('an unknown link', () => {
  it('offers a way to Log', async () => {
    const { storage } = await createTestServices();
    await renderApp({ route: '/unknown', storage });
    await pressControl('Open Backspot');
    expect(screen).toHavePathname('/');
  });

  it('offers a way to first launch while there is no profile', async () => {
    await renderApp({ route: '/unknown' });
    await pressControl('Open Backspot');
    expect(screen).toHavePathname('/welcome');
  });
});
