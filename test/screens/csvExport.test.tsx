import { screen } from '@testing-library/react-native';

import { createFolder } from '@/lib/services/folders';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { buildSessionRecords, storeRecords } from '@/test/support/storeRecords';

/** One rep in "My Practice" and one in the active folder, "Camp". */
async function renderTwoFolders(route: string) {
  const { services, storage, addTarget, logOutcomes } = await createTestServices();
  await logOutcomes(await addTarget('Lib'), ['hit']);
  const camp = await createFolder(services, 'Camp');
  await storeRecords(services, camp.id, buildSessionRecords('2026-07-01T15:00:00.000Z', 1));
  return renderApp({ storage, route });
}

function listFolderCells(csv = '') {
  return csv.match(/^(Camp|My Practice)/gm);
}

it('shows "Nothing to export" when there are no reps', async () => {
  const { storage } = await createTestServices();
  await renderApp({ storage, route: '/settings' });
  await pressControl('Export all data');
  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

it('exports only the active folder from the Dashboard', async () => {
  const { device } = await renderTwoFolders('/dashboard');
  await pressControl('Export CSV');
  expect(listFolderCells(device.sharedFiles[0]?.text)).toEqual(['Camp']);
});

it('exports every folder from Settings', async () => {
  const { device } = await renderTwoFolders('/settings');
  await pressControl('Export all data');
  expect(listFolderCells(device.sharedFiles[0]?.text)).toEqual(['Camp', 'My Practice']);
});

it('shows progress in place of the button until the export ends', async () => {
  const { device } = await renderTwoFolders('/settings');
  device.shareFile = () => new Promise(() => {});
  await pressControl('Export all data');

  expect(screen.getByRole('progressbar', { name: 'Export all data' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export all data' })).toBeNull();
});

it('opens no second share sheet while one is open', async () => {
  const { device } = await renderTwoFolders('/settings');
  device.shareFile = jest.fn(() => new Promise(() => {}));
  await pressControl('Export all data');
  await pressControl('Back up');
  expect(device.shareFile).toHaveBeenCalledTimes(1);
});

it('reports a file that cannot be written', async () => {
  const { device } = await renderTwoFolders('/settings');
  device.createTextFile = () => Promise.reject(new Error('ENOSPC'));
  await pressControl('Export all data');
  expect(screen.getByText(/Couldn’t write the file/)).toBeOnTheScreen();
});
