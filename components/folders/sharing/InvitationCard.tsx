import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useDevice } from '@/lib/device/DeviceContext';
import { useNow } from '@/lib/hooks/useNow';
import { formatDay, formatTimeOfDay } from '@/lib/text/format';
import type { Invitation } from '@/types/sync';

import { createInvitationMessage, isInvitationExpired } from '../invitation';
import { JoinCodeTiles } from './JoinCodeTiles';
import { JoinQrCode } from './JoinQrCode';

const AWAITING_CODE_STATE = {
  icon: Hourglass,
  title: 'Your code is on its way',
  message: 'It appears here as soon as this phone connects. You can keep logging until then.',
};
const EXPIRED_CODE_STATE = {
  icon: CalendarX,
  title: 'Your code has expired',
  message: 'Keep this screen open, and it’s renewed as soon as this phone connects.',
};

interface InvitationCardProps {
  folderName: string;
  /** Undefined while loading, and null until the first connection. */
  invitation: Invitation | null | undefined;
}

export function InvitationCard({ folderName, invitation }: InvitationCardProps): ReactElement {
  const device = useDevice();
  const showToast = useToast();
  const now = useNow();

  if (invitation === undefined) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-96" />
      </SkeletonGroup>
    );
  }
  if (invitation === null || isInvitationExpired(invitation, now)) {
    return (
      <Card className="p-0">
        <EmptyState {...(invitation ? EXPIRED_CODE_STATE : AWAITING_CODE_STATE)} />
      </Card>
    );
  }

  const { code, codeExpiresAt } = invitation;
  const expiryDay = formatDay(codeExpiresAt, now, { withWeekday: true });

  function copyCode(): void {
    device.copyText(code).then(
      () => showToast('Code copied'),
      () => showToast('Couldn’t copy the code. Try again.', 'error'),
    );
  }

  function shareInvitation(): void {
    device
      .shareText(createInvitationMessage(folderName, code))
      .catch(() => showToast('Couldn’t share the invite. Try again.', 'error'));
  }

  return (
    <Card className="gap-3">
      <JoinQrCode code={code} />
      <Text variant="caption" className="text-center">
        Scan with a camera, or enter this code
      </Text>
      <JoinCodeTiles code={code} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy"
          aria-label="Copy code"
          icon={Copy}
          variant="secondary"
          className="grow"
          onPress={copyCode}
        />
        <Button
          label="Share"
          aria-label="Share invite"
          icon={Share}
          className="grow"
          onPress={shareInvitation}
        />
      </View>
      <Text variant="caption" className="text-center">
        Expires {expiryDay} at {formatTimeOfDay(codeExpiresAt)}
      </Text>
    </Card>
  );
}
