import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { AppState, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { formatCount } from '@/lib/text/format';

import { StatusEmphasis, StatusRow } from './StatusRow';

interface UnsavedTapsBarProps {
  tapCount: number;
  canUndo: boolean;
  onRetry: () => void;
  onUndo: () => void;
}

export function UnsavedTapsBar({
  tapCount,
  canUndo,
  onRetry,
  onUndo,
}: UnsavedTapsBarProps): ReactElement {
  // A user who returns from another app may have freed storage space there.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') onRetry();
    });
    return () => subscription.remove();
  }, [onRetry]);

  return (
    <StatusRow
      className="gap-2 border border-destructive/40 bg-destructive/10 pr-1"
      icon={<Icon as={CircleAlert} color="destructive" size={18} />}
      trailing={
        <View className="flex-row">
          <Button
            label="Retry"
            variant="destructive-link"
            size="compact"
            className="px-2.5"
            onPress={() => onRetry()}
          />
          {canUndo && (
            <IconButton icon={Undo2} label="Undo" color="accent" onPress={() => onUndo()} />
          )}
        </View>
      }
    >
      <StatusEmphasis>{formatCount(tapCount, 'tap')} not saved</StatusEmphasis>
    </StatusRow>
  );
}
