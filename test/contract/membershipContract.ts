import { randomUUID } from 'node:crypto';

import { buildRepInput, type CreateFolder, FOLDER_NOT_FOUND, joinWithNewDevice } from './fixtures';

export function defineMembershipTests(createFolder: CreateFolder) {
  it('returns the same code when the owner shares again', async () => {
    const { api, owner, code } = await createFolder();
    expect(await api.shareFolder(owner, {})).toMatchObject({ code, memberId: owner.memberId });
  });

  it('describes the folder to a device that joins', async () => {
    const { api, code, details } = await createFolder();
    expect(await joinWithNewDevice(api, code)).toMatchObject(details);
  });

  it('ignores case and hyphens in a code', async () => {
    const { api, code, details } = await createFolder();
    const typedCode = `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase();
    expect(await joinWithNewDevice(api, typedCode)).toMatchObject(details);
  });

  it('rejects a code that was replaced', async () => {
    const { api, owner, code } = await createFolder();
    await api.replaceCode(owner);
    await expect(joinWithNewDevice(api, code)).rejects.toMatchObject(FOLDER_NOT_FOUND);
  });

  it('gives a device the same memberId when it rejoins', async () => {
    const { api, member, code } = await createFolder();
    await api.leaveFolder(member);
    const joined = await api.joinFolder({ code, deviceId: member.deviceId, displayName: 'Alex' });
    expect(joined.memberId).toBe(member.memberId);
  });

  it('hides the folder from a non-member', async () => {
    const { api, owner } = await createFolder();
    const nonMember = { ...owner, deviceId: randomUUID() };
    await expect(api.getChanges(nonMember, {})).rejects.toMatchObject(FOLDER_NOT_FOUND);
    await expect(api.putRep(nonMember, buildRepInput())).rejects.toMatchObject(FOLDER_NOT_FOUND);
  });

  it('answers a repeated leave with folder_not_found', async () => {
    const { api, member } = await createFolder();
    await api.leaveFolder(member);
    await expect(api.leaveFolder(member)).rejects.toMatchObject(FOLDER_NOT_FOUND);
  });

  it('denies access to a removed member', async () => {
    const { api, owner, member } = await createFolder();
    await api.removeMember(owner, member.memberId);
    await expect(api.getChanges(member, {})).rejects.toMatchObject(FOLDER_NOT_FOUND);
  });

  it('replaces the code when a member is removed', async () => {
    const { api, owner, member, code } = await createFolder();
    expect((await api.removeMember(owner, member.memberId)).code).not.toBe(code);
  });

  it('denies access to everyone after the folder is erased', async () => {
    const { api, owner, member } = await createFolder();
    await api.deleteFolder(owner);
    await expect(api.getChanges(member, {})).rejects.toMatchObject(FOLDER_NOT_FOUND);
    await expect(api.deleteFolder(owner)).rejects.toMatchObject(FOLDER_NOT_FOUND);
  });

  it("refuses the owner's operations to a member", async () => {
    const { api, owner, member } = await createFolder();
    const ownerOnly = { status: 403, errorCode: 'owner_only' };
    await expect(api.shareFolder(member, {})).rejects.toMatchObject(ownerOnly);
    await expect(api.renameFolder(member, { name: 'Mine' })).rejects.toMatchObject(ownerOnly);
    await expect(api.replaceCode(member)).rejects.toMatchObject(ownerOnly);
    await expect(api.removeMember(member, owner.memberId)).rejects.toMatchObject(ownerOnly);
    await expect(api.deleteFolder(member)).rejects.toMatchObject(ownerOnly);
  });

  it('does not let the owner leave', async () => {
    const { api, owner } = await createFolder();
    await expect(api.leaveFolder(owner)).rejects.toMatchObject({ errorCode: 'owner_cannot_leave' });
  });
}
