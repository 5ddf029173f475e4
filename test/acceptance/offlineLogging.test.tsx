import { act, screen } from '@testing-library/react-native';

import { createSharedFolder } from '@/test/api/TestPhone';
import { FakeDevice } from '@/test/support/FakeDevice';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

async function logFiveRepsOffline() {
  const { api, owner } = await createSharedFolder();
  const device = new FakeDevice(owner.storage);
  device.setOnline(false);
  await renderApp({ device, apiAdapter: api.adapter });
  await tapOutcome('Hit', 5);

  async function restoreNetwork() {
    act(() => device.setOnline(true));
    await advanceTime();
  }
  return { api, restoreNetwork };
}

describe('acceptance check 8: logging 5 reps in airplane mode', () => {
  it('shows 5 pending', async () => {
    const { api } = await logFiveRepsOffline();

    expect(screen.getByText('Offline · 5 pending')).toBeOnTheScreen();
    expect(api.countReps()).toBe(0);
  });

  it('syncs exactly 5 reps when the network returns', async () => {
    const { api, restoreNetwork } = await logFiveRepsOffline();
    await restoreNetwork();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(api.countReps()).toBe(5);
  });

  it.each(['timeout', 'lost_response', { status: 500 }, { status: 404 }] as const)(
    'syncs exactly 5 reps on the retry after %j',
    async (fault) => {
      const { api, restoreNetwork } = await logFiveRepsOffline();
      api.failRequests(fault, { count: 1, requestPattern: /reps/ });
      await restoreNetwork();
      expect(screen.getByText('5 pending')).toBeOnTheScreen();

      await advanceTime(5000);
      expect(screen.getByText('Synced')).toBeOnTheScreen();
      expect(api.countReps()).toBe(5);
    },
  );
});
