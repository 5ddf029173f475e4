import { createTestServices } from '@/test/support/createTestServices';

import { deleteAllData } from './profile';

test('deleting all data leaves only the schema version', async () => {
  const { services, storage, addTarget, logOutcomes } = await createTestServices();
  await logOutcomes(await addTarget('Lib'), ['hit']);
  await deleteAllData(services);
  expect([...storage.values.keys()]).toEqual(['schemaVersion']);
});
