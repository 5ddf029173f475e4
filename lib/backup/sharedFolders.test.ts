import { createSharedFolder, syncPhones, TestPhone } from '@/test/api/TestPhone';
import { createBackupText, readStoredProfile, restoreBackupText } from '@/test/support/backups';
import { MemoryStorage } from '@/test/support/MemoryStorage';

/** The owner's hit and the member's bobble, synced, and the member's backup on a new phone. */
async function restoreMemberToNewPhone() {
  const { api, owner, member } = await createSharedFolder();
  await owner.logOutcomes(['hit']);
  await syncPhones(owner, member);
  await member.logOutcomes(['bobble']);
  await syncPhones(owner, member);
  const newPhone = new TestPhone(new MemoryStorage(), api, owner.folderId, owner.targetId);
  await restoreBackupText(newPhone.context, await createBackupText(member.context));
  return { owner, member, newPhone };
}

async function listOutcomes(phone: TestPhone) {
  return (await phone.listReps()).map((rep) => rep.outcome);
}

test('a backup holds no deviceId, memberId, remoteId or join code', async () => {
  const { owner, member } = await restoreMemberToNewPhone();
  const { remoteId, memberId } = (await owner.getFolder()).sharing!;
  const secrets = [
    (await readStoredProfile(owner.storage))!.deviceId,
    memberId!,
    (await member.getFolder()).sharing!.memberId!,
    remoteId,
    await owner.getCode(),
  ];

  const text = await createBackupText(owner.context);

  expect(secrets.filter((secret) => text.includes(`"${secret}"`))).toEqual([]);
});

test('a shared folder is restored to a new phone as a private copy', async () => {
  const { newPhone } = await restoreMemberToNewPhone();
  expect((await newPhone.getFolder()).sharing).toBeNull();
});

test('a restored copy merges on joining, with each rep once', async () => {
  const { owner, newPhone } = await restoreMemberToNewPhone();
  await newPhone.logOutcomes(['major_fall']);

  await newPhone.joinAndSync(owner);
  await owner.syncAll();

  expect(await listOutcomes(owner)).toEqual(['hit', 'bobble', 'major_fall']);
  expect(await listOutcomes(newPhone)).toEqual(['hit', 'bobble', 'major_fall']);
});

test("the user's reps are still their own after restoring and joining", async () => {
  const { owner, newPhone } = await restoreMemberToNewPhone();
  await newPhone.joinAndSync(owner);
  expect(await newPhone.listReps()).toMatchObject([{ isOwnRep: false }, { isOwnRep: true }]);
});

test('a folder that is shared on this phone stays shared', async () => {
  const { owner, newPhone } = await restoreMemberToNewPhone();
  const { sharing } = await owner.getFolder();
  await restoreBackupText(owner.context, await createBackupText(newPhone.context));
  expect((await owner.getFolder()).sharing).toEqual(sharing);
});

test('restoring what a shared folder already holds queues nothing', async () => {
  const { owner } = await restoreMemberToNewPhone();
  await restoreBackupText(owner.context, await createBackupText(owner.context));
  expect((await owner.getStatus()).state).toBe('synced');
});

test('a rep that a restore adds to a shared folder reaches the other phones', async () => {
  const { owner, member, newPhone } = await restoreMemberToNewPhone();
  await newPhone.logOutcomes(['major_fall']);

  await restoreBackupText(member.context, await createBackupText(newPhone.context));
  await syncPhones(member, owner);

  expect(await listOutcomes(owner)).toEqual(['hit', 'bobble', 'major_fall']);
});
