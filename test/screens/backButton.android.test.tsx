import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { enterText, pressAndroidBackButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

describe("Android's back button", () => {
  beforeEach(async () => {
    const { storage } = await createTestServices();
    await renderApp({ route: '/settings', storage });
  });

  it('closes a sheet and stays on the screen', async () => {
    await pressControl(/^Week starts on/);
    await pressAndroidBackButton();
    expect(screen.queryByRole('button', { name: 'Monday' })).toBeNull();
    expect(screen).toHavePathname('/settings');
  });

  it('closes a dialog and stays on the screen', async () => {
    await pressControl('Delete all data');
    await pressAndroidBackButton();
    expect(screen.queryByText('Delete all data?')).toBeNull();
    expect(screen).toHavePathname('/settings');
  });

  it('closes an unchanged form', async () => {
    await pressControl(/^Display name/);
    await pressAndroidBackButton();
    expect(screen).toHavePathname('/settings');
  });

  it('asks before it closes an edited form', async () => {
    await pressControl(/^Display name/);
    await enterText('Your name', 'Coach Dana');
    await pressAndroidBackButton();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
