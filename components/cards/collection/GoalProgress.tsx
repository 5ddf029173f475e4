import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { LockedCard } from '@/lib/cards/collection';
import { formatNumber } from '@/lib/text/format';

export function GoalProgress({
  lockedCard: { card, count },
}: {
  lockedCard: LockedCard;
}): ReactElement {
  return (
    <View className="gap-1">
      <ProgressBar label="Progress" fraction={count / card.threshold} />
      <Text variant="caption" className="text-xs">
        {formatNumber(count)}/{formatNumber(card.threshold)}
      </Text>
    </View>
  );
}
