import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { FormTextField } from '@/components/ui/text-field';
import { useDevice } from '@/lib/device/DeviceContext';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { getErrorMessage } from '@/lib/services/errors';
import { deleteFolder } from '@/lib/services/folders';
import { formatCount } from '@/lib/text/format';
import { normalizeName } from '@/lib/text/names';
import type { FolderWithSummary } from '@/types/folder';

import { PendingRepsWarning } from '../PendingRepsWarning';

/** iOS types curly quotes and Android straight ones, and a shared name can come from either. */
function normalizeTypedName(name: string): string {
  return normalizeName(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function describeDeletion({ sharing, summary }: FolderWithSummary): string {
  const reps = summary.repCount > 0 ? ` and its ${formatCount(summary.repCount, 'rep')}` : '';
  if (sharing === null) return `This deletes the folder${reps} for good.`;
  const deletion = sharing.isOwner
    ? `This deletes the folder${reps} from this phone and the server, and ends sharing for everyone.`
    : `This deletes the folder${reps} from this phone, and you leave it.`;
  return `${deletion} Copies on other phones stay there.`;
}

interface DeleteFolderDialogProps {
  folder: FolderWithSummary;
  onClose: () => void;
}

export function DeleteFolderDialog({ folder, onClose }: DeleteFolderDialogProps): ReactElement {
  const device = useDevice();
  const { mutate, isPending, error } = useServiceMutation(async (services) => {
    // Exports and backups in the cache directory hold the folder's reps too.
    await device.deleteCreatedFiles();
    await deleteFolder(services, folder.id);
  });
  const status = useSyncStatus(folder);
  const nameSchema = z
    .string()
    .refine(
      (name) => normalizeTypedName(name) === normalizeTypedName(folder.name),
      `Type “${folder.name}” to delete it.`,
    );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(() => mutate(undefined, { onSuccess: onClose }));

  return (
    <AlertDialog
      open
      destructive
      title={`Delete “${folder.name}”?`}
      description={describeDeletion(folder)}
      confirmLabel="Delete folder"
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <PendingRepsWarning status={status} />
      <FormTextField
        control={control}
        name="name"
        label="Type the folder name"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </AlertDialog>
  );
}
