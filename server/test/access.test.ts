import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildRep, buildSession, buildTarget } from './support/builders.js';
import { addMember, createClient, createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const OWNER_CALLS = {
  shareFolder: (client) => client.shareFolder(),
  renameFolder: (client) => client.renameFolder('Renamed'),
  replaceCode: (client) => client.replaceCode(),
  removeMember: (client) => client.removeMember(randomUUID()),
  deleteFolder: (client) => client.deleteFolder(),
};

const FOLDER_CALLS = {
  ...OWNER_CALLS,
  getChanges: (client) => client.getChanges(),
  putRep: (client) => client.putRep(buildRep()),
  putRepBatch: (client) => client.putRepBatch([buildRep()]),
  putTarget: (client) => client.putTarget(buildTarget()),
  putSession: (client) => client.putSession(buildSession()),
  putSessionBatch: (client) => client.putSessionBatch([buildSession()]),
  renameMember: (client) => client.renameMember('Renamed'),
  leaveFolder: (client) => client.leaveFolder(),
};

describe('a non-member', () => {
  it.each(Object.entries(FOLDER_CALLS))(
    'gets 404 from %s and changes nothing',
    async (_name, sendRequest) => {
      const owner = await createOwner(server);
      const expectedPage = await owner.readPage();
      const nonMember = createClient({ url: server.url, folderId: owner.folderId });
      expectError(await sendRequest(nonMember), 404, 'folder_not_found');
      expect(await owner.readPage()).toEqual(expectedPage);
    },
  );

  it('gets the same response as for a folder that does not exist', async () => {
    const { url, folderId } = await createOwner(server);
    const existing = await createClient({ url, folderId }).getChanges().expect(404);
    const missing = await createClient({ url }).getChanges().expect(404);
    expect(existing.body).toEqual(missing.body);
  });

  it("cannot use a member's memberId as a device id", async () => {
    const { url, folderId, memberId } = await createOwner(server);
    const response = await createClient({ url, folderId, deviceId: memberId }).getChanges();
    expectError(response, 404, 'folder_not_found');
  });
});

describe('a removed member', () => {
  it.each(Object.entries(FOLDER_CALLS))('gets 404 from %s', async (_name, sendRequest) => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await owner.removeMember(member.memberId).expect(200);
    expectError(await sendRequest(member), 404, 'folder_not_found');
  });

  it('cannot join again with the old code', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await owner.removeMember(member.memberId).expect(200);
    expectError(await member.joinFolder(owner.code), 404, 'folder_not_found');
  });
});

describe('a member', () => {
  it.each(Object.entries(OWNER_CALLS))('gets 403 from %s', async (_name, sendRequest) => {
    const member = await addMember(await createOwner(server));
    expectError(await sendRequest(member), 403, 'owner_only');
  });

  it('loses access after leaving', async () => {
    const member = await addMember(await createOwner(server));
    await member.leaveFolder().expect(204);
    expectError(await member.getChanges(), 404, 'folder_not_found');
  });
});
