import { screen } from '@testing-library/react-native';

import { createBackupText, createSeededServices } from '@/test/support/backups';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { MemoryStorage } from '@/test/support/MemoryStorage';
import { readRawReps } from '@/test/support/recount';
import { advanceTime, renderApp } from '@/test/support/renderApp';

/** Longer than the yields of all progress reports together. */
const TASK_DURATION_MS = 100;

let backupText: string;
let sourceStorage: MemoryStorage;

beforeAll(async () => {
  const { services, storage } = await createSeededServices();
  backupText = await createBackupText(services);
  sourceStorage = storage;
});

async function runTask(buttonName: string) {
  await pressControl(buttonName);
  await advanceTime(TASK_DURATION_MS);
}

/** Opens the restore screen from Settings, or from first launch when `storage` is empty. */
async function pickFile(text: string, storage?: MemoryStorage) {
  storage ??= (await createTestServices()).storage;
  const { device } = await renderApp({ storage, route: '/settings' });
  device.setPickedFile('backup.jsonl', text);
  await pressControl('Restore a backup');
  await runTask('Choose a file');
  return device;
}

describe('"Back up" in Settings', () => {
  it('passes one backup file to the share sheet', async () => {
    const { storage } = await createSeededServices();
    const { device } = await renderApp({ storage, route: '/settings' });
    await runTask('Back up');
    expect(device.sharedFiles).toMatchObject([
      { type: 'backup', text: expect.stringContaining('"name":"Alternates"') },
    ]);
  });

  it('shows when it was last done', async () => {
    await renderApp({ storage: (await createTestServices()).storage, route: '/settings' });
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    await runTask('Back up');
    expect(screen.getByText(/^Last made: Today/)).toBeOnTheScreen();
  });
});

describe('a picked file', () => {
  it('is shown with what it holds', async () => {
    await pickFile(backupText);
    expect(screen.getByText('Zoë’s backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps: 6')).toBeOnTheScreen();
  });

  it('is not stored before the restore is confirmed', async () => {
    const { storage } = await pickFile(backupText, new MemoryStorage());
    expect(storage.values.size).toBe(0);
  });

  it('is rejected with the cause when it is truncated', async () => {
    await pickFile(backupText.slice(0, -40));
    expect(screen.getByRole('alert')).toHaveTextContent(/cut off before its end/);
  });

  it('stays selected when a second picker is cancelled', async () => {
    const device = await pickFile(backupText);
    device.pickedFile = null;
    await runTask('Choose another file');
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});

describe('a restore', () => {
  it('at first launch leads to Log with the labels of the backup', async () => {
    await pickFile(backupText, new MemoryStorage());
    await runTask('Restore');
    await runTask('Done');
    expect(screen).toHavePathname('/');
    expect(screen.getByLabelText('Stuck')).toBeOnTheScreen();
  });

  it('from Settings stores the reps of the backup', async () => {
    const { storage } = await pickFile(backupText);
    await runTask('Restore');
    expect(readRawReps(storage)).toEqual(readRawReps(sourceStorage));
  });

  it('reports full storage', async () => {
    const { storage } = await pickFile(backupText);
    storage.isFull = true;
    await runTask('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t finish.*out of space/);
  });

  it('succeeds on retry once storage has room', async () => {
    const { storage } = await pickFile(backupText);
    storage.isFull = true;
    await runTask('Restore');
    storage.isFull = false;
    await runTask('Try again');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('keeps its progress on screen when Close is pressed', async () => {
    const { storage } = await pickFile(backupText);
    storage.readDelay = new Promise(() => {});
    await runTask('Restore');
    await pressControl('Close');
    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
  });
});
