import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FolderEditor } from '@/components/folders/FolderEditor';
import { FolderLoader } from '@/components/folders/FolderLoader';

export default function FolderEditorRoute(): ReactElement {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  if (folderId === undefined) return <FolderEditor title="New folder" />;

  const title = 'Rename folder';
  return (
    <FolderLoader folderId={folderId} title={title}>
      {(folder) => <FolderEditor title={title} folder={folder} />}
    </FolderLoader>
  );
}
