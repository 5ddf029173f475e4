import type { ReactElement } from 'react';

import { useShowError } from '@/components/layout/useShowError';
import { Notice } from '@/components/ui/notice';
import { useHasSharingEnded } from '@/lib/hooks/folders/useHasSharingEnded';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { dismissSharingEndedNotice } from '@/lib/sync/sharing';
import type { Folder } from '@/types/folder';

export function SharingEndedNotice({ folder }: { folder: Folder }): ReactElement | null {
  const showError = useShowError();
  const hasSharingEnded = useHasSharingEnded(folder.id);
  const { mutate: dismissNotice } = useServiceMutation(dismissSharingEndedNotice);
  if (!hasSharingEnded) return null;

  return (
    <Notice
      tone="warning"
      title={`“${folder.name}” is no longer shared`}
      message="Sharing was stopped, or you were removed. Its reps are still on this phone, and you can keep logging."
      action={{ label: 'Got it', onPress: () => dismissNotice(folder.id, { onError: showError }) }}
    />
  );
}
