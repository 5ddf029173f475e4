import sumBy from 'lodash/sumBy';

import type { Backup, BackupFolder } from './readBackup';

export interface BackupSummary {
  createdAt: string;
  displayName: string;
  repCount: number;
  cardCount: number;
  folders: { id: string; name: string; repCount: number }[];
}

function countVisibleReps({ history }: BackupFolder): number {
  return sumBy(history, ({ reps }) => reps.filter((rep) => !rep.deleted).length);
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const folders = backup.folders.map((folder) => ({
    id: folder.id,
    name: folder.name,
    repCount: countVisibleReps(folder),
  }));
  return {
    createdAt: backup.createdAt,
    displayName: backup.settings.displayName,
    repCount: sumBy(folders, (folder) => folder.repCount),
    cardCount: backup.cards.length,
    folders,
  };
}
