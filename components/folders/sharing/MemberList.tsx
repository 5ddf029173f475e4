import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';

import { MutationDialog } from '@/components/layout/MutationDialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { useMembers } from '@/lib/hooks/sync/useSharingData';
import { useSettings } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import type { FolderSharing, Member } from '@/types/sync';

function getFooter(isOwner: boolean, otherMemberCount: number): string | undefined {
  if (!isOwner) return 'To add someone, ask the owner for the code.';
  return otherMemberCount === 0 ? 'People show up here when they join.' : undefined;
}

interface MemberRowProps {
  name: string;
  isOwner: boolean;
  onRemove?: () => void;
}

function MemberRow({ name, isOwner, onRemove }: MemberRowProps): ReactElement {
  return (
    <ListRow
      icon={isOwner ? Crown : User}
      label={name}
      value={isOwner ? 'Owner' : undefined}
      trailing={
        onRemove && (
          <IconButton
            icon={UserMinus}
            label={`Remove ${name}`}
            color="mutedForeground"
            className="-mr-2.5"
            onPress={onRemove}
          />
        )
      }
    />
  );
}

interface MemberListProps {
  folderId: string;
  sharing: FolderSharing;
  removeMember: (memberId: string) => Promise<void>;
}

export function MemberList({ folderId, sharing, removeMember }: MemberListProps): ReactElement {
  const { displayName } = useSettings();
  const { data: members = [], error, refetch } = useMembers(folderId);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const otherMembers = members.filter(({ memberId }) => memberId !== sharing.memberId);

  if (error) {
    return (
      <Notice
        tone="error"
        title="Couldn’t load the people in this folder"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }

  return (
    <ListGroup title="People" footer={getFooter(sharing.isOwner, otherMembers.length)}>
      <MemberRow name={`${displayName} (you)`} isOwner={sharing.isOwner} />
      {otherMembers.map((member) => (
        <MemberRow
          key={member.memberId}
          name={member.displayName}
          isOwner={member.isOwner}
          onRemove={sharing.isOwner ? () => setMemberToRemove(member) : undefined}
        />
      ))}
      {memberToRemove && (
        <MutationDialog
          destructive
          title={`Remove ${memberToRemove.displayName}?`}
          description="They won’t see or add new reps, and the folder gets a new code. The reps they logged stay here, and the copy on their phone stays there."
          confirmLabel="Remove"
          successMessage={`${memberToRemove.displayName} was removed. The code is new.`}
          runAction={() => removeMember(memberToRemove.memberId)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </ListGroup>
  );
}
