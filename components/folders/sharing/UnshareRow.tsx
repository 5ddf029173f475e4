import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { MutationDialog } from '@/components/layout/MutationDialog';
import { ListRow } from '@/components/ui/list';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { useServices } from '@/lib/hooks/useServices';
import { unshareFolder } from '@/lib/sync/sharing';
import type { Folder } from '@/types/folder';

import { PendingRepsWarning } from '../PendingRepsWarning';

const OWNER_CONTENT = {
  row: { icon: CloudOff, label: 'Stop sharing' },
  dialog: {
    title: 'Stop sharing this folder?',
    description:
      'It’s erased from the server and stops syncing for everyone. You keep the reps that are on this phone. Copies on other phones stay there.',
    confirmLabel: 'Stop sharing',
    successMessage: 'The folder is private again',
  },
};

const MEMBER_CONTENT = {
  row: { icon: LogOut, label: 'Leave folder' },
  dialog: {
    title: 'Leave this folder?',
    description:
      'It stops syncing, and you keep a private copy. Copies on other phones stay there.',
    confirmLabel: 'Leave',
    successMessage: 'You left. Your copy is private now.',
  },
};

export function UnshareRow({ folder }: { folder: Folder }): ReactElement {
  const services = useServices();
  const status = useSyncStatus(folder);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { row, dialog } = folder.sharing?.isOwner ? OWNER_CONTENT : MEMBER_CONTENT;
  return (
    <>
      <ListRow {...row} destructive onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <MutationDialog
          {...dialog}
          destructive
          runAction={() => unshareFolder(services, folder.id).then(closeScreen)}
          onClose={() => setIsDialogOpen(false)}
        >
          <PendingRepsWarning status={status} />
        </MutationDialog>
      )}
    </>
  );
}
