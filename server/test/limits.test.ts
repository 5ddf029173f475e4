import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  FAILED_JOIN_LIMIT,
  FOLDER_CREATION_LIMIT,
  MAX_BATCH_SIZE,
  MAX_BODY_BYTES,
  MAX_MEMBERS_PER_FOLDER,
  MAX_REPS_PER_FOLDER,
  MAX_SESSIONS_PER_FOLDER,
  MAX_TARGETS_PER_FOLDER,
} from '../src/limits.js';
import { updateFolder } from '../src/queries/folders.js';
import { expectError } from './support/assertions.js';
import { buildRep, buildReps, buildSession, buildTarget } from './support/builders.js';
import { addMember, createClient, createOwner, generateAddress } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const { url, database } = server;
// U is not in the code alphabet.
const UNKNOWN_CODE = 'UUUUUU';

async function countStatuses(requestCount, sendRequest) {
  const countByStatus = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, sendRequest))) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}

describe('rate limits', () => {
  it('limit parallel failed joins per device', async () => {
    const { maxPerDevice } = FAILED_JOIN_LIMIT;
    const deviceId = randomUUID();
    const counts = await countStatuses(maxPerDevice + 5, () =>
      createClient({ url, deviceId }).joinFolder(UNKNOWN_CODE),
    );
    expect(counts).toEqual({ 404: maxPerDevice, 429: 5 });
  });

  it('limit failed joins per IPv6 /64', async () => {
    const { maxPerAddress } = FAILED_JOIN_LIMIT;
    const prefix = generateAddress();
    const counts = await countStatuses(maxPerAddress + 1, (_value, index) =>
      createClient({ url, address: `${prefix}:${index}` }).joinFolder(UNKNOWN_CODE),
    );
    expect(counts).toEqual({ 404: maxPerAddress, 429: 1 });
  });

  it('refuse even a valid code from a blocked device, with Retry-After', async () => {
    const { code } = await createOwner(server);
    const client = createClient(server);
    await countStatuses(FAILED_JOIN_LIMIT.maxPerDevice, () => client.joinFolder(UNKNOWN_CODE));
    const response = await client.joinFolder(code).expect('Retry-After', /^[1-9]\d*$/);
    expectError(response, 429, 'rate_limited');
  });

  it('do not let one blocked device block its network', async () => {
    const { code } = await createOwner(server);
    const address = generateAddress();
    const client = createClient({ url, address });
    await countStatuses(FAILED_JOIN_LIMIT.maxPerAddress, () => client.joinFolder(UNKNOWN_CODE));
    expect((await createClient({ url, address }).joinFolder(code)).status).toBe(200);
  });

  it('do not count successful joins', async () => {
    const owner = await createOwner(server);
    const address = generateAddress();
    const joinCount = FAILED_JOIN_LIMIT.maxPerAddress + 1;
    for (let index = 0; index < joinCount; index += 1) {
      await createClient({ url, address }).joinFolder(owner.code);
    }
    expect((await owner.readPage()).members).toHaveLength(joinCount + 1);
  });

  it('limit folder creation per device', async () => {
    const { maxPerDevice } = FOLDER_CREATION_LIMIT;
    const deviceId = randomUUID();
    const counts = await countStatuses(maxPerDevice + 1, () =>
      createClient({ url, deviceId }).shareFolder(),
    );
    expect(counts).toEqual({ 200: maxPerDevice, 429: 1 });
  });

  it('do not count a repeated share', async () => {
    const owner = await createOwner(server);
    const repeatCount = FOLDER_CREATION_LIMIT.maxPerDevice + 1;
    expect(await countStatuses(repeatCount, () => owner.shareFolder())).toEqual({
      200: repeatCount,
    });
  });
});

describe('folder limits', () => {
  it('reject only the reps of a batch that exceed the limit', async () => {
    const owner = await createOwner(server);
    await updateFolder(database, owner.folderId, { rep_count: MAX_REPS_PER_FOLDER - 2 });
    const { body } = await owner.putRepBatch(buildReps(3));
    expect(body.rejected).toMatchObject([{ index: 2, errorCode: 'limit_reached' }]);
    expect(await owner.readReps()).toHaveLength(2);
  });

  it('allow deleting a rep in a full folder', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRep(rep);
    await updateFolder(database, owner.folderId, { rep_count: MAX_REPS_PER_FOLDER });
    expect((await owner.putRep({ ...rep, deleted: true })).body.deleted).toBe(true);
  });

  it('reject a target past the limit', async () => {
    const owner = await createOwner(server);
    await updateFolder(database, owner.folderId, { target_count: MAX_TARGETS_PER_FOLDER - 1 });
    await owner.putTarget(buildTarget()).expect(200);
    expectError(await owner.putTarget(buildTarget()), 409, 'limit_reached', 'targets');
  });

  it('reject a session past the limit', async () => {
    const owner = await createOwner(server);
    await updateFolder(database, owner.folderId, { session_count: MAX_SESSIONS_PER_FOLDER - 1 });
    await owner.putSession(buildSession()).expect(200);
    expectError(await owner.putSession(buildSession()), 409, 'limit_reached', 'sessions');
  });

  it('reject a member past the limit', async () => {
    const owner = await createOwner(server);
    const rows = Array.from({ length: MAX_MEMBERS_PER_FOLDER - 2 }, () => ({
      folder_id: owner.folderId,
      id: randomUUID(),
      display_name: 'Sam',
    }));
    await database.insertInto('members').values(rows).execute();
    await addMember(owner);
    expectError(await createClient(server).joinFolder(owner.code), 409, 'limit_reached', 'members');
  });
});

describe('request limits', () => {
  it('reject an oversized batch whole', async () => {
    const owner = await createOwner(server);
    const response = await owner.putRepBatch(buildReps(MAX_BATCH_SIZE + 1));
    expectError(response, 400, 'invalid_request', 'body.reps');
    expect(await owner.readReps()).toEqual([]);
  });

  it('reject an oversized body', async () => {
    const owner = await createOwner(server);
    expectError(await owner.putRepBatch(['a'.repeat(MAX_BODY_BYTES)]), 413, 'body_too_large');
  });
});
