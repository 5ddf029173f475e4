import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useSharingEndedFolders } from '@/lib/hooks/sync/useSharingData';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { getErrorMessage } from '@/lib/services/errors';
import { dismissSharingEndedNotice } from '@/lib/sync/sharing';

export function SharingEndedNotices(): ReactElement[] {
  const showToast = useToast();
  const { data: folders = [] } = useSharingEndedFolders();
  const { mutate } = useServiceMutation(dismissSharingEndedNotice);

  function dismissNotice(folderId: string): void {
    mutate(folderId, { onError: (error) => showToast(getErrorMessage(error), 'error') });
  }

  return folders.map(({ id, name }) => (
    <Notice
      key={id}
      tone="warning"
      title={`“${name}” is no longer shared`}
      message="Sharing was stopped, or you were removed. Its reps are still on this phone, and you can keep logging."
      action={{ label: 'Got it', onPress: () => dismissNotice(id) }}
    />
  ));
}
