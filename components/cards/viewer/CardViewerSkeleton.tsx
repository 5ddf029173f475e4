import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/components/cards/face/dimensions';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

import { CardContainer } from './CardContainer';

export function CardViewerSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-1 gap-0">
      <CardContainer>
        {(width) => <Skeleton style={{ width: width ?? 0, aspectRatio: CARD_ASPECT_RATIO }} />}
      </CardContainer>
      <View className="gap-2 px-4 pb-3">
        <Skeleton className="h-[52px]" />
        <Skeleton className="h-[52px]" />
      </View>
    </SkeletonGroup>
  );
}
