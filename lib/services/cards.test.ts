import { buildRep, repeatOutcomes } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import { storeRecords } from '@/test/support/storeRecords';

import { getCardProgress } from './cards';
import { deleteReps } from './deleteReps';
import { createFolder } from './folders';
import { logReps } from './logReps';

async function setUpFolder() {
  const testServices = await createTestServices();
  const listCardIds = async () =>
    (await getCardProgress(testServices.services)).earnedCards.map((card) => card.cardId);
  return { ...testServices, listCardIds, targetId: await testServices.addTarget('Lib') };
}

test('a card stays earned when its rep is deleted', async () => {
  const { services, folderId, targetId, logOutcomes, listCardIds } = await setUpFolder();
  await deleteReps(services, { folderId, reps: await logOutcomes(targetId, ['hit']) });
  expect(await listCardIds()).toEqual(['totalReps-1']);
});

test('a card is earned once', async () => {
  const { services, folderId, targetId, logOutcomes, listCardIds } = await setUpFolder();
  await deleteReps(services, { folderId, reps: await logOutcomes(targetId, ['hit']) });
  await logOutcomes(targetId, ['hit']);
  expect(await listCardIds()).toEqual(['totalReps-1']);
});

test('undoing a bobble restores the streak', async () => {
  const { services, folderId, targetId, logOutcomes, listCardIds } = await setUpFolder();
  await logOutcomes(targetId, repeatOutcomes({ hit: 4 }));
  await deleteReps(services, { folderId, reps: await logOutcomes(targetId, ['bobble']) });
  await logOutcomes(targetId, ['hit']);
  expect(await listCardIds()).toContain('hitStreak-5');
});

test('a streak continues in another folder', async () => {
  const { services, targetId, logOutcomes, listCardIds } = await setUpFolder();
  await logOutcomes(targetId, repeatOutcomes({ hit: 4 }));
  const { id: folderId } = await createFolder(services, 'Camp');
  await logReps(services, { folderId, entries: [{ targetId, outcome: 'hit' }] });
  expect(await listCardIds()).toContain('hitStreak-5');
});

test('a card records the figures at the rep that earned it', async () => {
  const { services, targetId, logOutcomes } = await setUpFolder();
  await logOutcomes(targetId, repeatOutcomes({ bobble: 3, hit: 6 }));
  const { earnedCards } = await getCardProgress(services);
  const card = earnedCards.find(({ cardId }) => cardId === 'hitStreak-5');
  expect(card?.statSnapshot).toEqual({ hitRate: 63, reps: 8 });
});

test('reps from other phones count toward no card', async () => {
  const { services, folderId } = await setUpFolder();
  await storeRecords(services, folderId, { reps: [buildRep({ isOwnRep: false })] });
  const { counters } = await getCardProgress(services);
  expect(counters).toMatchObject({ totalReps: 0, sessions: 0, hitStreak: 0 });
});
