import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { createFileName, type FileTaskOptions, writeTextFile } from '@/lib/export/fileTask';
import type { ServiceContext } from '@/lib/services/context';
import { listFolders } from '@/lib/services/folders';
import { updateProfile } from '@/lib/services/profile';
import { readCardProgress } from '@/lib/storage/cardRepository';
import { readProfile } from '@/lib/storage/profileRepository';
import { readStoredReps } from '@/lib/storage/repRepository';
import { readAllStoredSessions } from '@/lib/storage/sessionRepository';
import { readTargets } from '@/lib/storage/targetRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import { compareStrings } from '@/lib/text/compareStrings';
import type { Folder } from '@/types/folder';
import type { StoredSession } from '@/types/session';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupRecord,
  backupSettingsSchema,
  backupTargetSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_REP_COUNT,
  MAX_ROWS_PER_RECORD,
} from './backupFormat';
import { BackupError } from './errors';
import { encodeReps } from './repsRecord';

const SESSIONS_PER_BATCH = 20;

/** Reads the records of one piece of the file. */
type BatchReader = (transaction: Transaction) => Promise<BackupRecord[]>;

async function readOpeningRecords(
  transaction: Transaction,
  createdAt: string,
): Promise<BackupRecord[]> {
  const settings = backupSettingsSchema.parse(await readProfile(transaction));
  const { earnedCards } = await readCardProgress(transaction);
  return [
    { format: BACKUP_FORMAT, version: BACKUP_VERSION },
    { type: 'profile', createdAt, settings, cards: earnedCards },
  ];
}

async function readFolderRecord(
  transaction: Transaction,
  { id, name, createdAt }: Folder,
): Promise<BackupRecord> {
  const targets = backupTargetSchema.array().parse(await readTargets(transaction, id));
  return { type: 'folder', id, name, createdAt, targets };
}

/** Deleted reps are included, so that restoring an older backup cannot bring them back. */
async function readHistoryRecords(
  transaction: Transaction,
  folderId: string,
  sessions: StoredSession[],
): Promise<BackupRecord[]> {
  const records: BackupRecord[] = [];
  for (const session of sessions) {
    const { id, startedAt, endedAt } = session;
    if (!session.isPlaceholder) records.push({ type: 'session', id, startedAt, endedAt });
    const reps = await readStoredReps(transaction, folderId, session);
    records.push(...chunk(reps, MAX_ROWS_PER_RECORD).map((batch) => encodeReps(id, batch)));
  }
  return records;
}

/** Splits the file into pieces without reading any rep. */
async function listBatchReaders(
  { database }: ServiceContext,
  folders: Folder[],
  createdAt: string,
): Promise<BatchReader[]> {
  const readers: BatchReader[] = [(transaction) => readOpeningRecords(transaction, createdAt)];
  for (const folder of folders) {
    readers.push(async (transaction) => [await readFolderRecord(transaction, folder)]);
    const sessions = await database.runTransaction((transaction) =>
      readAllStoredSessions(transaction, folder.id),
    );
    sessions.sort((a, b) => compareStrings(a.startedAt, b.startedAt));
    for (const batch of chunk(sessions, SESSIONS_PER_BATCH)) {
      readers.push((transaction) => readHistoryRecords(transaction, folder.id, batch));
    }
  }
  return readers;
}

/** Writes everything on the phone to one file, in pieces, and opens the share sheet with it. */
export async function createBackup(
  services: ServiceContext,
  { device, reportProgress }: FileTaskOptions,
): Promise<void> {
  const folders = await listFolders(services);
  if (sumBy(folders, ({ summary }) => summary.repCount) > MAX_BACKUP_REP_COUNT) {
    throw new BackupError('history_too_large');
  }
  const now = services.getNow();
  const readers = await listBatchReaders(services, folders, now.toISOString());

  const fileName = createFileName('backup', now, 'jsonl');
  const uri = await writeTextFile(device, fileName, async (append) => {
    let lineCount = 0;
    let sizeBytes = 0;

    async function appendRecords(records: BackupRecord[]): Promise<void> {
      const text = records.map((record) => `${JSON.stringify(record)}\n`).join('');
      lineCount += records.length;
      sizeBytes += new TextEncoder().encode(text).length;
      if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('history_too_large');
      await append(text);
    }

    for (const [index, readBatch] of readers.entries()) {
      await appendRecords(await services.database.runTransaction(readBatch));
      await reportProgress?.((index + 1) / readers.length);
    }
    await appendRecords([{ type: 'end', lineCount: lineCount + 1 }]);
  });
  await device.shareFile(uri, 'backup');
  await updateProfile(services, { lastBackupAt: now.toISOString() });
}
