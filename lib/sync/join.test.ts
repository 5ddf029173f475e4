import { getProfileState } from '@/lib/services/profile';
import {
  createSharedFolder,
  createTestPhone,
  syncPhones,
  type TestPhone,
} from '@/test/api/TestPhone';

import { removeMember } from './invitations';
import { cancelJoin, joinFolder } from './join';
import { listMembers, unshareFolder } from './sharing';

async function downloadMemberNames(owner: TestPhone) {
  await owner.downloadAll();
  return (await listMembers(owner.context, owner.folderId)).map(({ displayName }) => displayName);
}

it('makes the folder active, in the mode that it was shared in', async () => {
  const { owner, member } = await createSharedFolder('coach');
  expect((await getProfileState(member.context)).activeFolder).toMatchObject({
    id: owner.folderId,
    sharing: { mode: 'coach', isOwner: false },
  });
});

it.each([
  ['timeout', { status: 'offline' }],
  [{ status: 200, data: '<html>Sign in</html>' }, { status: 'offline' }],
  [{ status: 404, data: { errorCode: 'folder_not_found' } }, { status: 'not_found' }],
  [{ status: 404, data: 'Not Found' }, { status: 'server_error' }],
  [{ status: 409, data: { errorCode: 'limit_reached' } }, { status: 'folder_full' }],
  [
    { status: 429, headers: { 'retry-after': '60' } },
    { status: 'rate_limited', retryAfterMs: 60_000 },
  ],
  [{ status: 500 }, { status: 'server_error' }],
] as const)('reports %j as %j', async (fault, expectedResult) => {
  const { api, owner } = await createSharedFolder();
  const phone = await createTestPhone(api);
  api.failRequests(fault);
  expect(await joinFolder(phone.context, { code: await owner.getCode() })).toEqual(expectedResult);
});

it('leaves the owner as owner when they enter their own code', async () => {
  const { owner } = await createSharedFolder();
  const result = await joinFolder(owner.context, { code: await owner.getCode() });
  expect(result).toMatchObject({ status: 'joined', folder: { sharing: { isOwner: true } } });
});

it('does not find a folder whose erasure this phone has queued', async () => {
  const { api, owner } = await createSharedFolder();
  const code = await owner.getCode();
  await unshareFolder(owner.context, owner.folderId);
  expect(await joinFolder(owner.context, { code })).toEqual({ status: 'not_found' });
  await owner.uploadAll();
  expect(api.server.folders.size).toBe(0);
});

it('is not undone by a leave request that was still queued', async () => {
  const { owner, member } = await createSharedFolder();
  await unshareFolder(member.context, member.folderId);
  await member.joinAndSync(owner);
  expect(await downloadMemberNames(owner)).toEqual(['Dana', 'Alex']);
});

it('is not undone by a folder_not_found that was in transit', async () => {
  const { api, owner, member } = await createSharedFolder();
  const { memberId } = (await member.getFolder()).sharing;
  await removeMember(owner.context, { folderId: owner.folderId, memberId });
  const heldResponse = api.holdNextResponse();
  const download = member.downloadAll();
  const releaseResponse = await heldResponse;
  await member.joinAndSync(owner);
  releaseResponse();
  await expect(download).rejects.toThrow('status 404');
  expect((await member.getFolder()).sharing).not.toBeNull();
});

describe('when the folder is already on the phone', () => {
  /** Alex left, logged one rep in the private copy and has now entered the code again. */
  async function startRejoin() {
    const { api, owner, member } = await createSharedFolder();
    await unshareFolder(member.context, member.folderId);
    await member.logOutcomes(['hit']);
    await member.uploadAll();
    const result = await joinFolder(member.context, { code: await owner.getCode() });
    return { api, owner, member, result };
  }

  it('asks first and sends nothing meanwhile', async () => {
    const { api, member, result } = await startRejoin();
    await member.syncAll();
    expect(result).toMatchObject({ status: 'needs_confirmation', localFolder: { sharing: null } });
    expect(api.requests.at(-1).path).toBe('/folders/join');
  });

  it('merges both ways after a confirmation', async () => {
    const { owner, member } = await startRejoin();
    await owner.logOutcomes(['bobble']);
    await joinFolder(member.context, { code: await owner.getCode(), shouldMerge: true });
    await syncPhones(owner, member);
    expect(await owner.listReps()).toHaveLength(2);
    expect(await member.listReps()).toHaveLength(2);
  });

  it('leaves again after a cancel', async () => {
    const { owner, member } = await startRejoin();
    await cancelJoin(member.context);
    await member.uploadAll();
    expect(await downloadMemberNames(owner)).toEqual(['Dana']);
  });

  it('leaves again when the app stops before an answer', async () => {
    const { owner, member } = await startRejoin();
    member.restartApp();
    await member.uploadAll();
    expect(await downloadMemberNames(owner)).toEqual(['Dana']);
  });

  it('moves unsent reps to a new sharing of the same folder', async () => {
    const { owner, member } = await createSharedFolder();
    await member.logOutcomes(['hit']);
    await unshareFolder(owner.context, owner.folderId);
    await owner.shareAndSync();
    await member.joinAndSync(owner);
    await owner.downloadAll();
    expect(await owner.listReps()).toMatchObject([{ loggedByName: 'Alex' }]);
  });
});
