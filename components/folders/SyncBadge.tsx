import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasSharingEnded } from '@/lib/hooks/folders/useHasSharingEnded';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import type { ColorToken } from '@/lib/theme/tokens';
import type { Folder } from '@/types/folder';

import { formatSyncStatus, SYNC_STATE_STYLES } from './syncStatusDisplay';
import { useRetrySync } from './useRetrySync';

/** Extends the retry button to a height of 44 points without changing the layout. */
const RETRY_HIT_SLOP = { top: 13, bottom: 13 };

type BadgeVariant = 'pill' | 'inline';

interface StatusLabelProps {
  label: string;
  icon: LucideIcon;
  color: ColorToken;
  variant: BadgeVariant;
}

function StatusLabel({ label, icon, color, variant }: StatusLabelProps): ReactElement {
  if (variant === 'pill') {
    return (
      <Badge
        label={label}
        icon={icon}
        color={color}
        className="pointer-events-none shrink bg-background dark:bg-muted"
      />
    );
  }
  return (
    <View className="pointer-events-none shrink flex-row items-center gap-1">
      <Icon as={icon} color={color} size={14} />
      <Text
        variant="caption"
        className="shrink text-[13px]"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}

interface SyncBadgeProps {
  folder: Folder;
  variant: BadgeVariant;
}

/** A private folder has no badge, except while its "Sharing ended" notice is not dismissed. */
export function SyncBadge({ folder, variant }: SyncBadgeProps): ReactElement | null {
  const status = useSyncStatus(folder);
  const retrySync = useRetrySync(folder.id);
  const hasSharingEnded = useHasSharingEnded(folder.id);

  if (status === null) {
    if (!hasSharingEnded) return null;
    return (
      <StatusLabel label="Sharing ended" icon={TriangleAlert} color="bobble" variant={variant} />
    );
  }

  const label = formatSyncStatus(status);
  const style = SYNC_STATE_STYLES[status.state];
  if (status.state !== 'failed') return <StatusLabel label={label} variant={variant} {...style} />;

  const retryLabel = `${label} · Retry`;
  return (
    <Pressable
      role="button"
      aria-label={retryLabel}
      hitSlop={RETRY_HIT_SLOP}
      className="shrink active:opacity-60"
      onPress={retrySync}
    >
      <StatusLabel label={retryLabel} variant={variant} {...style} />
    </Pressable>
  );
}
