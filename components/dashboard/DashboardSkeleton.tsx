import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[187px]" />
      <Skeleton className="h-48" />
      <Skeleton className="h-52" />
    </SkeletonGroup>
  );
}
