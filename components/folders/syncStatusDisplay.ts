import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { formatNumber } from '@/lib/text/format';
import type { ColorToken } from '@/lib/theme/tokens';
import type { SyncProgress, SyncStatus } from '@/types/sync';

export const SYNC_STATE_STYLES = {
  synced: { icon: Cloud, color: 'hit' },
  pending: { icon: CloudUpload, color: 'bobble' },
  offline: { icon: CloudOff, color: 'mutedForeground' },
  failed: { icon: CloudAlert, color: 'destructive' },
} satisfies Record<SyncStatus['state'], { icon: LucideIcon; color: ColorToken }>;

export function formatProgressPercent({ completedCount, totalCount }: SyncProgress): string {
  return `${Math.floor((completedCount * 100) / totalCount)}%`;
}

export function formatSyncStatus(status: SyncStatus): string {
  const { state, pendingCount, failedCount, progress } = status;
  const pendingText = `${formatNumber(pendingCount)} pending`;
  switch (state) {
    case 'synced':
      return 'Synced';
    case 'pending':
      if (pendingCount > 0) return pendingText;
      return progress ? `Syncing ${formatProgressPercent(progress)}` : 'Syncing';
    case 'offline':
      return pendingCount > 0 ? `Offline · ${pendingText}` : 'Offline';
    case 'failed':
      return `${formatNumber(failedCount)} failed`;
  }
}
