import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSharedFolder } from '@/test/api/TestPhone';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

async function listTickLoggers() {
  fireEvent.press(screen.getByLabelText('Dashboard tab'));
  const ticks = await screen.findAllByTestId('tape-tick');
  return ticks.map((tick) => {
    fireEvent.press(tick);
    return screen.getByText(/logged by/).props.children.split('logged by ')[1];
  });
}

// A test renders one app, so each phone is the rendered one in turn.
describe('acceptance check 9: two phones log 2 reps each', () => {
  it.each([
    { rendered: 'owner', other: 'member', expectedLoggers: ['Dana', 'Dana', 'Alex', 'Alex'] },
    { rendered: 'member', other: 'owner', expectedLoggers: ['Alex', 'Alex', 'Dana', 'Dana'] },
  ] as const)(
    'shows 4 ticks with their loggers on the phone of the $rendered',
    async ({ rendered, other, expectedLoggers }) => {
      const { api, ...phones } = await createSharedFolder();
      await renderApp({ storage: phones[rendered].storage, apiAdapter: api.adapter });

      await tapOutcome('Hit', 2);
      await phones[other].downloadAll();
      await phones[other].logOutcomes(['hit', 'bobble']);
      await act(() => phones[other].uploadAll());
      await advanceTime(400);

      expect(await listTickLoggers()).toEqual(expectedLoggers);
    },
  );
});
