import { deleteAllData, getProfileState } from '@/lib/services/profile';
import { FakeApi } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone, syncPhones } from '@/test/api/TestPhone';

import { getInvitation, removeMember, renewInvitation, replaceCode } from './invitations';
import {
  dismissSharingEndedNotice,
  listSharingEndedFolders,
  shareFolder,
  unshareFolder,
} from './sharing';

describe('shareFolder', () => {
  it('has a code only after the first connection', async () => {
    const phone = await createTestPhone(new FakeApi());
    await shareFolder(phone.context, phone.folderId);
    expect(await getInvitation(phone.context, phone.folderId)).toBeNull();
    await phone.uploadAll();
    expect(await phone.getCode()).toHaveLength(6);
  });

  it('keeps the remoteId when it is called twice', async () => {
    const { owner } = await createSharedFolder();
    const expectedFolder = await owner.getFolder();
    await shareFolder(owner.context, owner.folderId);
    expect(await owner.getFolder()).toEqual(expectedFolder);
  });

  it('says that sharing is not set up when the build has no server', async () => {
    const phone = await createTestPhone({ baseUrl: null });
    await expect(shareFolder(phone.context, phone.folderId)).rejects.toThrow('isn’t set up');
  });
});

describe('the invitation', () => {
  it('has the new code after a replacement', async () => {
    const { owner } = await createSharedFolder();
    const oldCode = await owner.getCode();
    await replaceCode(owner.context, owner.folderId);
    expect(await owner.getCode()).not.toBe(oldCode);
  });

  it("is corrected by a renewal after a replacement's response is lost", async () => {
    const { api, owner } = await createSharedFolder();
    api.failRequests('lost_response', { count: 1 });
    await expect(replaceCode(owner.context, owner.folderId)).rejects.toThrow('Couldn’t reach');
    await renewInvitation(owner.context, owner.folderId);
    const [folder] = api.server.folders.values();
    expect(await owner.getCode()).toBe(folder.code);
  });

  it('does not recreate a folder that the server has erased', async () => {
    const { api, owner } = await createSharedFolder();
    api.server.folders.clear();
    await expect(renewInvitation(owner.context, owner.folderId)).rejects.toThrow('status 404');
    expect(api.server.folders.size).toBe(0);
  });
});

describe('unshareFolder', () => {
  it("erases the server's copy for the owner", async () => {
    const { api, owner } = await createSharedFolder();
    await unshareFolder(owner.context, owner.folderId);
    await owner.syncAll();
    expect(api.server.folders.size).toBe(0);
  });

  it('leaves a private copy with its reps on both phones', async () => {
    const { owner, member } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    await syncPhones(owner, member);
    await unshareFolder(owner.context, owner.folderId);
    await expect(syncPhones(owner, member)).rejects.toThrow('status 404');
    for (const phone of [owner, member]) {
      expect(await phone.getFolder()).toMatchObject({ sharing: null, summary: { repCount: 1 } });
    }
  });

  it('deletes the queue, the members and the code', async () => {
    const { owner } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    await unshareFolder(owner.context, owner.folderId);
    expect((await owner.storage.getAllKeys()).filter((key) => key.includes('/sync/'))).toEqual([]);
  });

  it.each([{ status: 200, data: '<html>Sign in</html>' }, { status: 403 }])(
    'repeats the erasure after %j',
    async (fault) => {
      const { api, owner } = await createSharedFolder();
      await unshareFolder(owner.context, owner.folderId);
      api.failRequests(fault, { count: 1 });
      await expect(owner.uploadAll()).rejects.toThrow(`status ${fault.status}`);
      await owner.uploadAll();
      expect(api.server.folders.size).toBe(0);
    },
  );
});

it('keeps the old deviceId after "Delete all data" only until the erasure is delivered', async () => {
  const { api, owner } = await createSharedFolder();
  const { deviceId } = (await getProfileState(owner.context)).profile;
  await deleteAllData(owner.context);
  owner.restartApp();
  await owner.uploadAll();
  expect(api.server.folders.size).toBe(0);
  expect([...owner.storage.values.values()].join()).not.toContain(deviceId);
});

it('keeps the notice for a removed member until it is dismissed', async () => {
  const { owner, member } = await createSharedFolder();
  const { memberId } = (await member.getFolder()).sharing;
  await removeMember(owner.context, { folderId: owner.folderId, memberId });
  await expect(member.downloadAll()).rejects.toThrow('status 404');
  member.restartApp();
  expect(await listSharingEndedFolders(member.context)).toMatchObject([{ id: member.folderId }]);
  await dismissSharingEndedNotice(member.context, member.folderId);
  expect(await listSharingEndedFolders(member.context)).toEqual([]);
});
