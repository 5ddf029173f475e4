import type { ReactElement } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { useToast } from '@/components/ui/toast';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { deleteReps } from '@/lib/services/deleteReps';
import { getErrorMessage } from '@/lib/services/errors';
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
  const { mutate, isPending, error } = useServiceMutation(deleteReps);
  const showToast = useToast();
  const scope = folder.sharing ? 'this shared folder, for everyone' : 'your stats';

  function finishDeletion(): void {
    onClose();
    showToast('Rep deleted');
  }

  return (
    <AlertDialog
      open
      destructive
      title="Delete this rep?"
      description={`“${repTitle}” at ${formatTimeOfDay(rep.at)} will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete rep"
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ folderId: folder.id, reps: [rep] }, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}
