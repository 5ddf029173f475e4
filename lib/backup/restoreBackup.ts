import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { ReportProgress } from '@/lib/export/fileTask';
import type { ServiceContext } from '@/lib/services/context';
import { applyLocalRecords } from '@/lib/services/mergeRecords';
import { readFolder, readFolders, writeFolder } from '@/lib/storage/folderRepository';
import type { HistoryRecords } from '@/lib/storage/historyWriter';
import { earnedCardsKey } from '@/lib/storage/keys';
import type { Transaction } from '@/lib/storage/Transaction';
import type { EarnedCard } from '@/types/card';

import type { Backup, BackupFolder } from './readBackup';
import { restoreProfile } from './restoreProfile';

// Together these keep a transaction under AsyncStorage's limit of 999 keys, queue items included.
const REPS_PER_TRANSACTION = 2000;
const RECORDS_PER_TRANSACTION = 150;

type RestoreStep = (transaction: Transaction) => Promise<void>;

/** A card that both sides hold keeps its earlier award. */
async function restoreCards(transaction: Transaction, cards: EarnedCard[]): Promise<void> {
  const storedCards = (await transaction.get(earnedCardsKey)) ?? [];
  const cardsInAwardOrder = sortBy([...storedCards, ...cards], 'earnedAt');
  transaction.set(earnedCardsKey, uniqBy(cardsInAwardOrder, 'cardId'));
}

/** A folder that is already on the phone keeps its name and stays shared if it is. */
async function restoreFolder(
  transaction: Transaction,
  { id, name, createdAt, targets }: BackupFolder,
): Promise<void> {
  const isStored = (await readFolders(transaction)).some((folder) => folder.id === id);
  if (!isStored) await writeFolder(transaction, { id, name, createdAt, sharing: null });
  await applyLocalRecords(transaction, await readFolder(transaction, id), { targets });
}

async function restoreHistory(
  transaction: Transaction,
  folderId: string,
  batch: HistoryRecords[],
): Promise<void> {
  await applyLocalRecords(transaction, await readFolder(transaction, folderId), {
    sessions: batch.flatMap((records) => records.sessions),
    reps: batch.flatMap((records) => records.reps),
  });
}

function splitIntoBatches(history: HistoryRecords[]): HistoryRecords[][] {
  const batches: HistoryRecords[][] = [];
  let batchRepCount = 0;
  for (const records of history) {
    const batch = batches.at(-1);
    if (batch && batch.length < RECORDS_PER_TRANSACTION && batchRepCount < REPS_PER_TRANSACTION) {
      batch.push(records);
      batchRepCount += records.reps.length;
    } else {
      batches.push([records]);
      batchRepCount = records.reps.length;
    }
  }
  return batches;
}

/**
 * Merges `backup` into the phone's data by id. Each step is one idempotent transaction, so an
 * interrupted restore can be repeated. The profile comes last: until the restore is complete, a
 * new phone still opens on first launch.
 */
export async function restoreBackup(
  services: ServiceContext,
  backup: Backup,
  reportProgress?: ReportProgress,
): Promise<void> {
  const steps: RestoreStep[] = [(transaction) => restoreCards(transaction, backup.cards)];
  for (const folder of backup.folders) {
    steps.push((transaction) => restoreFolder(transaction, folder));
    for (const batch of splitIntoBatches(folder.history)) {
      steps.push((transaction) => restoreHistory(transaction, folder.id, batch));
    }
  }
  steps.push((transaction) => restoreProfile(services, transaction, backup));

  for (const [index, step] of steps.entries()) {
    await reportProgress?.(index / steps.length);
    await services.database.runTransaction(step);
  }
}
