import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { useNow } from '@/lib/hooks/useNow';
import { formatCount, formatDay, formatTimeOfDay } from '@/lib/text/format';
import type { Folder } from '@/types/folder';
import type { SyncStatus } from '@/types/sync';

import { formatSyncStatus, SYNC_STATE_STYLES } from '../syncStatusDisplay';
import { FailedChangeActions } from './FailedChangeActions';
import { TransferProgress } from './TransferProgress';

function explainStatus({ state, failedCount }: SyncStatus): string {
  switch (state) {
    case 'synced':
      return 'This phone is up to date.';
    case 'pending':
      return 'Keep logging. If syncing is interrupted, it picks up where it left off.';
    case 'offline':
      return 'Keep logging. Reps are saved on this phone and sync when it connects.';
    case 'failed':
      return `The server didn’t accept ${formatCount(failedCount, 'change')}. Everything is still on this phone.`;
  }
}

export function SyncStatusCard({ folder }: { folder: Folder }): ReactElement | null {
  const now = useNow();
  const status = useSyncStatus(folder);
  if (status === null) return null;

  const { state, progress, lastSyncAt } = status;
  const { icon, color } = SYNC_STATE_STYLES[state];
  return (
    <Card className="gap-3">
      <View accessible className="flex-row gap-3">
        <Icon as={icon} color={color} size={22} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{formatSyncStatus(status)}</Text>
          <Text variant="caption">{explainStatus(status)}</Text>
          {state === 'offline' && lastSyncAt !== null && (
            <Text variant="caption">
              Last synced: {formatDay(lastSyncAt, now)}, {formatTimeOfDay(lastSyncAt)}
            </Text>
          )}
        </View>
      </View>
      {progress && <TransferProgress progress={progress} />}
      {state === 'failed' && <FailedChangeActions folderId={folder.id} />}
    </Card>
  );
}
