import { renameFolder } from '@/lib/services/folders';
import { FakeApi } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone, syncPhones } from '@/test/api/TestPhone';

import { retryFailedItems } from './failedItems';
import { joinFolder } from './join';
import { listSharingEndedFolders, unshareFolder } from './sharing';
import { uploadNextItems } from './upload';

const NEXT_REP_REQUEST = { count: 1, requestPattern: /reps/ };

async function createOwnerWithPendingRep() {
  const api = new FakeApi();
  const phone = await createTestPhone(api);
  await phone.shareAndSync();
  await phone.logOutcomes(['hit']);
  return { api, phone };
}

describe.each([
  ['a timeout', 'timeout'],
  ['a lost response', 'lost_response'],
  ['a 500', { status: 500 }],
  ['a 503', { status: 503, data: { errorCode: 'database_unavailable' } }],
  ['a 408', { status: 408 }],
  ['a 429', { status: 429, data: { errorCode: 'rate_limited' } }],
  ["a proxy's 404", { status: 404, data: 'Not Found' }],
  ['route_not_found', { status: 404, data: { errorCode: 'route_not_found' } }],
  ["a captive portal's 200", { status: 200, data: '<html>Sign in</html>' }],
] as const)('after %s', (_name, fault) => {
  it('keeps the rep pending', async () => {
    const { api, phone } = await createOwnerWithPendingRep();
    api.failRequests(fault, NEXT_REP_REQUEST);
    await expect(phone.uploadAll()).rejects.toThrow('/reps/');
    expect(await phone.getStatus()).toMatchObject({ state: 'pending', pendingCount: 1 });
  });

  it('stores the rep once on the retry', async () => {
    const { api, phone } = await createOwnerWithPendingRep();
    api.failRequests(fault, NEXT_REP_REQUEST);
    await expect(phone.uploadAll()).rejects.toThrow('/reps/');
    await phone.syncAll();
    expect(api.countReps()).toBe(1);
    expect(await phone.listReps()).toHaveLength(1);
  });
});

describe('after folder_not_found', () => {
  it('keeps the reps in a private folder and stores a notice', async () => {
    const { api, phone } = await createOwnerWithPendingRep();
    api.failRequests({ status: 404, data: { errorCode: 'folder_not_found' } });
    await expect(phone.uploadAll()).rejects.toThrow('status 404');
    expect(await phone.listReps()).toHaveLength(1);
    expect(await listSharingEndedFolders(phone.context)).toMatchObject([{ sharing: null }]);
  });
});

describe('after any other 4xx', () => {
  it.each([400, 403, 409, 413])('fails the item on %i and uploads the next', async (status) => {
    const { api, phone } = await createOwnerWithPendingRep();
    api.failRequests({ status }, NEXT_REP_REQUEST);
    await phone.uploadAll();
    await phone.logOutcomes(['bobble']);
    await phone.uploadAll();
    expect(api.listReps()).toMatchObject([{ outcome: 'bobble' }]);
    expect(await phone.listReps()).toHaveLength(2);
    expect(await phone.getStatus()).toMatchObject({ state: 'failed', failedCount: 1 });
  });

  it('fails only the rejected rep of a batch', async () => {
    const { api, owner, member } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    await syncPhones(owner, member);
    await unshareFolder(member.context, member.folderId);
    await member.deleteLastRep();
    await member.logOutcomes(['bobble']);
    await member.joinAndSync(owner);
    expect(api.listReps()).toMatchObject([{ deleted: false }, { outcome: 'bobble' }]);
    expect(await member.getStatus()).toMatchObject({ failedCount: 1, pendingCount: 0 });
  });

  it('uploads more than one batch of failed items on a retry', async () => {
    const { api, phone } = await createOwnerWithPendingRep();
    await phone.logOutcomes(Array(700).fill('hit'));
    api.failRequests({ status: 403 });
    await phone.uploadAll();
    api.clearFaults();
    await retryFailedItems(phone.context, phone.folderId);
    await phone.uploadAll();
    expect(api.countReps()).toBe(701);
    expect(await phone.getStatus()).toMatchObject({ state: 'synced', failedCount: 0 });
  });

  it('does not overwrite a newer folder name on a retry', async () => {
    const { api, owner, member } = await createSharedFolder();
    api.failRequests({ status: 403 }, { count: 1 });
    await renameFolder(owner.context, { folderId: owner.folderId, name: 'Older' });
    await renameFolder(owner.context, { folderId: owner.folderId, name: 'Newer' });
    await owner.uploadAll();
    await retryFailedItems(owner.context, owner.folderId);
    await syncPhones(owner, member);
    expect((await member.getFolder()).name).toBe('Newer');
  });
});

it('keeps the queue across a restart', async () => {
  const { api, phone } = await createOwnerWithPendingRep();
  phone.restartApp();
  await phone.uploadAll();
  expect(api.countReps()).toBe(1);
});

it("keeps an undo that was queued during its rep's upload", async () => {
  const { api, phone } = await createOwnerWithPendingRep();
  await uploadNextItems(phone.context, await phone.getMembership());
  const heldResponse = api.holdNextResponse();
  const upload = phone.uploadAll();
  const releaseResponse = await heldResponse;
  await phone.deleteLastRep();
  releaseResponse();
  await upload;
  expect(api.listReps()).toMatchObject([{ deleted: true }]);
});

it('ignores a response that arrives after leaving and rejoining', async () => {
  const { api, owner, member } = await createSharedFolder();
  await member.logOutcomes(Array(10).fill('hit'));
  const oldMembership = await member.getMembership();
  await uploadNextItems(member.context, oldMembership);
  const heldResponse = api.holdNextResponse();
  const upload = uploadNextItems(member.context, oldMembership);
  const releaseResponse = await heldResponse;

  await unshareFolder(member.context, member.folderId);
  await joinFolder(member.context, { code: await owner.getCode(), shouldMerge: true });
  await member.logOutcomes(['bobble']);
  const expectedStatus = await member.getStatus();
  releaseResponse();
  await upload;
  expect(await member.getStatus()).toEqual(expectedStatus);
});
