import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildRep, buildTarget } from './support/builders.js';
import { createClient, createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('invalid input gets a 400 that names the field', () => {
  it.each([
    ['outcome', 'miss'],
    ['sessionId', 'session-1'],
    ['targetId', undefined],
    ['skillId', 7],
    ['deleted', 'true'],
    ['at', 'yesterday'],
    ['at', 1_700_000_000_000],
    ['at', '2026-02-30T00:00:00Z'],
    ['at', '0000-01-01T00:00:00Z'],
    ['at', '0001-01-01T00:00:00+01:00'],
    ['at', '9999-12-31T23:59:59-01:00'],
    ['loggedByName', ''],
    ['loggedByName', null],
    ['loggedByName', 'a\0b'],
    ['loggedByName', '\ud83c'],
    ['loggedByName', '🎀'.repeat(31)],
  ])('for a rep with %s = %j', async (field, value) => {
    const owner = await createOwner(server);
    const response = await owner.putRep(buildRep({ [field]: value }));
    expectError(response, 400, 'invalid_request', `body.${field}`);
    expect(await owner.readReps()).toEqual([]);
  });

  it.each([
    ['kind', 'team'],
    ['name', '   '],
    ['name', 5],
    ['name', 'a'.repeat(41)],
    ['note', 'a'.repeat(201)],
    ['note', '\0'],
    ['order', 2 ** 31],
    ['order', 0.5],
    ['revision', -1],
    ['revision', 2 ** 31],
  ])('for a target with %s = %j', async (field, value) => {
    const owner = await createOwner(server);
    const response = await owner.putTarget(buildTarget({ [field]: value }));
    expectError(response, 400, 'invalid_request', `body.${field}`);
    expect((await owner.readPage()).targets).toEqual([]);
  });

  it.each([
    ['originFolderId', '1'],
    ['name', 'a'.repeat(41)],
    ['mode', 'parent'],
    ['displayName', 'a'.repeat(31)],
  ])('for a share with %s = %j', async (field, value) => {
    const client = createClient(server);
    expectError(
      await client.shareFolder({ [field]: value }),
      400,
      'invalid_request',
      `body.${field}`,
    );
    await client.getChanges().expect(404);
  });

  it.each([
    ['since', 'yesterday'],
    ['timeoutSeconds', 56],
    ['timeoutSeconds', 'soon'],
    ['limit', 0],
    ['limit', 5001],
  ])('for changes with %s = %j', async (field, value) => {
    const owner = await createOwner(server);
    expectError(
      await owner.getChanges({ [field]: value }),
      400,
      'invalid_request',
      `query.${field}`,
    );
  });

  it('for a join code with U+0000', async () => {
    expectError(await createClient(server).joinFolder('AB\0'), 400, 'invalid_request', 'body.code');
  });

  it('for a missing device header', async () => {
    const response = await supertest(server.url).get(`/folders/${randomUUID()}/changes`);
    expectError(response, 400, 'invalid_request', 'X-Device-Id');
  });

  it('for a folder id that is not a UUID', async () => {
    const response = await createClient({ url: server.url, folderId: 'varsity' }).getChanges();
    expectError(response, 400, 'invalid_request', 'path.folderId');
  });

  it('for a body id that differs from the path', async () => {
    const { agent, folderId } = await createOwner(server);
    const response = await agent.put(`/folders/${folderId}/reps/${randomUUID()}`).send(buildRep());
    expectError(response, 400, 'invalid_request', 'body.id');
  });

  it.each(['{"code":', '[]', 'null', ''])('for the body %j', async (body) => {
    const response = await supertest(server.url).post('/folders/join').type('json').send(body);
    expectError(response, 400, 'invalid_request', 'body');
  });

  it('for a body that is not the gzip it claims to be', async () => {
    const response = await createClient(server)
      .joinFolder('ABCDEF')
      .set('Content-Encoding', 'gzip');
    expectError(response, 400, 'invalid_request', 'body');
  });
});

describe('text lengths', () => {
  it('count code points', async () => {
    const owner = await createOwner(server);
    const target = buildTarget({ name: '🎀'.repeat(40), note: '🎀'.repeat(200) });
    expect((await owner.putTarget(target)).body).toMatchObject(target);
  });
});
