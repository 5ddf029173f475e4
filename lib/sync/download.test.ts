import { getCardProgress } from '@/lib/services/cards';
import { deleteFolder, renameFolder } from '@/lib/services/folders';
import { updateProfile } from '@/lib/services/profile';
import { hitStreakKey } from '@/lib/storage/keys';
import { seedHistory } from '@/test/api/seedHistory';
import { createSharedFolder, syncPhones } from '@/test/api/TestPhone';
import { expectFiguresToEqualRecount } from '@/test/support/recount';

import { downloadNextPage, pollChanges } from './download';
import { listMembers, unshareFolder } from './sharing';

describe('a page of changes', () => {
  it('writes nothing when it is empty', async () => {
    const { member } = await createSharedFolder();
    const setMany = jest.spyOn(member.storage, 'setMany');
    await pollChanges(member.context, await member.getMembership());
    expect(setMany).not.toHaveBeenCalled();
  });

  it('reports the progress of a long download', async () => {
    const { owner, member } = await createSharedFolder();
    await seedHistory(owner, { sessionCount: 2, repsPerSession: 599 });
    await owner.uploadAll();
    await downloadNextPage(member.context, await member.getMembership());
    expect(await member.getStatus()).toMatchObject({
      state: 'pending',
      progress: { direction: 'download', completedCount: 500, totalCount: 1200 },
    });
  });

  it('is downloaded again when the app stops between its transactions', async () => {
    const { owner, member } = await createSharedFolder();
    await seedHistory(owner, { sessionCount: 250, repsPerSession: 1 });
    await owner.uploadAll();
    member.storage.remainingWriteCount = 1;
    await expect(member.downloadAll()).rejects.toThrow('setMany failed');
    member.storage.remainingWriteCount = Infinity;
    member.restartApp();
    await member.downloadAll();
    expect(await member.listReps()).toHaveLength(250);
    await expectFiguresToEqualRecount(member.storage);
  });

  it('is ignored when a later request has advanced the cursor', async () => {
    const { api, owner, member } = await createSharedFolder();
    await renameFolder(owner.context, { folderId: owner.folderId, name: 'Older' });
    await owner.uploadAll();
    const heldResponse = api.holdNextResponse();
    const download = downloadNextPage(member.context, await member.getMembership());
    const releaseResponse = await heldResponse;
    await renameFolder(owner.context, { folderId: owner.folderId, name: 'Newer' });
    await syncPhones(owner, member);
    releaseResponse();
    await download;
    expect((await member.getFolder()).name).toBe('Newer');
  });

  it('shows a rep whose session has not arrived', async () => {
    const { api, owner, member } = await createSharedFolder();
    api.failRequests({ status: 400 }, { requestPattern: /sessions/ });
    await owner.logOutcomes(['hit']);
    await syncPhones(owner, member);
    expect(await member.listReps()).toHaveLength(1);
  });

  it("does not revert the owner's pending rename", async () => {
    const { owner, member } = await createSharedFolder();
    await renameFolder(owner.context, { folderId: owner.folderId, name: 'Junior 3' });
    await member.logOutcomes(['hit']);
    await member.uploadAll();
    await owner.downloadAll();
    expect((await owner.getFolder()).name).toBe('Junior 3');
  });

  it('updates the members', async () => {
    const { owner, member } = await createSharedFolder();
    await updateProfile(member.context, { displayName: 'Coach Alex' });
    await syncPhones(owner, member);
    expect(await listMembers(owner.context, owner.folderId)).toMatchObject([
      { displayName: 'Dana', isOwner: true },
      { displayName: 'Coach Alex', isOwner: false },
    ]);
  });
});

describe('a poll', () => {
  it('makes the folder offline from a failure until the next success', async () => {
    const { api, member } = await createSharedFolder();
    const membership = await member.getMembership();
    api.failRequests({ status: 200, data: '<html>Sign in</html>' }, { count: 1 });
    await expect(pollChanges(member.context, membership)).rejects.toThrow('invalid body');
    expect((await member.getStatus()).state).toBe('offline');
    await pollChanges(member.context, membership);
    expect((await member.getStatus()).state).toBe('synced');
  });

  it('does not make the folder offline when it is aborted', async () => {
    const { member } = await createSharedFolder();
    const poll = pollChanges(member.context, await member.getMembership(), {
      signal: AbortSignal.abort(),
    });
    await expect(poll).rejects.toThrow('no response');
    expect((await member.getStatus()).state).toBe('synced');
  });
});

describe('own reps', () => {
  it("do not include another member's, even under the same name", async () => {
    const { owner, member } = await createSharedFolder();
    await updateProfile(member.context, { displayName: 'Dana' });
    await owner.logOutcomes(['hit', 'major_fall']);
    await syncPhones(owner, member);
    expect((await getCardProgress(member.context)).counters.totalReps).toBe(0);
  });

  it('do not include those that this phone uploaded for someone of the same name', async () => {
    const { owner, member } = await createSharedFolder();
    await updateProfile(member.context, { displayName: 'Dana' });
    await member.logOutcomes(['hit']);
    await syncPhones(owner, member);
    await unshareFolder(owner.context, owner.folderId);
    await owner.shareAndSync();
    const { sharing } = await owner.getFolder();
    expect(await owner.listReps()).toMatchObject([{ loggedBy: sharing.memberId, isOwnRep: false }]);
  });

  it('are recognized after deleting the folder and rejoining', async () => {
    const { owner, member } = await createSharedFolder();
    await member.logOutcomes(['hit', 'hit']);
    await owner.logOutcomes(['bobble']);
    await syncPhones(owner, member);
    await deleteFolder(member.context, member.folderId);
    await member.joinAndSync(owner);
    const { counters } = await getCardProgress(member.context);
    expect(counters).toMatchObject({ totalReps: 2, hitStreak: 2 });
  });

  it('do not rebuild the hit streak when the server returns them', async () => {
    const { member } = await createSharedFolder();
    await member.logOutcomes(['hit']);
    const setMany = jest.spyOn(member.storage, 'setMany');
    await member.syncAll();
    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    expect(writtenKeys).not.toContain(hitStreakKey.name);
  });
});
