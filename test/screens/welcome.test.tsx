import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getProfileState } from '@/lib/services/profile';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { enterText, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

async function submitName(name: string, buttonLabel = 'Get started') {
  await enterText('Your name', name);
  await pressControl(buttonLabel);
}

describe('first launch', () => {
  it.each(['/', '/settings', '/folders', '/history', '/season', '/card/first-rep'])(
    'opens instead of %s while there is no profile',
    async (route) => {
      await renderApp({ route });
      expect(screen).toHavePathname('/welcome');
    },
  );

  it('is skipped once there is a profile', async () => {
    const { storage } = await createTestServices();
    await renderApp({ route: '/welcome', storage });
    expect(screen).toHavePathname('/');
  });

  it('stores the trimmed name, the mode and a "My Practice" folder', async () => {
    const { device } = await renderApp();
    await pressControl(/^Coach/, 'radio');
    await submitName('  Dana ');
    expect(await getProfileState(openServices(device.storage))).toMatchObject({
      profile: { displayName: 'Dana', mode: 'coach' },
      activeFolder: { name: 'My Practice' },
    });
  });

  it('leads to Log with no way back', async () => {
    await renderApp();
    await submitName('Maya');
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('asks for a name when the field is blank', async () => {
    await renderApp();
    await submitName('   ');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  });

  it('keeps a name that is too long and states the limit', async () => {
    const longName = 'a'.repeat(31);
    await renderApp();
    await submitName(longName);
    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(longName);
  });

  it('shows a failed save and lets the user retry', async () => {
    const { device } = await renderApp();
    device.storage.isFull = true;
    await submitName('Maya');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);

    device.storage.isFull = false;
    await pressControl('Get started');
    expect(screen).toHavePathname('/');
  });

  it('hides the artwork to make room for the keyboard', async () => {
    await renderApp();
    const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));
    expect(screen.queryByRole('heading', { name: 'Backspot' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('opens Restore without a profile', async () => {
    await renderApp();
    await pressControl('Restore a backup');
    expect(screen).toHavePathname('/restore');
  });
});

describe('a join link', () => {
  const JOIN_ROUTE = '/join?code=K7M4QX';

  it('opens Join above the tabs on a cold start', async () => {
    const { storage } = await createTestServices();
    await renderApp({ route: JOIN_ROUTE, storage });
    expect(screen).toHavePathnameWithParams(JOIN_ROUTE);
    expect(router.canGoBack()).toBe(true);
  });

  it('continues to Join after first launch', async () => {
    await renderApp({ route: JOIN_ROUTE });
    await submitName('Maya', 'Continue to join');
    expect(screen).toHavePathnameWithParams(JOIN_ROUTE);
  });

  it('leaves only the tabs under Join after first launch', async () => {
    await renderApp({ route: JOIN_ROUTE });
    await submitName('Maya', 'Continue to join');
    await pressControl('Close');
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('keeps the typed name when it arrives during first launch', async () => {
    await renderApp();
    await enterText('Your name', 'Maya');
    act(() => router.navigate(JOIN_ROUTE));
    await advanceTime();
    await pressControl('Continue to join');
    expect(screen).toHavePathnameWithParams(JOIN_ROUTE);
  });
});
