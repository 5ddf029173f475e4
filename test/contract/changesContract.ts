import times from 'lodash/times';

import { buildRepInput, type CreateFolder, FOLDER_NOT_FOUND } from './fixtures';

export function defineChangesTests(createFolder: CreateFolder) {
  it('pages through every row once', async () => {
    const { api, owner } = await createFolder();
    const reps = times(3, () => buildRepInput());
    await api.putRepBatch(owner, reps);
    const firstPage = await api.getChanges(owner, { limit: 2 });
    const lastPage = await api.getChanges(owner, { limit: 2, since: firstPage.nextSince });
    expect(firstPage).toMatchObject({ reps: reps.slice(0, 2), hasMore: true, remainingCount: 1 });
    expect(lastPage).toMatchObject({ reps: reps.slice(2), hasMore: false, remainingCount: 0 });
  });

  it('returns a rep again after it is deleted', async () => {
    const { api, owner } = await createFolder();
    const rep = buildRepInput();
    await api.putRep(owner, rep);
    const { nextSince: since } = await api.getChanges(owner, {});
    await api.putRep(owner, { ...rep, deleted: true });
    expect((await api.getChanges(owner, { since })).reps).toMatchObject([{ deleted: true }]);
  });

  it('leaves the cursor as it is after a repeated write', async () => {
    const { api, owner } = await createFolder();
    const rep = buildRepInput();
    await api.putRep(owner, rep);
    const { nextSince: since } = await api.getChanges(owner, {});
    await api.putRep(owner, rep);
    expect(await api.getChanges(owner, { since })).toMatchObject({ reps: [], nextSince: since });
  });

  it('advances the cursor when the folder is renamed', async () => {
    const { api, owner, member } = await createFolder();
    const { nextSince: since } = await api.getChanges(member, {});
    await api.renameFolder(owner, { name: 'Junior 3' });
    const page = await api.getChanges(member, { since });
    expect(page.folder.name).toBe('Junior 3');
    expect(page.nextSince).not.toBe(since);
  });

  it('advances the cursor when a member is renamed', async () => {
    const { api, owner, member } = await createFolder();
    const { nextSince: since } = await api.getChanges(owner, {});
    const renamedMember = await api.renameMember(member, { displayName: 'Coach Alex' });
    const page = await api.getChanges(owner, { since });
    expect(page.members).toContainEqual({ ...renamedMember, displayName: 'Coach Alex' });
    expect(page.nextSince).not.toBe(since);
  });

  it("answers a long poll with another member's rep", async () => {
    const { api, owner, member } = await createFolder();
    const { nextSince: since } = await api.getChanges(owner, {});
    const rep = buildRepInput();
    const poll = api.getChanges(owner, { since, timeoutSeconds: 25 });
    await api.putRep(member, rep);
    expect((await poll).reps).toMatchObject([rep]);
  });

  it('answers an idle long poll with the same cursor', async () => {
    const { api, owner } = await createFolder();
    const { nextSince: since } = await api.getChanges(owner, {});
    expect((await api.getChanges(owner, { since, timeoutSeconds: 1 })).nextSince).toBe(since);
  });

  it('ends the long poll of a member who is removed', async () => {
    const { api, owner, member } = await createFolder();
    const { nextSince: since } = await api.getChanges(member, {});
    const pollError = api.getChanges(member, { since, timeoutSeconds: 25 }).catch((error) => error);
    await api.removeMember(owner, member.memberId);
    expect(await pollError).toMatchObject(FOLDER_NOT_FOUND);
  });
}
