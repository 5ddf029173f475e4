import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMembers, useStoredInvitation } from '@/lib/hooks/sync/useSharingData';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { useNow } from '@/lib/hooks/useNow';
import { formatCount } from '@/lib/text/format';
import type { Folder } from '@/types/folder';

import { isInvitationExpired } from '../invitation';
import { openSharing } from '../openSharing';
import { JoinCodeTiles } from '../sharing/JoinCodeTiles';
import { TransferProgress } from '../sharing/TransferProgress';

function getCaption({ sharing }: Folder, memberCount: number): string {
  if (sharing === null) return 'Log as a team';
  if (sharing.memberId === null) return 'Waiting for a code';
  if (memberCount > 1) return `${formatCount(memberCount, 'person', 'people')} logging`;
  return sharing.isOwner ? 'Just you so far' : 'Shared with you';
}

function getAction({ sharing }: Folder): Pick<ComponentProps<typeof Button>, 'label' | 'icon'> {
  if (sharing === null) return { label: 'Make shared', icon: Users };
  return sharing.isOwner ? { label: 'Invite', icon: Share } : { label: 'People', icon: Users };
}

/** Shows the stored join code without renewing it; only opening the invitation does that. */
export function SharingSummaryCard({ folder }: { folder: Folder }): ReactElement {
  const now = useNow();
  const { data: invitation } = useStoredInvitation(folder.id);
  const { data: members = [] } = useMembers(folder.id);
  const progress = useSyncStatus(folder)?.progress;
  const code = invitation && !isInvitationExpired(invitation, now) ? invitation.code : null;

  return (
    <Card className="mt-3 gap-3">
      <Text role="heading" variant="overline">
        {code === null ? 'Sharing' : 'Join code'} · {folder.name}
      </Text>
      {code !== null && <JoinCodeTiles code={code} />}
      {progress && <TransferProgress progress={progress} />}
      <View className="-mb-2.5 -mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" className="shrink py-1">
          {getCaption(folder, members.length)}
        </Text>
        <Button
          {...getAction(folder)}
          variant="link"
          size="compact"
          onPress={() => openSharing(folder.id)}
        />
      </View>
    </Card>
  );
}
