import partition from 'lodash/partition';

import type { ServiceContext } from '@/lib/services/context';
import { listFolders } from '@/lib/services/folders';
import { listSessionReps, listSessions } from '@/lib/services/sessions';
import { listTargets } from '@/lib/services/targets';
import { compareReps } from '@/lib/sessions/repOrder';
import { readProfile } from '@/lib/storage/profileRepository';
import { compareStrings } from '@/lib/text/compareStrings';
import type { Folder } from '@/types/folder';
import type { MergedSession } from '@/types/session';

import { type CsvRow, type CsvRowContext, formatCsvHeader, formatCsvRows } from './csvFormat';
import { createFileName, type FileTaskOptions, writeTextFile } from './fileTask';
import { formatLocalTimestamp } from './localTimestamp';

const ROWS_PER_BATCH = 2000;

export interface CsvSelection {
  /** Every folder is exported when this is absent. */
  folderId?: string;
  /** Adds a ninth column, `skill`. */
  includeSkills?: boolean;
}

interface SessionSource {
  folderId: string;
  session: MergedSession;
  context: CsvRowContext;
}

/** The sessions of `folders`, ordered by their first rep. */
async function listSessionSources(
  services: ServiceContext,
  folders: Folder[],
): Promise<SessionSource[]> {
  const sources: SessionSource[] = [];
  for (const { id: folderId, name: folderName } of folders) {
    const targets = await listTargets(services, folderId);
    const targetsById = new Map(targets.map((target) => [target.id, target]));
    for (const session of await listSessions(services, folderId)) {
      const sessionStart = formatLocalTimestamp(session.startedAt);
      sources.push({ folderId, session, context: { folderName, sessionStart, targetsById } });
    }
  }
  return sources.sort((a, b) => compareStrings(a.session.firstRepAt, b.session.firstRepAt));
}

/**
 * Passes every rep to `handleBatch` in time order. Sessions of different folders can overlap, so a
 * row stays in the buffer until no unread session can hold an earlier one.
 */
async function readRowsInTimeOrder(
  services: ServiceContext,
  sources: SessionSource[],
  handleBatch: (rows: CsvRow[], fractionRead: number) => Promise<void>,
): Promise<void> {
  let bufferedRows: CsvRow[] = [];
  for (const [index, { folderId, session, context }] of sources.entries()) {
    for (const rep of await listSessionReps(services, folderId, session)) {
      bufferedRows.push({ rep, context });
    }
    const nextSession = sources[index + 1]?.session;
    if (nextSession && bufferedRows.length < ROWS_PER_BATCH) continue;

    const [readyRows, laterRows] = partition(
      bufferedRows.sort((a, b) => compareReps(a.rep, b.rep)),
      ({ rep }) => !nextSession || rep.at < nextSession.firstRepAt,
    );
    bufferedRows = laterRows;
    if (readyRows.length > 0) await handleBatch(readyRows, (index + 1) / sources.length);
  }
}

/** Writes the selected reps to a CSV file in batches and opens the share sheet with it. */
export async function exportCsv(
  services: ServiceContext,
  { folderId, includeSkills = false, device, reportProgress }: CsvSelection & FileTaskOptions,
): Promise<'shared' | 'no_reps'> {
  const allFolders = await listFolders(services);
  const folders = allFolders.filter(({ id }) => folderId === undefined || id === folderId);
  const sources = await listSessionSources(services, folders);
  if (sources.length === 0) return 'no_reps';

  const { labels } = await services.database.runTransaction(readProfile);
  const options = { labels, includeSkills };
  const scope = folders.find(({ id }) => id === folderId)?.name ?? 'all folders';
  const subject = includeSkills ? `${scope} with skills` : scope;
  const fileName = createFileName(subject, services.getNow(), 'csv');

  const uri = await writeTextFile(device, fileName, async (append) => {
    await append(formatCsvHeader(options));
    await readRowsInTimeOrder(services, sources, async (rows, fractionRead) => {
      await append(formatCsvRows(rows, options));
      await reportProgress?.(fractionRead);
    });
  });
  await device.shareFile(uri, 'csv');
  return 'shared';
}
