import { screen } from '@testing-library/react-native';

import { repeatOutcomes } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import { pressTab } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { renderApp } from '@/test/support/renderApp';

// Every screen draws its content with `Text`, so the renders of `Text` measure those of a screen.
const mockRenderCounts = { focused: 0, unfocused: 0 };

jest.mock('@/components/ui/text', () => {
  const { use } = jest.requireActual('react');
  const { NavigationContext } = jest.requireActual('expo-router/react-navigation');
  const actual = jest.requireActual('@/components/ui/text');
  return {
    ...actual,
    Text(props: object) {
      mockRenderCounts[use(NavigationContext)?.isFocused() === false ? 'unfocused' : 'focused'] +=
        1;
      return actual.Text(props);
    },
  };
});

/** The renders of one tap on Log, in a session of `repCount` reps, with every tab mounted. */
async function countRendersOfTap(repCount: number) {
  const { storage, addTarget, logOutcomes } = await createTestServices();
  await logOutcomes(await addTarget('Lib'), repeatOutcomes({ bobble: repCount }));
  await renderApp({ storage });
  for (const tabName of ['Dashboard', 'Cards', 'Settings', 'Log']) {
    await pressTab(`${tabName} tab`);
  }

  Object.assign(mockRenderCounts, { focused: 0, unfocused: 0 });
  await tapOutcome('Bobble');
  const renderCounts = { ...mockRenderCounts };
  screen.unmount();
  return renderCounts;
}

test('a tap renders Log and no other tab', async () => {
  const { focused, unfocused } = await countRendersOfTap(30);
  expect(focused).toBeGreaterThan(0);
  expect(unfocused).toBe(0);
});

test('a tap renders as much in a long session as in a short one', async () => {
  expect(await countRendersOfTap(2000)).toEqual(await countRendersOfTap(30));
});
