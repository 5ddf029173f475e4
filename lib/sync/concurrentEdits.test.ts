import { endSession, listSessions } from '@/lib/services/sessions';
import { createTarget, listTargets, updateTarget } from '@/lib/services/targets';
import { createSharedFolder, syncPhones, type TestPhone } from '@/test/api/TestPhone';

import { unshareFolder } from './sharing';

const TEN_MINUTES_MS = 600_000;

function renameTarget({ context, folderId, targetId }: TestPhone, name: string) {
  return updateTarget(context, { folderId, targetId, name });
}

async function listTargetNames({ context, folderId }: TestPhone) {
  return (await listTargets(context, folderId)).map(({ displayName }) => displayName).sort();
}

describe('targets', () => {
  it('converge after both phones edit one offline', async () => {
    const { owner, member } = await createSharedFolder();
    await renameTarget(owner, 'Arabesque');
    await renameTarget(member, 'Scorpion');
    await syncPhones(owner, member);
    expect(await listTargetNames(member)).toEqual(await listTargetNames(owner));
  });

  it('converge when both edits date from an earlier sharing', async () => {
    const { owner, member } = await createSharedFolder();
    await renameTarget(owner, 'Arabesque');
    await renameTarget(member, 'Scorpion');
    await unshareFolder(owner.context, owner.folderId);
    await owner.shareAndSync();
    await member.joinAndSync(owner);
    await owner.downloadAll();
    expect(await listTargetNames(member)).toEqual(await listTargetNames(owner));
  });

  it('are both kept when two phones create the same name', async () => {
    const { owner, member } = await createSharedFolder();
    for (const { context, folderId } of [owner, member]) {
      await createTarget(context, { folderId, kind: 'skill', name: 'Cupie', note: '' });
    }
    await syncPhones(owner, member);
    expect(await listTargetNames(member)).toEqual(['Cupie', 'Cupie (2)', 'Lib']);
  });
});

describe('sessions', () => {
  it('that two offline phones opened are one practice', async () => {
    const { owner, member } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    await member.logOutcomes(['hit']);
    await syncPhones(owner, member);
    expect(await listSessions(member.context, member.folderId)).toMatchObject([
      { counts: { hit: 2 } },
    ]);
  });

  it('end on every phone when the clock of the one that ends them is behind', async () => {
    const { owner, member } = await createSharedFolder();
    member.clockOffsetMs = -TEN_MINUTES_MS;
    await owner.logOutcomes(['hit']);
    await syncPhones(owner, member);
    await endSession(member.context, member.folderId);
    await member.logOutcomes(['bobble']);
    await syncPhones(owner, member);
    expect(await listSessions(owner.context, owner.folderId)).toMatchObject([
      { counts: { hit: 1, bobble: 0 }, isEndedByUser: true },
      { counts: { hit: 0, bobble: 1 }, isEndedByUser: false },
    ]);
  });

  it('are extended by a phone that kept logging after another ended them', async () => {
    const { owner, member } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    await syncPhones(owner, member);
    await endSession(owner.context, owner.folderId);
    member.clockOffsetMs = TEN_MINUTES_MS;
    await member.logOutcomes(['hit']);
    await syncPhones(owner, member);
    expect(await listSessions(owner.context, owner.folderId)).toMatchObject([
      { counts: { hit: 2 }, isEndedByUser: false },
    ]);
  });
});
