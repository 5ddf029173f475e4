import FolderIcon from 'lucide-react-native/icons/folder';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { closeScreen } from '@/components/layout/closeScreen';
import { useShowError } from '@/components/layout/useShowError';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/useNow';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { selectFolder } from '@/lib/services/folders';
import { formatCount, formatDay } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { FolderSummary, FolderWithSummary } from '@/types/folder';

import { SyncBadge } from '../SyncBadge';
import { FolderMenu } from './FolderMenu';

function formatSummary({ repCount, latestSession }: FolderSummary, now: Date): string {
  if (latestSession === null) return 'No reps yet';
  return `${formatCount(repCount, 'rep')} · ${formatDay(latestSession.startedAt, now)}`;
}

interface FolderRowProps {
  folder: FolderWithSummary;
  isActive: boolean;
}

export function FolderRow({ folder, isActive }: FolderRowProps): ReactElement {
  const showError = useShowError();
  const selectMutation = useServiceMutation(selectFolder);
  const summaryText = formatSummary(folder.summary, useNow());

  function openFolder(): void {
    selectMutation.mutate(folder.id, {
      onSuccess: closeScreen,
      onError: showError,
    });
  }

  // The select button lies under the content: a screen reader cannot reach nested buttons.
  return (
    <Card
      className={mergeClasses(
        'min-h-[72px] flex-row items-center overflow-hidden',
        isActive ? 'border-2 border-accent bg-selected p-0' : 'p-px',
      )}
    >
      <Pressable
        role="button"
        aria-label={`${folder.name}, ${summaryText}${folder.sharing ? ', shared' : ''}`}
        aria-selected={isActive}
        className="absolute inset-0 active:bg-accent/10"
        onPress={openFolder}
      />
      <View className="pointer-events-none pl-4 pr-3">
        <Icon as={folder.sharing ? Users : FolderIcon} color="accent" size={24} />
      </View>
      <View
        pointerEvents="box-none"
        className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5 py-3"
      >
        <View aria-hidden className="pointer-events-none shrink">
          <Text variant="label" className="text-[16px]">
            {folder.name}
          </Text>
          <Text variant="caption">{summaryText}</Text>
        </View>
        <SyncBadge folder={folder} variant="pill" />
      </View>
      <FolderMenu folder={folder} />
    </Card>
  );
}
