import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { RestoreState } from '@/lib/hooks/backup/useRestore';
import { getErrorMessage } from '@/lib/services/errors';

import { BackupContents } from './BackupContents';

export function RestoreBody({ state }: { state: RestoreState }): ReactElement {
  switch (state.status) {
    case 'idle':
      return (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring your season back"
          message="Choose a Backspot backup file. You’ll see what it holds before anything changes."
        />
      );
    case 'validating':
      return (
        <EmptyState icon={FileSearch} title="Checking the file" message="Nothing has changed yet.">
          <ProgressBar label="Checking the file" fraction={state.progress} className="w-56" />
        </EmptyState>
      );
    case 'rejected':
      return (
        <EmptyState
          tone="error"
          icon={FileX}
          title="Can’t restore this file"
          message={`${getErrorMessage(state.error)} Nothing on your phone was changed.`}
        >
          {state.fileName !== undefined && <Badge label={state.fileName} className="max-w-full" />}
        </EmptyState>
      );
    case 'ready':
      return (
        <>
          {state.error && (
            <Notice
              tone="error"
              title="The restore didn’t finish"
              message={`${getErrorMessage(state.error)} Repeating it won’t double any reps.`}
            />
          )}
          <BackupContents summary={state.summary} />
        </>
      );
    case 'restoring':
      return (
        <EmptyState
          icon={ArchiveRestore}
          title="Restoring"
          message="Keep Backspot open until it’s done."
        >
          <ProgressBar label="Restoring" fraction={state.progress} className="w-56" />
        </EmptyState>
      );
    case 'restored':
      return (
        <EmptyState
          icon={CircleCheck}
          title="Backup restored"
          message="Its reps and cards are on this phone. To switch folders, tap the folder name at the top of Log."
        />
      );
  }
}
