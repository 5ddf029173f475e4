import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/text/format';

function describeResult(hitRateDelta: number | null): string {
  if (hitRateDelta === null) return 'Your first session here. Now you have a number to beat.';
  if (hitRateDelta === 0) return 'You matched your last session.';
  const points = formatCount(Math.abs(hitRateDelta), 'point');
  return hitRateDelta > 0
    ? `Up ${points} on your last session.`
    : `${points} under your last session. Every rep still counts.`;
}

export function RecapBanner({ hitRateDelta }: { hitRateDelta: number | null }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 rounded-2xl bg-primary p-4">
      <View className="flex-1">
        <Text variant="wordmark" className="text-[32px] leading-[38px] text-primary-foreground">
          That’s a wrap
        </Text>
        <Text className="text-primary-foreground">{describeResult(hitRateDelta)}</Text>
      </View>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-white/15">
        <Icon as={PartyPopper} color="primaryForeground" size={28} />
      </View>
    </View>
  );
}
