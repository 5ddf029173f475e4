import { RuleViolationError } from '@/lib/services/errors';
import { formatNumber } from '@/lib/text/format';

import { MAX_BACKUP_BYTES, MAX_BACKUP_REP_COUNT } from './backupFormat';

const BYTES_PER_MEGABYTE = 1_000_000;
const LIMITS = `${formatNumber(MAX_BACKUP_REP_COUNT)} reps and ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB`;

const MESSAGES = {
  history_too_large: `A backup holds up to ${LIMITS}, and this phone has more. Export an old folder as CSV and delete it, then back up again.`,
  oversized: `This file is too large to be a backup, which holds up to ${LIMITS}.`,
  unreadable: 'This file can’t be read as text. Check that it’s a backup and fully downloaded.',
  empty: 'This file is empty. Copy or download the backup again.',
  foreign:
    'This isn’t a Backspot backup. Look for a file whose name starts with “backspot-backup”.',
  newer: 'This backup was made by a newer version of Backspot. Update the app to restore it.',
  truncated: 'This backup is cut off before its end. Copy or download it again.',
  damaged: 'This backup is damaged or has been edited. Try another copy of it.',
};

/** A backup that cannot be written or read. Nothing has been stored when it is thrown. */
export class BackupError extends RuleViolationError {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    detail?: string,
  ) {
    super(detail === undefined ? MESSAGES[reason] : `${MESSAGES[reason]} ${detail}`);
    this.name = 'BackupError';
  }
}
