import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';

import { FileTaskRow } from '@/components/export/FileTaskRow';
import { useShowError } from '@/components/layout/useShowError';
import { ListRow } from '@/components/ui/list';
import { createBackup } from '@/lib/backup/createBackup';
import { useFileTask } from '@/lib/hooks/export/useFileTask';
import { useNow } from '@/lib/hooks/useNow';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatDay, formatTimeOfDay } from '@/lib/text/format';

function describeLastBackup(lastBackupAt: string | null, now: Date): string {
  if (lastBackupAt === null) return 'No backup yet';
  return `Last made: ${formatDay(lastBackupAt, now)}, ${formatTimeOfDay(lastBackupAt)}`;
}

export function BackupRows(): ReactElement {
  const { lastBackupAt } = useSettings();
  const now = useNow();
  const showError = useShowError();
  const task = useFileTask(createBackup, {
    onError: showError,
  });
  return (
    <>
      <FileTaskRow
        label="Back up"
        description={describeLastBackup(lastBackupAt, now)}
        icon={HardDriveUpload}
        task={task}
      />
      <ListRow
        label="Restore a backup"
        icon={ArchiveRestore}
        onPress={() => router.navigate('/restore')}
      />
    </>
  );
}
