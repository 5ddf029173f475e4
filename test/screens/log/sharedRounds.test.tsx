import { act, screen } from '@testing-library/react-native';

import { getCurrentRound } from '@/lib/rounds/currentRound';
import { logReps } from '@/lib/services/logReps';
import { getLogSnapshot } from '@/lib/services/logSnapshot';
import { FakeApi } from '@/test/api/FakeApi';
import { createTestPhone, TestPhone } from '@/test/api/TestPhone';
import { pressControl } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

import { readVisibleReps, seedGroups } from './support';

const SYNC_DURATION_MS = 2000;

/** Renders the owner's floor view of a folder that `assistant` has joined. */
async function renderSharedFloor() {
  const api = new FakeApi();
  const { storage, folderId, groupIds, addTarget } = await seedGroups();
  const skillId = await addTarget('Full-up', 'skill');
  const owner = new TestPhone(storage, api, folderId, groupIds[0]!);
  const assistant = await createTestPhone(api, { displayName: 'Alex' });
  await owner.shareAndSync();
  await assistant.joinAndSync(owner);
  await renderApp({ storage, apiAdapter: api.adapter });
  return { storage, groupIds, skillId, assistant };
}

async function downloadRound(phone: TestPhone) {
  await advanceTime(SYNC_DURATION_MS);
  await phone.downloadAll();
  const { reps, targets } = await getLogSnapshot(phone.context, phone.folderId);
  return getCurrentRound(reps, targets, []);
}

describe('rounds in a shared folder', () => {
  it('arrive on a second phone', async () => {
    const { groupIds, assistant } = await renderSharedFloor();

    await tapOutcome('All hit');
    await tapOutcome('Bobble, A');

    expect(await downloadRound(assistant)).toMatchObject({
      number: 2,
      remainingGroupIds: groupIds.slice(1),
    });
  });

  it('are restored on a second phone by an undo', async () => {
    const { groupIds, assistant } = await renderSharedFloor();
    await tapOutcome('Bobble, A');
    await tapOutcome('The rest hit');
    expect(await downloadRound(assistant)).toMatchObject({ number: 2 });

    await pressControl('Undo');

    expect(await downloadRound(assistant)).toMatchObject({
      number: 1,
      remainingGroupIds: groupIds.slice(1),
    });
  });

  it('keep their skill tag on a second phone', async () => {
    const { skillId, assistant } = await renderSharedFloor();
    await pressControl('Full-up');

    await tapOutcome('All hit');
    await downloadRound(assistant);

    expect((await assistant.listReps()).map((rep) => rep.skillId)).toEqual(Array(5).fill(skillId));
  });

  it('get no hit for a group that a second phone has logged', async () => {
    const { storage, groupIds, assistant } = await renderSharedFloor();
    await assistant.logOutcomes(['major_fall']);
    await act(() => assistant.uploadAll());
    await advanceTime(SYNC_DURATION_MS);
    expect(screen.getByLabelText('Major fall, A')).toBeSelected();

    await tapOutcome('The rest hit');

    expect(readVisibleReps(storage).map((rep) => rep.targetId)).toEqual(groupIds);
  });
});

it("a phone that has chosen no skill tag uses the other phone's", async () => {
  const { storage, groupIds, skillId, assistant } = await renderSharedFloor();
  const entries = [{ targetId: groupIds[0], outcome: 'hit', skillId }];
  await logReps(assistant.context, { folderId: assistant.folderId, entries });
  await act(() => assistant.uploadAll());
  await advanceTime(SYNC_DURATION_MS);

  await tapOutcome('Bobble, B');

  expect(readVisibleReps(storage).at(-1)).toMatchObject({ outcome: 'bobble', skillId });
});
