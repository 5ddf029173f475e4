import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

import { useLogLayout } from './useLogLayout';

function SkeletonPair({ height }: { height: number }): ReactElement {
  return (
    <View className="flex-row gap-2.5" style={{ height }}>
      <Skeleton className="flex-1" />
      <Skeleton className="flex-1" />
    </View>
  );
}

export function LogSkeleton(): ReactElement {
  const { tileHeight, outcomeButtonHeight } = useLogLayout();
  return (
    <SkeletonGroup className="flex-1 gap-2.5 px-4 py-3">
      <View className="flex-1 gap-2 overflow-hidden">
        <SkeletonPair height={tileHeight} />
        <SkeletonPair height={tileHeight} />
      </View>
      <Skeleton className="h-11 w-1/2" />
      <Skeleton className="h-12" />
      <SkeletonPair height={outcomeButtonHeight} />
      <SkeletonPair height={outcomeButtonHeight} />
    </SkeletonGroup>
  );
}
