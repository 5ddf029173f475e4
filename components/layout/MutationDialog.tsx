import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { useToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/services/errors';

interface MutationDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  successMessage: string;
  destructive?: boolean;
  runAction: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms `runAction`. It closes with a toast on success, and stays open to show an error. */
export function MutationDialog({
  successMessage,
  runAction,
  onClose,
  ...dialogProps
}: MutationDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runAction(),
    onSuccess: () => {
      showToast(successMessage);
      onClose();
    },
  });

  return (
    <AlertDialog
      open
      {...dialogProps}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}
