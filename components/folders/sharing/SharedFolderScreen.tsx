import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { ListGroup } from '@/components/ui/list';
import { useInvitation } from '@/lib/hooks/sync/useInvitation';
import type { Folder } from '@/types/folder';
import type { FolderSharing } from '@/types/sync';

import { InvitationCard } from './InvitationCard';
import { MemberList } from './MemberList';
import { ReplaceCodeRow } from './ReplaceCodeRow';
import { SyncStatusCard } from './SyncStatusCard';
import { UnshareRow } from './UnshareRow';

interface SharedFolderScreenProps {
  folder: Folder;
  sharing: FolderSharing;
}

export function SharedFolderScreen({ folder, sharing }: SharedFolderScreenProps): ReactElement {
  const { invitation, replaceCode, removeMember } = useInvitation(folder);

  return (
    <ModalFrame title={folder.name}>
      {sharing.isOwner && <InvitationCard folderName={folder.name} invitation={invitation} />}
      <SyncStatusCard folder={folder} />
      <View className="mt-2 gap-5">
        <MemberList
          folderId={folder.id}
          sharing={sharing}
          removeMember={removeMember.mutateAsync}
        />
        <ListGroup footer={`This folder stays in ${sharing.mode} mode while it’s shared.`}>
          {invitation && <ReplaceCodeRow replaceCode={replaceCode.mutateAsync} />}
          <UnshareRow folder={folder} />
        </ListGroup>
      </View>
    </ModalFrame>
  );
}
