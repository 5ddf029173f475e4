import { createFolder } from '@/lib/services/folders';
import { FakeApi } from '@/test/api/FakeApi';
import { createTestPhone } from '@/test/api/TestPhone';

import { pollChanges } from './download';
import { shareFolder, unshareFolder } from './sharing';
import { startUploads } from './uploadScheduler';

const advanceTimers = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** An owner with an open session, an empty queue and the scheduler running. */
async function startPhone() {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  await phone.logOutcomes(['hit']);
  await phone.shareAndSync();
  const stopUploads = startUploads(phone.context);
  await advanceTimers(0);
  api.requests.length = 0;
  return { api, phone, stopUploads, setRuntimeState: phone.context.runtimeStore.setState };
}

/** The same, after the upload of a second rep has failed once with `fault`. */
async function startPhoneInBackoff(fault = { status: 500, headers: {} }) {
  const started = await startPhone();
  started.api.failRequests(fault, { count: 1 });
  await started.phone.logOutcomes(['hit']);
  await advanceTimers(0);
  return started;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('uploads a rep as soon as it is stored', async () => {
  const { api, phone } = await startPhone();
  await phone.logOutcomes(['hit']);
  await advanceTimers(0);
  expect(api.countReps()).toBe(2);
});

it('retries after 5 s, 30 s, 2 min, 10 min and then every 10 min', async () => {
  const { api } = await startPhoneInBackoff();
  api.failRequests('timeout');
  for (const delayMs of [5_000, 30_000, 120_000, 600_000, 600_000]) {
    const requestCount = api.requests.length;
    await advanceTimers(delayMs - 1);
    expect(api.requests).toHaveLength(requestCount);
    await advanceTimers(1);
    expect(api.requests).toHaveLength(requestCount + 1);
  }
});

it('starts the backoff again at 5 s after a success', async () => {
  const { api, phone } = await startPhoneInBackoff();
  await advanceTimers(5_000);
  api.failRequests('timeout', { count: 1 });
  await phone.logOutcomes(['hit']);
  await advanceTimers(5_000);
  expect(api.countReps()).toBe(3);
});

it('sends nothing for a tap during the backoff', async () => {
  const { api, phone } = await startPhoneInBackoff();
  await phone.logOutcomes(['hit']);
  await advanceTimers(0);
  expect(api.requests).toHaveLength(1);
});

it('sends nothing while offline', async () => {
  const { api, phone, setRuntimeState } = await startPhone();
  setRuntimeState({ isOnline: false });
  await phone.logOutcomes(['hit']);
  await advanceTimers(600_000);
  expect(api.requests).toEqual([]);
});

it.each(['isOnline', 'isForeground'])('ends the backoff when %s becomes true', async (field) => {
  const { api, setRuntimeState } = await startPhoneInBackoff();
  setRuntimeState({ [field]: false });
  setRuntimeState({ [field]: true });
  await advanceTimers(0);
  expect(api.countReps()).toBe(2);
});

it('ends the backoff when a failing poll succeeds', async () => {
  const { api, phone } = await startPhoneInBackoff();
  const membership = await phone.getMembership();
  api.failRequests('timeout', { count: 1 });
  await expect(pollChanges(phone.context, membership)).rejects.toThrow('no response');
  await pollChanges(phone.context, membership);
  await advanceTimers(0);
  expect(api.countReps()).toBe(2);
});

it('retries at once when a request from before a reconnection fails', async () => {
  const { api, phone, setRuntimeState } = await startPhone();
  api.failRequests({ status: 500 }, { count: 1 });
  const heldResponse = api.holdNextResponse();
  await phone.logOutcomes(['hit']);
  const releaseResponse = await heldResponse;
  setRuntimeState({ isOnline: false });
  setRuntimeState({ isOnline: true });
  releaseResponse();
  await advanceTimers(0);
  expect(api.countReps()).toBe(2);
});

it.each([
  { 'retry-after': '90' },
  { 'retry-after': 'Sat, 09 Jan 2027 18:01:30 GMT', date: 'Sat, 09 Jan 2027 18:00:00 GMT' },
])('waits for Retry-After, also after a reconnection: %j', async (headers) => {
  const { api, setRuntimeState } = await startPhoneInBackoff({ status: 429, headers });
  setRuntimeState({ isOnline: false });
  setRuntimeState({ isOnline: true });
  await advanceTimers(89_999);
  expect(api.countReps()).toBe(1);
  await advanceTimers(1);
  expect(api.countReps()).toBe(2);
});

it('uploads another folder while one is in backoff', async () => {
  const { api, phone } = await startPhoneInBackoff();
  await shareFolder(phone.context, (await createFolder(phone.context, 'Junior 3')).id);
  await advanceTimers(0);
  expect(api.server.folders.size).toBe(2);
});

it('acknowledges an upload once full storage has room again', async () => {
  const { phone } = await startPhoneInBackoff();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  phone.storage.isFull = true;
  await advanceTimers(5_000);
  phone.storage.isFull = false;
  await advanceTimers(30_000);
  expect(await phone.getStatus()).toMatchObject({ state: 'synced' });
});

it('makes no request after sharing has stopped', async () => {
  const { api, phone } = await startPhoneInBackoff();
  await unshareFolder(phone.context, phone.folderId);
  await phone.logOutcomes(['hit']);
  await advanceTimers(600_000);
  expect(api.requests.map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
});

it('leaves no timer when it is stopped', async () => {
  const { stopUploads } = await startPhoneInBackoff();
  stopUploads();
  expect(jest.getTimerCount()).toBe(0);
});
