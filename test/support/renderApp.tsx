import { AxiosError, type AxiosAdapter } from 'axios';
import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/providers/AppProviders';

import { FakeDevice } from './FakeDevice';
import type { MemoryStorage } from './MemoryStorage';

/** Each round lets one more query that depends on an earlier one load and render. */
const FLUSH_ROUND_COUNT = 6;

const rejectAsOffline: AxiosAdapter = async (config) => {
  throw new AxiosError('renderApp was given no apiAdapter', AxiosError.ERR_NETWORK, config);
};

interface RenderAppOptions {
  route?: string;
  /** Seed it with `createTestServices`. An empty storage opens first launch. */
  storage?: MemoryStorage;
  /** Replaces `storage`, for a device that is configured before the app starts. */
  device?: FakeDevice;
  apiAdapter?: AxiosAdapter;
}

/** Advances the fake timers by `durationMs`, then lets storage calls and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes and providers under fake timers and waits for the first screen. */
export async function renderApp({
  route = '/',
  storage,
  device = new FakeDevice(storage),
  apiAdapter = rejectAsOffline,
}: RenderAppOptions = {}) {
  const api = { baseUrl: 'https://api.backspot.test', adapter: apiAdapter };
  const result = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <AppProviders device={device} api={api}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  return Object.assign(result, { device });
}
