import { describe, expect, it } from 'vitest';
import { updateFolder } from '../src/queries/folders.js';
import { expectError } from './support/assertions.js';
import { buildRep, buildReps, buildSession, buildTarget } from './support/builders.js';
import { addMember, createOwner } from './support/client.js';
import { openLongPoll, startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('reading changes', () => {
  it('returns only the records written after since', async () => {
    const owner = await createOwner(server);
    await owner.putRep(buildRep());
    const { nextSince } = await owner.readPage();
    const backdatedRep = buildRep({ at: '2020-01-01T00:00:00.000Z' });
    await owner.putRep(backdatedRep);
    expect((await owner.readPage({ since: nextSince })).reps).toMatchObject([backdatedRep]);
  });

  it('returns everything since the epoch', async () => {
    const owner = await createOwner(server);
    await owner.putRepBatch(buildReps(2));
    expect((await owner.readPage({ since: '1970-01-01T00:00:00Z' })).reps).toHaveLength(2);
  });

  it('returns a rep again once it is deleted', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRep(rep);
    const { nextSince } = await owner.readPage();
    await owner.putRep({ ...rep, deleted: true });
    expect((await owner.readPage({ since: nextSince })).reps).toMatchObject([{ deleted: true }]);
  });

  it('does not advance the cursor for a repeated write', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRep(rep);
    const { nextSince } = await owner.readPage();
    await owner.putRep(rep);
    expect(await owner.readPage({ since: nextSince })).toMatchObject({ reps: [], nextSince });
  });

  it('advances a cursor that is ahead of the clock', async () => {
    const owner = await createOwner(server);
    await updateFolder(server.database, owner.folderId, { last_change_ms: Date.now() + 600_000 });
    const { nextSince } = await owner.readPage();
    await owner.putRep(buildRep());
    expect((await owner.readPage({ since: nextSince })).reps).toHaveLength(1);
  });

  it("rewinds a since that is ahead of the folder's cursor", async () => {
    const owner = await createOwner(server);
    const { nextSince } = await owner.readPage();
    expect(await owner.readPage({ since: '2999-01-01T00:00:00Z' })).toMatchObject({ nextSince });
  });

  it('pages through reps, targets and sessions in write order', async () => {
    const owner = await createOwner(server);
    const [target, reps, session] = [buildTarget(), buildReps(4), buildSession()];
    await owner.putTarget(target);
    await owner.putRepBatch(reps);
    await owner.putSession(session);
    expect(await owner.readAllPages({ limit: 2 })).toMatchObject([
      { targets: [target], reps: [reps[0]], sessions: [], hasMore: true },
      { targets: [], reps: [reps[1], reps[2]], sessions: [], hasMore: true },
      { targets: [], reps: [reps[3]], sessions: [session], hasMore: false },
    ]);
  });

  it('tells how many rows remain after each page', async () => {
    const owner = await createOwner(server);
    await owner.putRepBatch(buildReps(5));
    await addMember(owner);
    await owner.putSessionBatch([buildSession(), buildSession()]);
    const pages = await owner.readAllPages({ limit: 3 });
    expect(pages.map((page) => page.remainingCount)).toEqual([4, 1, 0]);
  });
});

describe('a long poll', () => {
  it('returns existing changes without waiting', async () => {
    const owner = await createOwner(server);
    await owner.putRep(buildRep());
    const { body } = await owner.getChanges({ timeoutSeconds: 55 }).timeout(30_000);
    expect(body.reps).toHaveLength(1);
  });

  it('returns an empty page at its timeout', async () => {
    const owner = await createOwner(server);
    const { nextSince } = await owner.readPage();
    const page = await owner.readPage({ since: nextSince, timeoutSeconds: 1 });
    expect(page).toMatchObject({ reps: [], nextSince, hasMore: false });
  });

  it("wakes for another member's rep", async () => {
    const owner = await createOwner(server);
    const poll = await openLongPoll(await addMember(owner));
    const rep = buildRep();
    await owner.putRep(rep);
    expect((await poll.response).body.reps).toMatchObject([rep]);
  });

  it('wakes when a member joins', async () => {
    const owner = await createOwner(server);
    const poll = await openLongPoll(owner);
    await addMember(owner);
    expect((await poll.response).body.members).toHaveLength(2);
  });

  it('wakes when the folder is renamed', async () => {
    const owner = await createOwner(server);
    const poll = await openLongPoll(await addMember(owner));
    await owner.renameFolder('Worlds team');
    expect((await poll.response).body.folder.name).toBe('Worlds team');
  });

  it('ends with 404 when its member is removed', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    const poll = await openLongPoll(member);
    await owner.removeMember(member.memberId);
    expectError(await poll.response, 404, 'folder_not_found');
  });

  it('ends with 404 when the folder is deleted', async () => {
    const owner = await createOwner(server);
    const poll = await openLongPoll(await addMember(owner));
    await owner.deleteFolder();
    expectError(await poll.response, 404, 'folder_not_found');
  });
});
