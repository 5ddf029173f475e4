import { screen } from '@testing-library/react-native';

import { updateProfile, type ProfileChanges } from '@/lib/services/profile';
import { DATA_PREFIX } from '@/lib/storage/keys';
import { readStoredProfile } from '@/test/support/backups';
import { createTestServices } from '@/test/support/createTestServices';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { DEFAULT_LABELS } from '@/types/profile';

async function renderSettings(initialSettings: ProfileChanges = {}) {
  const { services, storage } = await createTestServices({ displayName: 'Sam' });
  await updateProfile(services, initialSettings);
  const { device } = await renderApp({ route: '/settings', storage });
  const readProfile = () => readStoredProfile(storage);
  return { device, storage, readProfile };
}

describe('preferences', () => {
  it('saves the mode', async () => {
    const { readProfile } = await renderSettings();
    await pressControl(/^Coach/, 'radio');
    expect(screen.getByRole('radio', { name: /^Coach/ })).toBeChecked();
    expect(await readProfile()).toMatchObject({ mode: 'coach' });
  });

  it('saves the week start day', async () => {
    const { readProfile } = await renderSettings();
    await pressControl('Week starts on, Sunday');
    await pressControl('Monday');
    expect(screen.getByRole('button', { name: 'Week starts on, Monday' })).toBeOnTheScreen();
    expect(await readProfile()).toMatchObject({ weekStart: 1 });
  });

  it('saves the season start month', async () => {
    const { readProfile } = await renderSettings();
    await pressControl('Season starts in, May');
    await pressControl('August');
    expect(await readProfile()).toMatchObject({ seasonStartMonth: 7 });
  });

  it('saves the switch that hides Dubious cards', async () => {
    const { readProfile } = await renderSettings();
    await pressControl('Hide Dubious cards', 'switch');
    expect(await readProfile()).toMatchObject({ hideDubiousCards: true });
  });

  it('reports a failed save and keeps the stored value', async () => {
    const { storage } = await renderSettings();
    storage.isFull = true;
    await pressControl(/^Coach/, 'radio');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Athlete/ })).toBeChecked();
  });
});

describe('the display name form', () => {
  async function editDisplayName(name: string) {
    const result = await renderSettings();
    await pressControl('Display name, Sam');
    await enterText('Your name', name);
    return result;
  }

  it('saves the name and returns to Settings', async () => {
    await editDisplayName('Coach Dana');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Display name, Coach Dana' })).toBeOnTheScreen();
  });

  it('rejects an empty name', async () => {
    await editDisplayName('');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  });

  it('keeps the typed name after a failed save', async () => {
    const { storage } = await editDisplayName('Coach Dana');
    storage.isFull = true;
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Coach Dana');
  });

  it('keeps the typed name when closing is cancelled', async () => {
    await editDisplayName('Coach Dana');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Coach Dana');
  });

  it('drops the typed name when closing is confirmed', async () => {
    await editDisplayName('Coach Dana');
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Display name, Sam' })).toBeOnTheScreen();
  });
});

describe('the outcome labels form', () => {
  async function saveHitLabel(label: string) {
    const result = await renderSettings();
    await pressControl('Outcome labels');
    await enterText('Hit', label);
    await pressControl('Save');
    return result;
  }

  it('saves a renamed outcome', async () => {
    const { readProfile } = await saveHitLabel('Stuck');
    expect((await readProfile()).labels).toEqual({ ...DEFAULT_LABELS, hit: 'Stuck' });
  });

  it.each([
    ['', 'Enter a label.'],
    ['a'.repeat(17), 'Use 16 characters or fewer.'],
  ])('rejects the label "%s"', async (label, expectedMessage) => {
    await saveHitLabel(label);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('marks both outcomes that share a label', async () => {
    await saveHitLabel('bobble');
    expect(screen.getAllByText('Each outcome needs its own label.')).toHaveLength(2);
  });

  it('clears both marks when one of the labels changes', async () => {
    await saveHitLabel('bobble');
    await enterText('Hit', 'Stuck');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('resets the labels to the defaults', async () => {
    const { readProfile } = await renderSettings({ labels: { ...DEFAULT_LABELS, hit: 'Stuck' } });
    await pressControl('Outcome labels');
    await pressControl('Reset to defaults');
    await pressControl('Save');
    expect((await readProfile()).labels).toEqual(DEFAULT_LABELS);
  });
});

describe('deleting all data', () => {
  async function confirmDeletion() {
    await pressControl('Delete all data');
    await enterText(/to confirm/, 'Delete');
    await pressControl('Delete all');
  }

  it('is disabled until the confirmation word is typed', async () => {
    await renderSettings();
    await pressControl('Delete all data');
    await enterText(/to confirm/, 'del');
    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  it('returns to first launch', async () => {
    await renderSettings();
    await confirmDeletion();
    expect(screen).toHavePathname('/welcome');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeEnabled();
  });

  it('removes stored records and exported files', async () => {
    const { device, storage } = await renderSettings();
    await device.createTextFile('reps.csv');
    await confirmDeletion();
    expect((await storage.getAllKeys()).filter((key) => key.startsWith(DATA_PREFIX))).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  it('shows a failure in the dialog', async () => {
    const { storage } = await renderSettings();
    storage.remainingWriteCount = 0;
    await confirmDeletion();
    expect(screen.getByRole('alert')).toHaveTextContent(/try again/i);
  });
});

it('opens the privacy statement', async () => {
  await renderSettings();
  await pressControl('Privacy');
  expect(screen.getByRole('heading', { name: 'What a shared folder sends' })).toBeOnTheScreen();
});
