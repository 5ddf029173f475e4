import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { updateFolder } from '../src/queries/folders.js';
import { normalizeJoinCode } from '../src/rules/join-codes.js';
import { expectError } from './support/assertions.js';
import { buildRep, buildSession, buildTarget } from './support/builders.js';
import { addMember, createClient, createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const DAY_MS = 24 * 60 * 60 * 1000;

describe('sharing a folder', () => {
  it('returns a Crockford base32 code for a request without a body', async () => {
    const { body } = await createClient(server).shareFolder().expect(200);
    expect(body.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
  });

  it('makes the caller the owner', async () => {
    const owner = await createOwner(server);
    expect((await owner.readPage()).members).toEqual([
      { memberId: owner.memberId, displayName: 'Dana', isOwner: true },
    ]);
  });

  it('returns the same code to concurrent repeats', async () => {
    const client = createClient(server);
    const [first, second] = await Promise.all([
      client.shareFolder().expect(200),
      client.shareFolder().expect(200),
    ]);
    expect(second.body.code).toBe(first.body.code);
  });

  it('renews an expired code for 7 days when repeated', async () => {
    const owner = await createOwner(server);
    await updateFolder(server.database, owner.folderId, { code_expires_at: new Date(0) });
    const { body } = await owner.shareFolder();
    expect((Date.parse(body.codeExpiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
    await createClient(server).joinFolder(owner.code).expect(200);
  });

  it('keeps the name and mode when repeated', async () => {
    const owner = await createOwner(server);
    await owner.shareFolder({ name: 'Other', mode: 'athlete' }).expect(200);
    expect((await owner.readPage()).folder).toMatchObject({ name: 'Varsity', mode: 'coach' });
  });
});

describe('joining a folder', () => {
  it('returns the folder as it was shared', async () => {
    const owner = createClient(server);
    const folder = { originFolderId: randomUUID(), name: 'Tumbling', mode: 'athlete' };
    const { code } = (await owner.shareFolder(folder)).body;
    const { body } = await createClient(server).joinFolder(code);
    expect(body).toEqual({ ...folder, folderId: owner.folderId, memberId: expect.any(String) });
  });

  it('accepts the device id in the body alone', async () => {
    const { code, folderId } = await createOwner(server);
    const { body } = await supertest(server.url)
      .post('/folders/join')
      .send({ code, deviceId: randomUUID(), displayName: 'Sam' });
    expect(body.folderId).toBe(folderId);
  });

  it('rejects a device id that differs from the header', async () => {
    const { code } = await createOwner(server);
    const response = await createClient(server).joinFolder(code).set('X-Device-Id', randomUUID());
    expectError(response, 400, 'invalid_request', 'body.deviceId');
  });

  it('ignores case, spaces and hyphens in the code', async () => {
    const { code, folderId } = await createOwner(server);
    const typedCode = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
    expect((await createClient(server).joinFolder(typedCode)).body.folderId).toBe(folderId);
  });

  it('reads O as 0, and I and L as 1', () => {
    expect(normalizeJoinCode('oOiIlL')).toBe('001111');
  });

  it.each(['UUUUUU', 'AB', "' or true --"])(
    'responds with 404 to the unknown code %s',
    async (code) => {
      expectError(await createClient(server).joinFolder(code), 404, 'folder_not_found');
    },
  );

  it('responds with 404 to an expired code', async () => {
    const { code, folderId } = await createOwner(server);
    await updateFolder(server.database, folderId, { code_expires_at: new Date(Date.now() - 1) });
    expectError(await createClient(server).joinFolder(code), 404, 'folder_not_found');
  });

  it('adds no second member when repeated', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await member.joinFolder(owner.code).expect(200);
    expect((await owner.readPage()).members).toHaveLength(2);
  });
});

describe('managing a folder', () => {
  it('shows a new folder name to members', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await owner.renameFolder(' Worlds team ').expect(200);
    expect((await member.readPage()).folder.name).toBe('Worlds team');
  });

  it("shows a member's new display name", async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await member.renameMember('Samira').expect(200);
    expect((await owner.readPage()).members).toContainEqual({
      memberId: member.memberId,
      displayName: 'Samira',
      isOwner: false,
    });
  });

  it('accepts only the new code after a replacement', async () => {
    const owner = await createOwner(server);
    const { body } = await owner.replaceCode();
    expectError(await createClient(server).joinFolder(owner.code), 404, 'folder_not_found');
    await createClient(server).joinFolder(body.code).expect(200);
  });

  it('keeps the new code when a removal is retried', async () => {
    const owner = await createOwner(server);
    const { memberId } = await addMember(owner);
    const first = await owner.removeMember(memberId).expect(200);
    expect((await owner.removeMember(memberId)).body).toEqual(first.body);
  });

  it('keeps the reps of a member who left', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await member.putRep(buildRep());
    await member.leaveFolder().expect(204);
    expect(await owner.readReps()).toHaveLength(1);
  });

  it('does not let the owner leave', async () => {
    const owner = await createOwner(server);
    expectError(await owner.leaveFolder(), 409, 'owner_cannot_leave');
    expectError(await owner.removeMember(owner.memberId), 409, 'owner_cannot_leave');
  });

  it.each(['members', 'reps', 'targets', 'sessions'])(
    'erases its %s on deletion',
    async (tableName) => {
      const owner = await createOwner(server);
      await owner.putRep(buildRep()).expect(200);
      await owner.putTarget(buildTarget()).expect(200);
      await owner.putSession(buildSession()).expect(200);
      await owner.deleteFolder().expect(204);
      const query = server.database.selectFrom(tableName).where('folder_id', '=', owner.folderId);
      expect(await query.selectAll().execute()).toEqual([]);
    },
  );
});
