import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FolderLoader } from '@/components/folders/FolderLoader';
import { MakeSharedScreen } from '@/components/folders/sharing/MakeSharedScreen';
import { SharedFolderScreen } from '@/components/folders/sharing/SharedFolderScreen';

export default function SharingRoute(): ReactElement {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  return (
    <FolderLoader folderId={folderId} title="Sharing">
      {(folder) =>
        folder.sharing ? (
          <SharedFolderScreen folder={folder} sharing={folder.sharing} />
        ) : (
          <MakeSharedScreen folder={folder} />
        )
      }
    </FolderLoader>
  );
}
