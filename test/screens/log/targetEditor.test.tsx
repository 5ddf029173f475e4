import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/test/support/interactions';
import { getCounterLabel, runTargetAction } from '@/test/support/logScreen';
import { renderApp } from '@/test/support/renderApp';

import { renderGroups, renderSkills, seedSkills } from './support';

async function openEditorWithName(name: string) {
  const seeded = await renderSkills();
  await pressControl('Add skill');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return seeded;
}

describe('the target editor', () => {
  it('returns to Log with the new skill active', async () => {
    await openEditorWithName('  Needle ');

    await pressControl('Save');

    expect(screen).toHavePathname('/');
    expect(getCounterLabel()).toMatch(/^Needle this session/);
  });

  it.each([
    ['an empty', '   ', 'Enter a name.'],
    ['a too long', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['a duplicate', 'LIB', 'This folder already has a skill or group with that name.'],
  ])('rejects %s name and keeps the typed text', async (_description, name, expectedMessage) => {
    await openEditorWithName(name);

    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });

  it('saves on a second attempt after a failed write', async () => {
    const { storage } = await openEditorWithName('Needle');
    storage.isFull = true;
    await pressControl('Save');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

    storage.isFull = false;
    await pressControl('Save');

    expect(getCounterLabel()).toContain('Needle');
  });

  it('asks before it discards typed text', async () => {
    await openEditorWithName('Needle');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('fills the name from a suggestion', async () => {
    await openEditorWithName('');

    await pressControl('Heel stretch');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Heel stretch');
  });

  it('does not suggest a skill that the folder has', async () => {
    await openEditorWithName('');

    expect(screen.queryByRole('button', { name: 'Lib' })).not.toBeOnTheScreen();
  });

  it('suggests the next group number after each added group', async () => {
    await renderGroups();
    await pressControl('Add group');

    await pressControl('Group 6');
    await pressControl('Save, add another');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Group 7' })).toBeOnTheScreen();
  });

  it('edits the name and the note', async () => {
    await renderSkills();
    await runTargetAction('Lib', 'longpress');
    await pressControl('Edit');

    fireEvent.changeText(screen.getByDisplayValue('Lib'), 'Left lib');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Eyes up');
    await pressControl('Save');
    await runTargetAction('Left lib', 'longpress');

    expect(screen.getByText('Eyes up')).toBeOnTheScreen();
  });

  it('explains a link to an unknown targetId', async () => {
    const { storage } = await seedSkills();

    await renderApp({ storage, route: '/target-editor?targetId=unknown' });

    expect(screen.getByText('This skill is no longer in this folder.')).toBeOnTheScreen();
  });
});
