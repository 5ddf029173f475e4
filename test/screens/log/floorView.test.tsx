import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import { endSession } from '@/lib/services/sessions';
import { updateTarget } from '@/lib/services/targets';
import { pressControl } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { DEFAULT_LABELS } from '@/types/profile';

import {
  confirmEndSession,
  delayWrites,
  readVisibleReps,
  renderGroups,
  renderSkills,
  restartApp,
  seedGroups,
  toggleFloorView,
  WRITE_DELAY_MS,
} from './support';

function expectRound(number: number, buttonLabel: string, hitCount: number) {
  expect(screen.getByText(`Round ${number}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(buttonLabel)).toHaveTextContent(`Logs ${hitCount} hit`, {
    exact: false,
  });
}

async function excludeGroup(name: string) {
  await pressControl(new RegExp(`^${name}, `));
  await pressControl('Leave out this session');
}

describe('the floor view switch', () => {
  it('is absent in athlete mode', async () => {
    await renderSkills();

    expect(screen.queryByLabelText('Floor view')).not.toBeOnTheScreen();
  });

  it('stays on after a restart', async () => {
    const { storage } = await renderGroups({ isFloorViewEnabled: false });
    await toggleFloorView();

    await restartApp(storage);

    expect(screen.getByRole('switch', { name: 'Floor view' })).toBeChecked();
  });

  it('continues the round that was started with the four buttons', async () => {
    await renderGroups({ isFloorViewEnabled: false });
    await tapOutcome('Bobble', 3);

    await toggleFloorView();

    expectRound(1, 'The rest hit', 4);
  });
});

describe('a round of five groups', () => {
  it('takes 1 tap when it is clean', async () => {
    const { storage, groupIds } = await renderGroups();

    await tapOutcome('All hit');

    expect(readVisibleReps(storage)).toMatchObject(
      groupIds.map((targetId) => ({ targetId, outcome: 'hit' })),
    );
    expectRound(2, 'All hit', 5);
  });

  it('takes 2 taps with one miss', async () => {
    await renderGroups();

    await tapOutcome('Bobble, C');
    await tapOutcome('The rest hit');

    expect(screen.getByLabelText('C, 0% · 1 rep')).toBeOnTheScreen();
    expect(screen.getAllByText('100% · 1 rep')).toHaveLength(4);
    expectRound(2, 'All hit', 5);
  });

  it('is stored in one write when it is clean', async () => {
    const { storage } = await renderGroups();
    const setMany = jest.spyOn(storage, 'setMany');

    await tapOutcome('All hit');

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('gets no hit for a group whose cell tap is still being written', async () => {
    const { storage, groupIds } = await renderGroups();
    delayWrites(storage);

    await tapOutcome('Bobble, A');
    await tapOutcome('All hit');
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(readVisibleReps(storage).map((rep) => rep.targetId)).toEqual(groupIds);
  });

  it('gets one rep a group when both of its taps fail and are retried', async () => {
    const { storage, groupIds } = await renderGroups();
    storage.isFull = true;
    await tapOutcome('Bobble, A');
    await tapOutcome('All hit');

    storage.isFull = false;
    await pressControl('Retry');

    expect(readVisibleReps(storage).map((rep) => rep.targetId)).toEqual(groupIds);
  });

  it('is restored by undoing the large button', async () => {
    await renderGroups();
    await tapOutcome('Bobble, C');
    await tapOutcome('The rest hit');

    await pressControl('Undo');

    expectRound(1, 'The rest hit', 4);
    expect(screen.getByLabelText('Bobble, C')).toBeSelected();
  });

  it('words the large button with a custom label', async () => {
    const { storage, services } = await seedGroups();
    await updateProfile(services, { labels: { ...DEFAULT_LABELS, hit: 'Clean' } });

    await renderApp({ storage });

    expect(screen.getByLabelText('All: Clean')).toBeOnTheScreen();
  });

  it('keeps its number when a group is added', async () => {
    await renderGroups();
    await tapOutcome('All hit', 2);

    await pressControl('Add group');
    await pressControl('Group 6');
    await pressControl('Save');

    expectRound(3, 'All hit', 6);
  });
});

describe('a group that is left out', () => {
  it('gets no hit from the large button', async () => {
    const { storage, groupIds } = await renderGroups();
    await excludeGroup('A');

    await tapOutcome('All hit');

    expect(readVisibleReps(storage).map((rep) => rep.targetId)).toEqual(groupIds.slice(1));
  });

  it('stays out after a restart', async () => {
    const { storage } = await renderGroups();
    await excludeGroup('A');
    await tapOutcome('All hit');

    await restartApp(storage);

    expectRound(2, 'All hit', 4);
  });

  it('stays out when the only round is undone', async () => {
    await renderGroups();
    await excludeGroup('A');
    await tapOutcome('All hit');

    await pressControl('Undo');

    expectRound(1, 'All hit', 4);
  });

  it('joins the current round when it is brought back', async () => {
    await renderGroups();
    await excludeGroup('A');
    await tapOutcome('All hit', 2);

    await pressControl('Bring back A');

    expectRound(3, 'All hit', 5);
  });

  it('is back on the floor in the next session', async () => {
    await renderGroups();
    await excludeGroup('A');
    await tapOutcome('All hit');
    await confirmEndSession();
    await pressControl('Back');

    await tapOutcome('All hit');

    expectRound(2, 'All hit', 5);
  });

  it('is left out after a faster clock ended the previous session', async () => {
    const { storage, services, folderId, groupIds, logOutcomes, advanceMinutes } =
      await seedGroups();
    advanceMinutes(5);
    await logOutcomes(groupIds[0], ['hit']);
    await endSession(services, folderId);
    await renderApp({ storage });

    await excludeGroup('A');

    expectRound(1, 'All hit', 4);
  });

  it('disables the large button when it was the last one', async () => {
    await renderGroups();

    for (const name of 'ABCDE') await excludeGroup(name);

    expect(screen.getByLabelText('All hit')).toBeDisabled();
  });
});

it('restoring an archived group does not reopen the rounds that it missed', async () => {
  const { storage, services, folderId, groupIds } = await seedGroups();
  await updateTarget(services, { folderId, targetId: groupIds[0], archived: true });
  await renderApp({ storage });
  for (const name of 'BCDE') await tapOutcome(`Bobble, ${name}`);

  await pressControl('Archived (1)');
  await pressControl('Restore A');
  await pressControl('Back to Log');

  expectRound(2, 'All hit', 5);
});
