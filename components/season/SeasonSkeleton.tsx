import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

export function SeasonSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[262px]" />
      <View className="h-[74px] flex-row gap-2">
        <Skeleton className="flex-1" />
        <Skeleton className="flex-1" />
        <Skeleton className="flex-1" />
      </View>
      <Skeleton className="h-[187px]" />
    </SkeletonGroup>
  );
}
