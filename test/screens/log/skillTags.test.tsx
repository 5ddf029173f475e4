import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/support/interactions';
import { runTargetAction, tapOutcome } from '@/test/support/logScreen';
import { renderApp } from '@/test/support/renderApp';

import { readVisibleReps, renderGroups, restartApp, seedGroups, toggleFloorView } from './support';

async function renderGroupsWithSkill({ isFloorViewEnabled = true } = {}) {
  const { storage, addTarget } = await seedGroups({ isFloorViewEnabled });
  const skillId = await addTarget('Full-up', 'skill');
  await renderApp({ storage });
  return { storage, skillId };
}

describe('the skill tag', () => {
  it('is stored on every rep of a round', async () => {
    const { storage, skillId } = await renderGroupsWithSkill();
    await pressControl('Full-up');

    await tapOutcome('Bobble, A');
    await tapOutcome('The rest hit');

    expect(readVisibleReps(storage).map((rep) => rep.skillId)).toEqual(Array(5).fill(skillId));
  });

  it('is cleared by pressing it again', async () => {
    const { storage } = await renderGroupsWithSkill();
    await pressControl('Full-up');

    await pressControl('Full-up');
    await tapOutcome('Hit, A');

    expect(readVisibleReps(storage)).toMatchObject([{ skillId: null }]);
  });

  it('is set to a skill that is added from the floor view', async () => {
    await renderGroups();

    await pressControl('Tag a skill');
    await pressControl('Tick-tock');
    await pressControl('Save');

    expect(screen).toHavePathname('/');
    expect(screen.getByLabelText('Tick-tock')).toBeSelected();
  });

  it('is kept after a restart', async () => {
    const { storage } = await renderGroupsWithSkill();
    await pressControl('Full-up');

    await restartApp(storage);

    expect(screen.getByLabelText('Full-up')).toBeSelected();
  });

  it('is visible in the four-button view while it is set', async () => {
    await renderGroupsWithSkill();
    await pressControl('Full-up');

    await toggleFloorView();

    expect(screen.getByLabelText('Full-up, change skill')).toBeOnTheScreen();
  });

  it('adds nothing to the four-button view while it is unset', async () => {
    await renderGroupsWithSkill({ isFloorViewEnabled: false });

    expect(screen.queryByText(/skill|Full-up/i)).not.toBeOnTheScreen();
  });

  it('can be chosen in the four-button view', async () => {
    const { storage, skillId } = await renderGroupsWithSkill({ isFloorViewEnabled: false });

    await runTargetAction('A', 'longpress');
    await pressControl('Tag a skill');
    await pressControl('Full-up');
    await tapOutcome('Hit');

    expect(readVisibleReps(storage)).toMatchObject([{ skillId }]);
  });

  it('is no longer applied once its skill is archived', async () => {
    const { storage } = await renderGroupsWithSkill();
    await pressControl('Full-up');

    await runTargetAction('Full-up', 'longpress');
    await pressControl('Archive');
    await tapOutcome('Hit, A');

    expect(readVisibleReps(storage)).toMatchObject([{ skillId: null }]);
  });

  it('keeps its skill from being deleted once a rep has it', async () => {
    await renderGroupsWithSkill();
    await pressControl('Full-up');
    await tapOutcome('All hit');

    await runTargetAction('Full-up', 'longpress');
    await pressControl('Delete');

    expect(screen.getByText('Archive Full-up instead?')).toBeOnTheScreen();
  });
});
