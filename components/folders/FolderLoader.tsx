import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useFolders } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';
import type { FolderWithSummary } from '@/types/folder';

interface FolderLoaderProps {
  folderId: string;
  /** The modal's title in the loading, error and not-found states. */
  title: string;
  children: (folder: FolderWithSummary) => ReactElement;
}

export function FolderLoader({ folderId, title, children }: FolderLoaderProps): ReactElement {
  const folders = useFolders();
  const folder = folders.data?.find(({ id }) => id === folderId);
  if (folder) return children(folder);

  return (
    <ModalFrame title={title}>
      {folders.isPending && (
        <SkeletonGroup>
          <Skeleton className="h-4 w-28" />
          <Skeleton className="h-[52px]" />
        </SkeletonGroup>
      )}
      {folders.isError && (
        <ErrorState
          title="Couldn’t open this folder"
          message={getErrorMessage(folders.error)}
          onRetry={folders.refetch}
        />
      )}
      {folders.isSuccess && (
        <EmptyState
          icon={FolderX}
          message="This folder isn’t on your phone anymore."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      )}
    </ModalFrame>
  );
}
