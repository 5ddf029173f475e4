import type { ReactElement } from 'react';

import { MutationDialog } from '@/components/layout/MutationDialog';
import { useServices } from '@/lib/hooks/useServices';
import { deleteReps } from '@/lib/services/deleteReps';
import { formatTimeOfDay } from '@/lib/text/format';
import type { Folder } from '@/types/folder';
import type { Rep } from '@/types/rep';

interface DeleteRepDialogProps {
  folder: Folder;
  rep: Rep;
  repTitle: string;
  onClose: () => void;
}

export function DeleteRepDialog({
  folder,
  rep,
  repTitle,
  onClose,
}: DeleteRepDialogProps): ReactElement {
  const services = useServices();
  const scope = folder.sharing ? 'this shared folder, for everyone' : 'your stats';

  return (
    <MutationDialog
      destructive
      title="Delete this rep?"
      description={`“${repTitle}” at ${formatTimeOfDay(rep.at)} will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete rep"
      successMessage="Rep deleted"
      runAction={() => deleteReps(services, { folderId: folder.id, reps: [rep] })}
      onClose={onClose}
    />
  );
}
