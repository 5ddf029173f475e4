import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { FAILED_JOIN_LIMIT } from '../src/limits.js';
import { deleteMember } from '../src/queries/members.js';
import { expectError } from './support/assertions.js';
import { startTransaction, waitForBlockedBackend } from './support/backends.js';
import {
  buildRep,
  buildReps,
  buildSession,
  buildTarget,
  getSortedIds,
} from './support/builders.js';
import { addMember, createClient, createOwner } from './support/client.js';
import { startServerProcess } from './support/server-process.js';
import { openLongPoll, startTestServer } from './support/test-server.js';

const server = await startTestServer();

const WRITER_COUNT = 8;
const ROUNDS_PER_WRITER = 15;

async function writeRounds(client) {
  const records = [];
  for (let round = 0; round < ROUNDS_PER_WRITER; round += 1) {
    const [rep, batch, target, session] = [
      buildRep(),
      buildReps(round * 3),
      buildTarget(),
      buildSession(),
    ];
    await client.putRep(rep).expect(200);
    await client.putRepBatch(batch).expect(200, { rejected: [] });
    await client.putTarget(target).expect(200);
    await client.putSession(session).expect(200);
    records.push(rep, ...batch, target, session);
  }
  return records;
}

/** Alternates between `clients` until it has the last page of a folder named `finalName`. */
async function followCursor(clients, finalName) {
  const records = [];
  let page;
  for (let index = 0; page?.folder.name !== finalName || page.hasMore; index += 1) {
    const query = { since: page?.nextSince, timeoutSeconds: 25, limit: 100 };
    page = await clients[index % clients.length].readPage(query);
    records.push(...page.reps, ...page.targets, ...page.sessions);
  }
  return records;
}

describe('several server processes', () => {
  it('give a reader that follows nextSince every row of concurrent writers once', async () => {
    const processes = await Promise.all([startServerProcess(), startServerProcess()]);
    const owner = await createOwner(server);
    const readers = processes.map(({ url }) => createClient({ ...owner, url }));
    const writers = await Promise.all(
      Array.from({ length: WRITER_COUNT }, (_value, index) =>
        addMember({ ...owner, url: processes[index % 2].url }),
      ),
    );

    const readRecords = followCursor(readers, 'Finished');
    const writtenRecords = (await Promise.all(writers.map(writeRounds))).flat();
    await owner.renameFolder('Finished');

    expect(getSortedIds(await readRecords)).toEqual(getSortedIds(writtenRecords));
  });

  it('wake a long poll for a write to another process', async () => {
    const { url } = await startServerProcess();
    const owner = await createOwner(server);
    const poll = await openLongPoll(owner);
    const rep = buildRep();
    await createClient({ ...owner, url }).putRep(rep);
    expect((await poll.response).body.reps).toMatchObject([rep]);
  });

  it('share the count of failed joins', async () => {
    const { url } = await startServerProcess();
    const client = createClient(server);
    for (let index = 0; index < FAILED_JOIN_LIMIT.maxPerDevice; index += 1) {
      await client.joinFolder('UUUUUU').expect(404);
    }
    expectError(await createClient({ ...client, url }).joinFolder('UUUUUU'), 429, 'rate_limited');
  });

  it("reject a write that was waiting for the lock held by its member's removal", async () => {
    const applicationName = randomUUID();
    const { url } = await startServerProcess({ PGAPPNAME: applicationName });
    const member = await addMember({ ...(await createOwner(server)), url });
    const removal = await startTransaction(server.database);
    await sql`select from folders where id = ${member.folderId} for update`.execute(removal);

    const response = Promise.resolve(member.putRep(buildRep()));
    await waitForBlockedBackend(server.database, applicationName);
    await deleteMember(removal, member.folderId, member.memberId);
    await removal.commit().execute();

    expectError(await response, 404, 'folder_not_found');
  });
});
