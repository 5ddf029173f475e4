import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatCount } from '@/lib/text/format';
import type { SyncStatus } from '@/types/sync';

/** For the confirmation of an action that discards the folder's upload queue. */
export function PendingRepsWarning({ status }: { status: SyncStatus | null }): ReactElement | null {
  if (status === null || status.pendingCount === 0) return null;
  const reps = formatCount(status.pendingCount, 'rep');
  return (
    <Notice tone="warning" message={`The others won’t get the ${reps} still waiting to sync.`} />
  );
}
