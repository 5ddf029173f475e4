import { fireEvent, screen } from '@testing-library/react-native';

import { updateTarget } from '@/lib/services/targets';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, runTargetAction, tapOutcome } from '@/test/support/logScreen';
import { renderApp } from '@/test/support/renderApp';

import { renderSkills, restartApp, seedSkills } from './support';

function listSkillNames() {
  return screen
    .queryAllByLabelText(/^(Lib|Scorpion|Old lib)$/)
    .map((tile) => tile.props.accessibilityLabel);
}

async function runMenuAction(skillName: string, actionLabel: string) {
  await runTargetAction(skillName, 'longpress');
  await pressControl(actionLabel);
}

describe('the list', () => {
  it.each([
    ['athlete', 'group', 'Add skill'],
    ['coach', 'skill', 'Add group'],
  ] as const)('is empty in %s mode when the folder has only a %s', async (mode, kind, addLabel) => {
    const { storage, addTarget } = await createTestServices({ mode });
    await addTarget('Hidden', kind);

    await renderApp({ storage });

    expect(screen.getByRole('button', { name: addLabel })).toBeOnTheScreen();
    expect(screen.queryByText('Hidden')).not.toBeOnTheScreen();
  });

  it('keeps the active skill after a restart', async () => {
    const { storage } = await renderSkills(['Lib', 'Scorpion']);
    await pressControl('Scorpion');

    await restartApp(storage);

    expect(screen.getByLabelText('Scorpion')).toBeSelected();
  });

  it('is reordered by an accessibility action', async () => {
    await renderSkills(['Lib', 'Scorpion']);

    await runTargetAction('Scorpion', 'moveUp');

    expect(listSkillNames()).toEqual(['Scorpion', 'Lib']);
  });

  it('is reordered from the menu', async () => {
    await renderSkills(['Lib', 'Scorpion']);

    await runMenuAction('Lib', 'Move down');

    expect(listSkillNames()).toEqual(['Scorpion', 'Lib']);
  });
});

describe('deleting a skill', () => {
  it('removes one without reps after a confirmation', async () => {
    await renderSkills(['Lib', 'Scorpion']);

    await runMenuAction('Lib', 'Delete');
    await pressControl('Delete');

    expect(listSkillNames()).toEqual(['Scorpion']);
    expect(screen.queryByLabelText(/^Archived/)).not.toBeOnTheScreen();
  });

  it('offers to archive one that has reps', async () => {
    await renderSkills();
    await tapOutcome('Hit');

    await runMenuAction('Lib', 'Delete');
    await pressControl('Archive');

    expect(screen.getByLabelText('Archived (1)')).toBeOnTheScreen();
  });
});

describe('an archived skill', () => {
  it('is replaced as the active skill by the first listed one', async () => {
    await renderSkills(['Lib', 'Scorpion']);
    await pressControl('Scorpion');

    await runMenuAction('Scorpion', 'Archive');

    expect(getCounterLabel()).toContain('Lib this session');
  });

  it('can be restored', async () => {
    await renderSkills();
    await runMenuAction('Lib', 'Archive');

    await pressControl('Archived (1)');
    await pressControl('Restore Lib');
    await pressControl('Back to Log');

    expect(listSkillNames()).toEqual(['Lib']);
  });

  it('is restored under another name when its own is taken', async () => {
    const { storage, services, folderId, skillIds, addTarget } = await seedSkills();
    await updateTarget(services, { folderId, targetId: skillIds[0]!, archived: true });
    await addTarget('Lib');
    await renderApp({ storage, route: '/archived-targets' });

    await pressControl('Restore Lib');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Old lib');
    await pressControl('Save');
    await pressControl('Back to Log');

    expect(listSkillNames()).toEqual(['Old lib', 'Lib']);
  });
});
