import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError } from './support/assertions.js';
import { lockTable, terminateBackends, waitForBlockedBackend } from './support/backends.js';
import { buildRep, buildReps, getSortedIds } from './support/builders.js';
import { createClient, createOwner } from './support/client.js';
import { startServerProcess } from './support/server-process.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const { database } = server;

async function startProcessWithFolder() {
  const applicationName = randomUUID();
  const serverProcess = await startServerProcess({ PGAPPNAME: applicationName });
  const owner = await createOwner(server);
  const client = createClient({ ...owner, url: serverProcess.url });
  return { applicationName, serverProcess, owner, client };
}

/**
 * Runs `injectFault` while `request` is in its transaction, between advancing the cursor and
 * inserting the reps. Returns the response or the network error.
 */
async function interruptUpload(request, applicationName, injectFault) {
  const lock = await lockTable(database, 'reps', 'share');
  const outcome = request.catch((error) => error);
  await waitForBlockedBackend(database, applicationName);
  await injectFault();
  await lock.commit().execute();
  return outcome;
}

/** Resolves once the process has run the poll's first query. */
async function openProcessPoll(client, applicationName) {
  const { nextSince } = await client.readPage();
  const lock = await lockTable(database, 'members', 'access exclusive');
  const request = client.getChanges({ since: nextSince, timeoutSeconds: 55 }).timeout(30_000);
  const response = Promise.resolve(request);
  await waitForBlockedBackend(database, applicationName);
  await lock.commit().execute();
  // PostgreSQL grants this lock only after the blocked query has finished.
  await (await lockTable(database, 'members', 'access exclusive')).commit().execute();
  return { response, nextSince };
}

describe('an interrupted upload', () => {
  it('loses and doubles nothing when the process is killed and restarted', async () => {
    const { applicationName, serverProcess, client } = await startProcessWithFolder();
    const batches = [buildReps(500), buildReps(500), buildReps(500)];
    await client.putRepBatch(batches[0]).expect(200);
    const firstPage = await client.readPage();

    const outcome = await interruptUpload(client.putRepBatch(batches[1]), applicationName, () =>
      serverProcess.stopProcess('SIGKILL'),
    );
    expect(outcome.code).toBe('ECONNRESET');

    const { url } = await startServerProcess();
    const restartedClient = createClient({ ...client, url });
    await restartedClient.putRepBatch(batches[1]).expect(200);
    await restartedClient.putRepBatch(batches[2]).expect(200);
    const laterPages = await restartedClient.readAllPages({ since: firstPage.nextSince });
    const reps = [firstPage, ...laterPages].flatMap((page) => page.reps);
    expect(getSortedIds(reps)).toEqual(getSortedIds(batches.flat()));
  });

  it('loses and doubles nothing when its PostgreSQL connections are terminated', async () => {
    const { applicationName, client } = await startProcessWithFolder();
    const batches = [buildReps(500), buildReps(500), buildReps(500)];
    await client.putRepBatch(batches[0]).expect(200);

    const outcome = await interruptUpload(client.putRepBatch(batches[1]), applicationName, () =>
      terminateBackends(database, applicationName),
    );
    expectError(outcome, 500, 'internal_error');

    await client.putRepBatch(batches[1]).expect(200);
    await client.putRepBatch(batches[2]).expect(200);
    expect(getSortedIds(await client.readReps())).toEqual(getSortedIds(batches.flat()));
  });

  it('completes when the process gets SIGTERM', async () => {
    const { applicationName, serverProcess, owner, client } = await startProcessWithFolder();
    const outcome = await interruptUpload(
      client.putRepBatch(buildReps(500)),
      applicationName,
      async () => {
        serverProcess.stopProcess('SIGTERM');
        await expect.poll(serverProcess.getOutput).toContain('Server shutting down');
      },
    );
    expect(outcome.status).toBe(200);
    expect(await owner.readReps()).toHaveLength(500);
  });
});

describe('an open long poll', () => {
  it('is released with an empty page by SIGTERM', async () => {
    const { applicationName, serverProcess, client } = await startProcessWithFolder();
    const poll = await openProcessPoll(client, applicationName);
    expect(await serverProcess.stopProcess('SIGTERM')).toBe(0);
    expect((await poll.response).body).toMatchObject({ reps: [], nextSince: poll.nextSince });
  });

  it('gets a rep that was written while the listener was disconnected', async () => {
    const { applicationName, owner, client } = await startProcessWithFolder();
    const poll = await openProcessPoll(client, applicationName);
    await terminateBackends(database, applicationName);
    const rep = buildRep();
    await owner.putRep(rep).expect(200);
    expect((await poll.response).body.reps).toMatchObject([rep]);
  });

  it('is woken by the reconnected listener', async () => {
    const { applicationName, serverProcess, owner, client } = await startProcessWithFolder();
    await terminateBackends(database, applicationName);
    await expect.poll(serverProcess.getOutput).toContain('Listener reconnected');
    const poll = await openProcessPoll(client, applicationName);
    await owner.putRep(buildRep()).expect(200);
    expect((await poll.response).body.reps).toHaveLength(1);
  });
});
