import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { buildHistoryItems } from '@/lib/history/historyItems';
import { useNow } from '@/lib/hooks/useNow';
import type { MergedSession } from '@/types/session';

import { SessionCard } from './SessionCard';

export function HistoryList({ sessions }: { sessions: MergedSession[] }): ReactElement {
  const now = useNow();
  const items = useMemo(() => buildHistoryItems(sessions), [sessions]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <Text role="heading" variant="overline" className="px-4 pb-2.5 pt-1.5">
            {format(item.month, 'MMMM yyyy')}
          </Text>
        ) : (
          <View className="px-4 pb-3">
            <SessionCard session={item.session} now={now} />
          </View>
        )
      }
    />
  );
}
