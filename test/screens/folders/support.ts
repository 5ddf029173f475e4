import { act } from '@testing-library/react-native';

import type { FakeApi } from '@/test/api/FakeApi';
import type { TestPhone } from '@/test/api/TestPhone';
import { FakeDevice } from '@/test/support/FakeDevice';
import { advanceTime, renderApp } from '@/test/support/renderApp';

/** Starts the app on the storage of `phone`, which must not be used afterwards. */
export function renderPhone(
  phone: TestPhone,
  api: FakeApi,
  route: string,
  { isOnline = true } = {},
) {
  const device = new FakeDevice(phone.storage);
  device.setOnline(isOnline);
  return renderApp({ device, route, apiAdapter: api.adapter });
}

export function renderSharing(phone: TestPhone, api: FakeApi, options?: { isOnline: boolean }) {
  return renderPhone(phone, api, `/sharing/${phone.folderId}`, options);
}

/** Runs an event from outside the app, such as another phone's sync, and waits for the renders. */
export async function runExternalEvent(runEvent: () => unknown) {
  await act(async () => void (await runEvent()));
  await advanceTime(1000);
}
