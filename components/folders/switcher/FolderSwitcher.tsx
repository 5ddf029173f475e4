import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useFolders } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';

import { SharingEndedNotice } from '../SharingEndedNotice';
import { FolderRow } from './FolderRow';
import { SharingSummaryCard } from './SharingSummaryCard';

export function FolderSwitcher(): ReactElement {
  const folders = useFolders();
  const activeFolder = useActiveFolder();

  return (
    <ModalFrame
      title="Folders"
      footer={
        <>
          <Button
            label="New folder"
            icon={Plus}
            onPress={() => router.navigate('/folder-editor')}
          />
          <Button
            label="Join with a code"
            icon={KeyRound}
            variant="secondary"
            onPress={() => router.navigate('/join')}
          />
        </>
      }
    >
      {folders.isPending && (
        <SkeletonGroup>
          <Skeleton className="h-[72px]" />
          <Skeleton className="h-[72px]" />
        </SkeletonGroup>
      )}
      {folders.isError && (
        <ErrorState
          title="Couldn’t load your folders"
          message={getErrorMessage(folders.error)}
          onRetry={folders.refetch}
        />
      )}
      {folders.isSuccess && (
        <>
          {folders.data.map((folder) => (
            <SharingEndedNotice key={folder.id} folder={folder} />
          ))}
          {folders.data.map((folder) => (
            <FolderRow key={folder.id} folder={folder} isActive={folder.id === activeFolder.id} />
          ))}
          <SharingSummaryCard folder={activeFolder} />
        </>
      )}
    </ModalFrame>
  );
}
