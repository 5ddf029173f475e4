import { DATA_SETS } from '@/dev/sampleData/dataSets';
import { storeDataSet } from '@/dev/sampleData/storeDataSet';
import { logReps } from '@/lib/services/logReps';
import { listTargets } from '@/lib/services/targets';
import { readFolder, writeFolder } from '@/lib/storage/folderRepository';
import { openServices } from '@/test/support/createTestServices';
import { MemoryStorage } from '@/test/support/MemoryStorage';

const storage = new MemoryStorage();
let folderId: string;
let targetId: string;

beforeAll(async () => {
  const services = openServices(storage);
  folderId = await storeDataSet(services, { ...DATA_SETS['long-names'], repCount: 40_000 }, 'size');
  targetId = (await listTargets(services, folderId))[0]!.id;
  await services.database.runTransaction(async (transaction) => {
    const sharing = { remoteId: folderId, mode: 'coach', isOwner: true, memberId: null } as const;
    await writeFolder(transaction, { ...(await readFolder(transaction, folderId)), sharing });
  });
});

afterEach(() => jest.restoreAllMocks());

test('a tap in a shared folder with two seasons of history writes at most 64 KB', async () => {
  const services = openServices(storage);
  const setMany = jest.spyOn(storage, 'setMany');
  for (let tapIndex = 0; tapIndex < 200; tapIndex += 1) {
    await logReps(services, { folderId, entries: [{ targetId, outcome: 'hit' }] });
  }
  const byteCounts = setMany.mock.calls.map(([entries]) =>
    Buffer.byteLength(Object.entries(entries).flat().join('')),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(64_000);
});

test('the first tap after a restart reads one session and one chunk of reps', async () => {
  const getMany = jest.spyOn(storage, 'getMany');
  await logReps(openServices(storage), { folderId, entries: [{ targetId, outcome: 'hit' }] });
  const keys = getMany.mock.calls.flatMap(([callKeys]) => callKeys);
  expect(keys.filter((key) => /\/(session|reps)\//.test(key))).toHaveLength(2);
});

test('no stored value of two seasons exceeds 64 KB', () => {
  const byteCounts = [...storage.values.values()].map((json) => Buffer.byteLength(json));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(64_000);
});
