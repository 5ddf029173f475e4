import type { ReactElement } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import type { DeletionCheck } from '@/lib/hooks/log/useDeletionCheck';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import { deleteTarget, type DeletionBlocker } from '@/lib/services/targets';
import type { NamedTarget } from '@/types/target';

const BLOCKER_REASONS: Record<DeletionBlocker, string> = {
  has_reps: 'It has reps, so it can’t be deleted.',
  shared_folder: 'Someone else in this shared folder may have logged reps for it.',
};

interface DeleteTargetDialogProps extends DeletionCheck {
  onArchive: (target: NamedTarget) => void;
  onClose: () => void;
}

/** Confirms the deletion, or offers to archive a target that has a `blocker`. */
export function DeleteTargetDialog({
  target,
  blocker,
  onArchive,
  onClose,
}: DeleteTargetDialogProps): ReactElement {
  const folderId = useActiveFolder().id;
  const { mutate, isPending, error } = useServiceMutation(deleteTarget);

  if (blocker) {
    return (
      <AlertDialog
        open
        title={`Archive ${target.displayName} instead?`}
        description={`${BLOCKER_REASONS[blocker]} Archiving takes it off this screen and keeps it in your history and exports.`}
        confirmLabel="Archive"
        onConfirm={() => {
          onClose();
          onArchive(target);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <AlertDialog
      open
      destructive
      title={`Delete ${target.displayName}?`}
      description="It has no reps, so your stats won’t change."
      confirmLabel="Delete"
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ folderId, targetId: target.id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
