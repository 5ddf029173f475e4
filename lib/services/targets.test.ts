import { createTestServices } from '@/test/support/createTestServices';

import { RuleViolationError } from './errors';
import {
  deleteTarget,
  findDeletionBlocker,
  listTargets,
  reorderTargets,
  updateTarget,
} from './targets';

test('a duplicate name is rejected', async () => {
  const { addTarget } = await createTestServices();
  await addTarget('Lib');
  await expect(addTarget(' lib ')).rejects.toThrow('already has a skill or group');
});

test('unarchiving is rejected while the name is taken', async () => {
  const { services, folderId, addTarget } = await createTestServices();
  const targetId = await addTarget('Lib');
  await updateTarget(services, { folderId, targetId, archived: true });
  await addTarget('Lib');
  await expect(updateTarget(services, { folderId, targetId, archived: false })).rejects.toThrow(
    'already has a skill or group',
  );
});

test('reordering keeps the targets that it does not name', async () => {
  const { services, folderId, addTarget } = await createTestServices();
  const [, libId, prepId] = await Promise.all(
    ['Cupie', 'Lib', 'Prep'].map((name) => addTarget(name)),
  );
  await reorderTargets(services, { folderId, targetIds: [prepId!, libId!] });
  const targets = await listTargets(services, folderId);
  expect(targets.map((target) => target.name)).toEqual(['Prep', 'Lib', 'Cupie']);
});

test('a target without reps is deleted', async () => {
  const { services, folderId, addTarget } = await createTestServices();
  await deleteTarget(services, { folderId, targetId: await addTarget('Lib') });
  expect(await listTargets(services, folderId)).toEqual([]);
});

test('a target with reps is not deleted', async () => {
  const { services, folderId, addTarget, logOutcomes } = await createTestServices();
  const targetId = await addTarget('Lib');
  await logOutcomes(targetId, ['hit']);
  await expect(deleteTarget(services, { folderId, targetId })).rejects.toThrow(RuleViolationError);
});

test('a skill that tags a group’s rep counts as having reps', async () => {
  const { services, folderId, addTarget, logOutcomes } = await createTestServices();
  const skillId = await addTarget('Lib');
  await logOutcomes(await addTarget('Center', 'group'), ['hit'], skillId);
  expect(await findDeletionBlocker(services, { folderId, targetId: skillId })).toBe('has_reps');
});
