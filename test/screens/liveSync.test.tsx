import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFolder } from '@/lib/services/folders';
import { FakeApi } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone } from '@/test/api/TestPhone';
import { getCounterLabel, tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(status: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

/** Renders the owner's app with a long poll open. `api` carries only the owner's requests. */
async function renderOwner() {
  const { api: memberApi, owner, member } = await createSharedFolder();
  const api = new FakeApi(memberApi.server);
  const { device } = await renderApp({ storage: owner.storage, apiAdapter: api.adapter });
  await advanceTime(1000);

  async function logHitAsMember() {
    await member.logOutcomes(['hit']);
    await act(() => member.uploadAll());
    await advanceTime();
  }
  return { api, device, logHitAsMember };
}

it('makes no request without a shared folder', async () => {
  const api = new FakeApi();
  const { storage } = await createTestPhone(api);
  const { device } = await renderApp({ storage, apiAdapter: api.adapter });
  await tapOutcome('Hit');
  for (const tab of ['Dashboard tab', 'Cards tab', 'Settings tab']) {
    fireEvent.press(screen.getByLabelText(tab));
    await advanceTime();
  }
  act(() => device.setOnline(false));
  act(() => device.setOnline(true));
  await setAppState('background');
  await setAppState('active');
  await advanceTime(60_000);
  expect(api.requests).toEqual([]);
});

it("shows each of another phone's reps without waiting for a polling interval", async () => {
  const { logHitAsMember } = await renderOwner();
  await logHitAsMember();
  expect(getCounterLabel()).toContain('1 rep,');
  await logHitAsMember();
  expect(getCounterLabel()).toContain('2 reps,');
});

it('makes one request every 25 seconds while nothing changes', async () => {
  const { api } = await renderOwner();
  api.requests.length = 0;
  await advanceTime(60_000);
  expect(api.requests.map(({ query }) => query.timeoutSeconds)).toEqual([25, 25]);
});

it('writes nothing while nothing changes', async () => {
  const { device } = await renderOwner();
  const setMany = jest.spyOn(device.storage, 'setMany');
  await advanceTime(60_000);
  expect(setMany).not.toHaveBeenCalled();
});

it('with five shared folders, holds long polls for the active one and two others', async () => {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  for (const name of 'ABCDE') {
    phone.folderId = (await createFolder(phone.context, name)).id;
    await phone.shareAndSync();
  }
  const { remoteId } = await phone.getMembership();

  await renderApp({ storage: phone.storage, apiAdapter: api.adapter });
  await advanceTime(1000);

  const longPolls = api.requests.filter(({ query }) => query?.timeoutSeconds > 0);
  expect(longPolls).toHaveLength(3);
  expect(JSON.stringify(longPolls)).toContain(remoteId);
});

it('does not poll in the background', async () => {
  const { api } = await renderOwner();
  await setAppState('background');
  api.requests.length = 0;
  await advanceTime(60_000);
  expect(api.requests).toEqual([]);
});

it('downloads missed reps on returning to the foreground', async () => {
  const { logHitAsMember } = await renderOwner();
  await setAppState('background');
  await logHitAsMember();
  expect(getCounterLabel()).toContain('0 reps');
  await setAppState('active');
  expect(getCounterLabel()).toContain('1 rep,');
});

it('shows offline while the server is unreachable, and recovers without a network event', async () => {
  const { api, logHitAsMember } = await renderOwner();
  api.failRequests('timeout');
  await advanceTime(60_000);
  await logHitAsMember();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  api.clearFaults();
  await advanceTime(10_000);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(getCounterLabel()).toContain('1 rep,');
});
