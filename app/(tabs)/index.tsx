import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { LogContent } from '@/components/log/LogContent';
import { LogSkeleton } from '@/components/log/LogSkeleton';
import { LogTitleBar } from '@/components/log/LogTitleBar';
import { ErrorState } from '@/components/ui/error-state';
import { useLogSnapshot } from '@/lib/hooks/log/useLogSnapshot';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';

export default function LogRoute(): ReactElement {
  const folderId = useActiveFolder().id;
  const { data: snapshot, error, refetch } = useLogSnapshot(folderId);

  if (snapshot && !error) {
    return (
      <ScreenFrame hasTabBar>
        <LogContent key={folderId} snapshot={snapshot} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame hasTabBar>
      <LogTitleBar />
      {error ? (
        <ScrollBody>
          <ErrorState
            title="Couldn’t open this folder"
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        </ScrollBody>
      ) : (
        <LogSkeleton />
      )}
    </ScreenFrame>
  );
}
