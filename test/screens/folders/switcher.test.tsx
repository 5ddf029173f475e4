import { screen } from '@testing-library/react-native';

import { createFolder } from '@/lib/services/folders';
import { createTestServices } from '@/test/support/createTestServices';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** "My Practice" with three reps, and an empty, active "Junior 3". */
async function seedFolders() {
  const seeded = await createTestServices({ now: new Date(2020, 0, 7, 18) });
  await seeded.logOutcomes(await seeded.addTarget('Lib'), ['hit', 'hit', 'bobble']);
  await createFolder(seeded.services, 'Junior 3');
  return seeded.storage;
}

async function renderSwitcher() {
  const storage = await seedFolders();
  await renderApp({ storage, route: '/folders' });
  return storage;
}

async function chooseOption(folderName: string, optionLabel: string) {
  await pressControl(`Options for ${folderName}`);
  await pressControl(optionLabel);
}

async function submitNewFolder(name: string) {
  await pressControl('New folder');
  await enterText('Folder name', name);
  await pressControl('Create folder');
}

async function submitDeletion(folderName: string, typedName = folderName) {
  await chooseOption(folderName, 'Delete');
  await enterText('Type the folder name', typedName);
  await pressControl('Delete folder');
}

describe('folder list', () => {
  it('shows the rep count and the date of the last session', async () => {
    await renderSwitcher();

    expect(
      screen.getByRole('button', { name: 'My Practice, 3 reps · Jan 7, 2020' }),
    ).toBeOnTheScreen();
  });

  it('marks the active folder as selected', async () => {
    await renderSwitcher();

    expect(screen.getByLabelText('Junior 3, No reps yet')).toBeSelected();
    expect(screen.getByLabelText(/^My Practice, /)).not.toBeSelected();
  });

  it('opens the pressed folder on Log', async () => {
    await renderSwitcher();

    await pressControl(/^My Practice, /);

    expect(screen.getByLabelText('My Practice, switch folder')).toBeOnTheScreen();
  });

  it('stays open and reports a selection that was not saved', async () => {
    const storage = await renderSwitcher();
    storage.isFull = true;

    await pressControl(/^My Practice, /);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/folders');
  });

  it('reports a folder that can be neither read nor recounted', async () => {
    const storage = await seedFolders();
    for (const key of storage.values.keys()) {
      if (/(summary|sessionCount)$/.test(key)) storage.values.set(key, '{');
    }

    await renderApp({ storage, route: '/folders' });

    expect(screen.getByText('Couldn’t load your folders')).toBeOnTheScreen();
  });
});

describe('new folder', () => {
  it('opens on Log under its trimmed name', async () => {
    await renderSwitcher();

    await submitNewFolder('  Senior Coed 5 ');

    expect(screen.getByLabelText('Senior Coed 5, switch folder')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '  ', 'Enter a folder name.'],
    ['41-character', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects a %s name and keeps the input', async (_description, name, expectedMessage) => {
    await renderSwitcher();

    await submitNewFolder(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Folder name')).toHaveProp('value', name);
  });

  it('keeps the input after a failed write', async () => {
    const storage = await renderSwitcher();
    storage.isFull = true;

    await submitNewFolder('Youth 2');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Youth 2');
  });

  it('asks before discarding a typed name', async () => {
    await renderSwitcher();
    await pressControl('New folder');
    await enterText('Folder name', 'Youth 2');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('shows the new name in the list', async () => {
    await renderSwitcher();

    await chooseOption('My Practice', 'Rename');
    await enterText('Folder name', 'Open gym');
    await pressControl('Save');

    expect(screen.getByLabelText(/^Open gym, 3 reps/)).toBeOnTheScreen();
  });

  it('reports an unknown folderId', async () => {
    await renderApp({ storage: await seedFolders(), route: '/folder-editor?folderId=unknown' });

    expect(screen.getByText('This folder isn’t on your phone anymore.')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('says how many reps are deleted', async () => {
    await renderSwitcher();

    await chooseOption('My Practice', 'Delete');

    expect(screen.getByText('This deletes the folder and its 3 reps for good.')).toBeOnTheScreen();
  });

  it('removes the folder once its name is typed, in any letter case', async () => {
    await renderSwitcher();

    await submitDeletion('My Practice', 'my practice');

    expect(screen.getAllByLabelText(/^Options for /)).toHaveLength(1);
    expect(screen.getByLabelText('Options for Junior 3')).toBeOnTheScreen();
  });

  it('accepts a straight apostrophe for a curly one', async () => {
    const { services, storage } = await createTestServices();
    await createFolder(services, 'Dana’s team');
    await renderApp({ storage, route: '/folders' });

    await submitDeletion('Dana’s team', "Dana's team");

    expect(screen.getByLabelText(/^My Practice, /)).toBeSelected();
  });

  it('keeps the folder when another name is typed', async () => {
    await renderSwitcher();

    await submitDeletion('My Practice', 'Junior 3');

    expect(screen.getByText('Type “My Practice” to delete it.')).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(screen.getByLabelText(/^My Practice, 3 reps/)).toBeOnTheScreen();
  });

  it('leaves an empty "My Practice" after the last folder', async () => {
    await renderSwitcher();

    await submitDeletion('My Practice');
    await submitDeletion('Junior 3');

    expect(screen.getByLabelText('My Practice, No reps yet')).toBeSelected();
  });

  it('deletes exported files from the cache directory', async () => {
    const { device } = await renderApp({ storage: await seedFolders(), route: '/folders' });
    await device.createTextFile('my-practice.csv');

    await submitDeletion('My Practice');

    expect(device.files.size).toBe(0);
  });

  it('reports a failed write in the dialog', async () => {
    const storage = await renderSwitcher();
    storage.isFull = true;

    await submitDeletion('My Practice');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  });
});
