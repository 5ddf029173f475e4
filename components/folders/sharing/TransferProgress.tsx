import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { SyncProgress } from '@/types/sync';

import { formatProgressPercent } from '../syncStatusDisplay';

const LABELS = { upload: 'Past reps uploaded', download: 'Past reps downloaded' };

export function TransferProgress({ progress }: { progress: SyncProgress }): ReactElement {
  const label = LABELS[progress.direction];
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        <Text variant="caption" className="font-semibold text-foreground">
          {formatProgressPercent(progress)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={progress.completedCount / progress.totalCount} />
    </View>
  );
}
