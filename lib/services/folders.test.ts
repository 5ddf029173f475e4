import { createTestServices } from '@/test/support/createTestServices';

import { createFolder, deleteFolder, listFolders, renameFolder } from './folders';
import { getProfileState } from './profile';

test('deleting a folder leaves nothing of it in storage', async () => {
  const { services, storage, folderId, addTarget, logOutcomes } = await createTestServices();
  await logOutcomes(await addTarget('Lib'), ['hit']);
  await deleteFolder(services, folderId);
  expect(JSON.stringify([...storage.values])).not.toContain(folderId);
});

test('deleting the last folder leaves an empty "My Practice"', async () => {
  const { services, folderId } = await createTestServices();
  await renameFolder(services, { folderId, name: 'Camp' });
  await deleteFolder(services, folderId);
  expect(await listFolders(services)).toMatchObject([
    { name: 'My Practice', summary: { repCount: 0 } },
  ]);
});

test('deleting the active folder activates another', async () => {
  const { services, folderId } = await createTestServices();
  await deleteFolder(services, (await createFolder(services, 'Camp')).id);
  expect((await getProfileState(services))?.activeFolder.id).toBe(folderId);
});
