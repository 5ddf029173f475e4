import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { hasFolderWith, updateFolder } from '../src/queries/folders.js';
import { eraseIdleFolders } from '../src/services/retention.js';
import { buildRep } from './support/builders.js';
import { addMember, createClient, createOwner } from './support/client.js';
import { startServerProcess } from './support/server-process.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const { database } = server;

async function createIdleOwner(idleInterval) {
  const owner = await createOwner(server);
  await owner.putRep(buildRep()).expect(200);
  await updateFolder(database, owner.folderId, {
    last_contact_at: sql`now() - ${idleInterval}::interval`,
  });
  return owner;
}

describe('retention', () => {
  it('erases a folder without contact for over 12 months', async () => {
    const { folderId } = await createIdleOwner('12 months 1 day');
    await eraseIdleFolders(database);
    expect(await hasFolderWith(database, 'id', folderId)).toBe(false);
  });

  it('keeps a folder one day short of 12 months', async () => {
    const owner = await createIdleOwner('12 months -1 day');
    await eraseIdleFolders(database);
    expect(await owner.readReps()).toHaveLength(1);
  });

  it.each([
    ['read', (owner) => owner.getChanges()],
    ['write', (owner) => owner.putRep(buildRep())],
    ['join', (owner) => addMember(owner)],
  ])("counts a member's %s as contact", async (_name, sendRequest) => {
    const owner = await createIdleOwner('13 months');
    await sendRequest(owner);
    await eraseIdleFolders(database);
    expect(await hasFolderWith(database, 'id', owner.folderId)).toBe(true);
  });

  it("does not count a non-member's request as contact", async () => {
    const { url, folderId } = await createIdleOwner('13 months');
    await createClient({ url, folderId }).getChanges();
    await eraseIdleFolders(database);
    expect(await hasFolderWith(database, 'id', folderId)).toBe(false);
  });

  it('runs when a server process starts', async () => {
    const { folderId } = await createIdleOwner('13 months');
    await startServerProcess();
    await expect.poll(() => hasFolderWith(database, 'id', folderId)).toBe(false);
  });
});
