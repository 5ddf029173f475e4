import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Folder, FolderWithSummary } from '@/types/folder';

import { openSharing } from '../openSharing';
import { DeleteFolderDialog } from './DeleteFolderDialog';

function getSharingLabel({ sharing }: Folder): string {
  if (sharing === null) return 'Make shared';
  return sharing.isOwner ? 'Invite and manage people' : 'See people or leave';
}

export function FolderMenu({ folder }: { folder: FolderWithSummary }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const canRename = folder.sharing?.isOwner ?? true;

  const actions: SheetAction[] = [
    { label: getSharingLabel(folder), icon: Users, onPress: () => openSharing(folder.id) },
    {
      label: 'Rename',
      description: canRename ? undefined : 'Only the person who shared it can.',
      icon: Pencil,
      disabled: !canRename,
      onPress: () =>
        router.navigate({ pathname: '/folder-editor', params: { folderId: folder.id } }),
    },
    { label: 'Delete', icon: Trash, destructive: true, onPress: () => setIsDeleteDialogOpen(true) },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${folder.sharing ? 'shared folder ' : ''}${folder.name}`}
        color="mutedForeground"
        className="mr-1"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        open={isSheetOpen}
        title={folder.name}
        description={folder.sharing ? 'Shared folder' : 'Only on this phone'}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
      {isDeleteDialogOpen && (
        <DeleteFolderDialog folder={folder} onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </>
  );
}
