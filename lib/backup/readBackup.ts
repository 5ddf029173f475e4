import { type z, ZodError } from 'zod';

import type { PickedFile } from '@/lib/device/deviceServices';
import type { ReportProgress } from '@/lib/export/fileTask';
import type { HistoryRecords } from '@/lib/storage/historyWriter';
import type { EarnedCard } from '@/types/card';
import type { Folder } from '@/types/folder';
import type { Target } from '@/types/target';

import {
  BACKUP_VERSION,
  type BackupSettings,
  type ContentRecord,
  contentRecordSchema,
  endRecordSchema,
  MAX_BACKUP_BYTES,
  profileRecordSchema,
  signatureSchema,
} from './backupFormat';
import { BackupError } from './errors';
import { decodeReps } from './repsRecord';

const LINES_PER_PROGRESS_REPORT = 40;
const PROFILE_LINE_INDEX = 1;

export interface BackupFolder extends Pick<Folder, 'id' | 'name' | 'createdAt'> {
  targets: Target[];
  /** One entry a record of the file, in session order. */
  history: HistoryRecords[];
}

/** The validated content of a backup file. */
export interface Backup {
  createdAt: string;
  settings: BackupSettings;
  cards: EarnedCard[];
  folders: BackupFolder[];
}

function tryParseLine<Value>(line: string | undefined, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(line ?? ''));
  } catch {
    return null;
  }
}

/** The file's lines, once its first and last line show a complete backup of a known version. */
async function readLines(file: PickedFile): Promise<string[]> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  const rawText = await file.readText().catch(() => Promise.reject(new BackupError('unreadable')));
  const text = rawText.trim();
  if (text === '') throw new BackupError('empty');

  const signature = tryParseLine(text.split('\n', 1)[0], signatureSchema);
  if (!signature) throw new BackupError('foreign');
  if (signature.version > BACKUP_VERSION) throw new BackupError('newer');

  const lines = text.split('\n');
  const endRecord = tryParseLine(lines.at(-1), endRecordSchema);
  if (!endRecord) throw new BackupError('truncated');
  if (endRecord.lineCount !== lines.length) {
    throw new BackupError('damaged', `It has ${lines.length} lines, not ${endRecord.lineCount}.`);
  }
  return lines;
}

/** Runs `handleValue` on the JSON of one line, and names that line and the field in any failure. */
function parseLine<Result>(
  lines: string[],
  index: number,
  handleValue: (value: unknown) => Result,
): Result {
  try {
    return handleValue(JSON.parse(lines[index] ?? ''));
  } catch (error) {
    const path = error instanceof ZodError ? error.issues[0]?.path.join('.') : undefined;
    const location = path ? `line ${index + 1} (${path})` : `line ${index + 1}`;
    throw new BackupError('damaged', `The problem is on ${location}.`);
  }
}

function addRecord(folders: BackupFolder[], record: ContentRecord): void {
  if (record.type === 'folder') {
    const { id, name, createdAt } = record;
    const targets = record.targets.map((target) => ({ ...target, updatedBy: null }));
    folders.push({ id, name, createdAt, targets, history: [] });
    return;
  }
  const folder = folders.at(-1);
  if (!folder) throw new Error(`A record of type "${record.type}" precedes every folder record`);
  if (record.type === 'session') {
    const { id, startedAt, endedAt } = record;
    folder.history.push({ sessions: [{ id, startedAt, endedAt }], reps: [] });
  } else {
    folder.history.push({ sessions: [], reps: decodeReps(record) });
  }
}

/** Validates the whole file and stores nothing. Rejects with a `BackupError` that names the cause. */
export async function readBackup(
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<Backup> {
  const lines = await readLines(file);
  const { createdAt, settings, cards } = parseLine(lines, PROFILE_LINE_INDEX, (value) =>
    profileRecordSchema.parse(value),
  );

  const folders: BackupFolder[] = [];
  for (let index = PROFILE_LINE_INDEX + 1; index < lines.length - 1; index += 1) {
    parseLine(lines, index, (value) => addRecord(folders, contentRecordSchema.parse(value)));
    if (index % LINES_PER_PROGRESS_REPORT === 0) await reportProgress?.(index / lines.length);
  }
  if (!folders.some(({ id }) => id === settings.activeFolderId)) {
    throw new BackupError('damaged', 'One of its folders is missing.');
  }
  return { createdAt, settings, cards, folders };
}
