import axios, { type AxiosAdapter } from 'axios';

import { shareFolder } from '@/lib/sync/sharing';
import { startUploads } from '@/lib/sync/uploadScheduler';
import { RealServer } from '@/test/api/RealServer';
import { seedHistory } from '@/test/api/seedHistory';
import { createTestPhone, type TestPhone } from '@/test/api/TestPhone';

import { waitMs } from './SimulatedNetwork';

const INTERRUPTED_BATCH_NUMBER = 3;

const server = new RealServer();
let stopUploads = () => {};

beforeAll(() => server.startProcess());
afterEach(() => stopUploads());
afterAll(() => server.killAndDropDatabase());

/** Real HTTP, with `interruptServer` run while the server is in one batch's transaction. */
function createInterruptingAdapter(interruptServer: () => Promise<unknown>) {
  const sendRequest = axios.getAdapter('http');
  /** The status of each batch request, or null for one without a response. */
  const batchStatuses: (number | null)[] = [];

  const adapter: AxiosAdapter = async (config) => {
    if (!config.url?.endsWith('/reps/batch')) return sendRequest(config);
    const isInterrupted = batchStatuses.length + 1 === INTERRUPTED_BATCH_NUMBER;
    const repsLock = isInterrupted ? await server.lockRepsTable() : null;
    const response = sendRequest(config);
    const status = response.then(
      (result) => result.status,
      () => null,
    );
    if (repsLock) {
      await repsLock.waitForBlockedWriter();
      await interruptServer();
      await repsLock.release();
    }
    batchStatuses.push(await status);
    return response;
  };
  return { adapter, batchStatuses };
}

async function listRepIds(phone: TestPhone) {
  return (await phone.listReps()).map(({ id }) => id);
}

async function restartServer() {
  await server.killProcess();
  await server.startProcess();
}

it.each([
  {
    fault: 'the server is killed and restarted',
    interruptServer: restartServer,
    expectedStatus: null,
  },
  {
    fault: 'its PostgreSQL connections are terminated',
    interruptServer: () => server.terminateConnections(),
    expectedStatus: 500,
  },
])('loses no rep when $fault in mid-upload', async ({ interruptServer, expectedStatus }) => {
  const { adapter, batchStatuses } = createInterruptingAdapter(interruptServer);
  const owner = await createTestPhone({ baseUrl: server.baseUrl, adapter });
  await seedHistory(owner, { sessionCount: 10, repsPerSession: 200 });

  await shareFolder(owner.context, owner.folderId);
  stopUploads = startUploads(owner.context);
  while ((await owner.getStatus()).pendingCount > 0) await waitMs(50);
  const member = await createTestPhone(server);
  await member.joinAndSync(owner);

  expect(batchStatuses).toEqual([200, 200, expectedStatus, 200, 200]);
  expect(await listRepIds(member)).toHaveLength(2000);
  expect(await listRepIds(member)).toEqual(await listRepIds(owner));
});
