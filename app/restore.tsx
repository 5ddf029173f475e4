import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { RestoreActions } from '@/components/backup/RestoreActions';
import { RestoreBody } from '@/components/backup/RestoreBody';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { useToast } from '@/components/ui/toast';
import { useRestore } from '@/lib/hooks/backup/useRestore';

export default function RestoreRoute(): ReactElement {
  const flow = useRestore();
  const showToast = useToast();
  // A restore that failed after the screen had closed would leave partial data unreported.
  usePreventRemove(flow.state.status === 'restoring', () =>
    showToast('Still restoring. You can close this when it’s done.', 'info'),
  );

  return (
    <ModalFrame title="Restore a backup" footer={<RestoreActions {...flow} />}>
      <RestoreBody state={flow.state} />
    </ModalFrame>
  );
}
