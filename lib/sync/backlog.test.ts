import { FakeApi } from '@/test/api/FakeApi';
import { seedHistory } from '@/test/api/seedHistory';
import { createTestPhone } from '@/test/api/TestPhone';
import { buildRep } from '@/test/support/builders';
import { storeRecords } from '@/test/support/storeRecords';

import { shareFolder } from './sharing';
import { uploadNextItems } from './upload';

async function shareHistory(size = { sessionCount: 5, repsPerSession: 300 }) {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  await seedHistory(phone, size);
  await shareFolder(phone.context, phone.folderId);

  async function uploadNextRepBatch() {
    const repCount = api.countReps();
    const membership = await phone.getMembership();
    while (api.countReps() === repCount && (await uploadNextItems(phone.context, membership)));
  }
  return { api, phone, uploadNextRepBatch };
}

it('counts the whole history as pending before the first connection', async () => {
  const { api, phone } = await shareHistory();
  expect(await phone.getStatus()).toMatchObject({ state: 'pending', pendingCount: 1500 });
  expect(api.requests).toEqual([]);
});

it.each([
  { sessionCount: 1, repsPerSession: 1200 },
  { sessionCount: 2, repsPerSession: 500 },
  { sessionCount: 600, repsPerSession: 1 },
  { sessionCount: 600, repsPerSession: 0 },
])('uploads $sessionCount sessions of $repsPerSession reps', async (size) => {
  const { api, phone } = await shareHistory(size);
  await phone.syncAll();
  const [folder] = api.server.folders.values();
  expect(folder.sessions.size).toBe(size.sessionCount);
  expect(folder.reps.size).toBe(size.sessionCount * size.repsPerSession);
  expect(await phone.getStatus()).toMatchObject({ state: 'synced', progress: null });
});

it('reports the progress of a long upload', async () => {
  const { phone, uploadNextRepBatch } = await shareHistory();
  await uploadNextRepBatch();
  const { progress } = await phone.getStatus();
  expect(progress).toEqual({ direction: 'upload', completedCount: 500, totalCount: 1500 });
});

it('resumes after a restart without repeating a batch', async () => {
  const { api, phone, uploadNextRepBatch } = await shareHistory();
  await uploadNextRepBatch();
  phone.restartApp();
  await phone.uploadAll();
  expect(api.countReps()).toBe(1500);
  expect(api.requests.filter(({ path }) => path.endsWith('/reps/batch'))).toHaveLength(3);
});

it('uploads a live rep before the rest of the history', async () => {
  const { api, phone, uploadNextRepBatch } = await shareHistory();
  await uploadNextRepBatch();
  const [liveRep] = await phone.logOutcomes(['bobble']);
  await uploadNextRepBatch();
  expect(api.listReps().slice(500)).toMatchObject([{ id: liveRep.id }]);
});

it('uploads the open session before a live rep in it', async () => {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  await phone.logOutcomes(['hit']);
  await shareFolder(phone.context, phone.folderId);
  await phone.logOutcomes(['hit']);
  await phone.uploadAll();
  const resources = api.requests.map(({ path }) => path.split('/')[3]);
  expect(resources.slice(0, 4)).toEqual(['share', 'targets', 'sessions', 'reps']);
});

it("uploads a placeholder's reps but not the placeholder", async () => {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  await storeRecords(phone.context, phone.folderId, { reps: [buildRep()] });
  await phone.shareAndSync();
  const [folder] = api.server.folders.values();
  expect(folder.reps.size).toBe(1);
  expect(folder.sessions.size).toBe(0);
});
