import type { ReactElement } from 'react';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useTargets } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';
import type { NamedTarget } from '@/types/target';

interface TargetsLoaderProps {
  title: string;
  children: (targets: NamedTarget[]) => ReactElement;
}

/** Shows a modal's loading or error state until the active folder's targets are available. */
export function TargetsLoader({ title, children }: TargetsLoaderProps): ReactElement {
  const { data: targets, error, refetch } = useTargets(useActiveFolder().id);
  if (targets) return children(targets);

  return (
    <ModalFrame title={title}>
      {error ? (
        <ErrorState
          title="Couldn’t open this folder"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton className="h-[76px]" />
          <Skeleton className="h-[76px]" />
        </SkeletonGroup>
      )}
    </ModalFrame>
  );
}
