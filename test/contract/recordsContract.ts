import { randomUUID } from 'node:crypto';

import sortBy from 'lodash/sortBy';

import { buildRepInput, buildTargetInput, type CreateFolder } from './fixtures';

const EARLIER = '2027-01-09T18:00:00.000Z';
const LATER = '2027-01-09T19:00:00.000Z';

export function defineRecordTests(createFolder: CreateFolder) {
  it('stores a repeated rep once, with its first uploader as loggedBy', async () => {
    const { api, owner, member } = await createFolder();
    const rep = buildRepInput({ skillId: randomUUID() });
    await api.putRep(member, rep);
    await api.putRep(owner, rep);
    expect((await api.getChanges(owner, {})).reps).toEqual([{ ...rep, loggedBy: member.memberId }]);
  });

  it('keeps a rep deleted when the deletion arrives first', async () => {
    const { api, member } = await createFolder();
    const rep = buildRepInput();
    await api.putRep(member, { ...rep, deleted: true });
    expect((await api.putRep(member, rep)).deleted).toBe(true);
  });

  it("lets the owner delete a member's rep", async () => {
    const { api, owner, member } = await createFolder();
    const rep = buildRepInput();
    await api.putRep(member, rep);
    expect((await api.putRep(owner, { ...rep, deleted: true })).deleted).toBe(true);
  });

  it("does not let a member delete someone else's rep", async () => {
    const { api, owner, member } = await createFolder();
    const rep = buildRepInput();
    await api.putRep(owner, rep);
    await expect(api.putRep(member, { ...rep, deleted: true })).rejects.toMatchObject({
      status: 403,
      errorCode: 'rep_delete_forbidden',
    });
  });

  it('applies a rep and its deletion from one batch', async () => {
    const { api, member } = await createFolder();
    const rep = buildRepInput();
    await api.putRepBatch(member, [rep, { ...rep, deleted: true }]);
    expect((await api.getChanges(member, {})).reps).toMatchObject([{ id: rep.id, deleted: true }]);
  });

  it('stores the valid reps of a batch and reports the index of an invalid one', async () => {
    const { api, member } = await createFolder();
    const reps = [buildRepInput(), buildRepInput({ loggedByName: '' }), buildRepInput()];
    expect(await api.putRepBatch(member, reps)).toEqual({ rejected: [{ index: 1 }] });
    expect((await api.getChanges(member, {})).reps).toHaveLength(2);
  });

  it('keeps the highest revision of a target', async () => {
    const { api, owner, member } = await createFolder();
    const target = buildTargetInput({ name: 'Arabesque', revision: 3 });
    await api.putTarget(owner, target);
    const stored = await api.putTarget(member, { ...target, name: 'Lib', revision: 2 });
    expect(stored).toEqual({ ...target, updatedBy: owner.memberId });
  });

  it('keeps the edit of the highest memberId within one revision', async () => {
    const { api, owner, member } = await createFolder();
    const [lower, higher] = sortBy([owner, member], 'memberId');
    const target = buildTargetInput({ name: 'Lower' });
    await api.putTarget(lower, target);
    await api.putTarget(higher, { ...target, name: 'Higher' });
    expect((await api.putTarget(lower, target)).name).toBe('Higher');
  });

  it('keeps the stored target when a member repeats a revision', async () => {
    const { api, member } = await createFolder();
    const target = buildTargetInput({ name: 'First' });
    await api.putTarget(member, target);
    expect((await api.putTarget(member, { ...target, name: 'Second' })).name).toBe('First');
  });

  it('keeps the latest non-null endedAt of a session', async () => {
    const { api, owner } = await createFolder();
    const session = { id: randomUUID(), startedAt: EARLIER };
    const versions = [EARLIER, LATER, null, EARLIER].map((endedAt) => ({ ...session, endedAt }));
    await api.putSessionBatch(owner, versions);
    expect((await api.getChanges(owner, {})).sessions).toEqual([{ ...session, endedAt: LATER }]);
  });

  it('keeps the earliest startedAt of a session', async () => {
    const { api, owner } = await createFolder();
    const id = randomUUID();
    for (const startedAt of [LATER, EARLIER, LATER]) {
      await api.putSession(owner, { id, startedAt, endedAt: null });
    }
    expect((await api.getChanges(owner, {})).sessions).toMatchObject([{ startedAt: EARLIER }]);
  });
}
