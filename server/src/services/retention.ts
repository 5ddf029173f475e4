import type { Logger } from 'pino';
import type { Database, FolderRow } from '../database/tables.js';
import { FOLDER_RETENTION_MONTHS } from '../limits.js';
import { deleteIdleFolders, updateFolder } from '../queries/folders.js';

/** `last_contact_at` lags by up to this much, so that most reads write nothing. */
const CONTACT_RESOLUTION_MS = 60 * 60 * 1000;
const ERASURE_INTERVAL_MS = 60 * 60 * 1000;

export async function recordContact(database: Database, folder: FolderRow): Promise<void> {
  if (Date.now() - folder.last_contact_at.getTime() > CONTACT_RESOLUTION_MS) {
    await updateFolder(database, folder.id, { last_contact_at: new Date() });
  }
}

/** Returns the number of folders erased. Several processes can run it at once. */
export function eraseIdleFolders(database: Database): Promise<number> {
  const idleInterval = `${FOLDER_RETENTION_MONTHS} months ${CONTACT_RESOLUTION_MS} milliseconds`;
  return deleteIdleFolders(database, idleInterval);
}

/** Erases idle folders now and then hourly, until the returned timer is cleared. */
export function scheduleFolderErasure(database: Database, logger: Logger): NodeJS.Timeout {
  function runErasure(): void {
    eraseIdleFolders(database).then(
      (folderCount) => {
        if (folderCount > 0) logger.info({ folderCount }, 'Idle folders erased');
      },
      (error: unknown) => logger.error({ err: error }, 'Erasing idle folders failed'),
    );
  }
  runErasure();
  return setInterval(runErasure, ERASURE_INTERVAL_MS);
}
