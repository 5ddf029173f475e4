import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { FormTextField } from '@/components/ui/text-field';
import { useDevice } from '@/lib/device/DeviceContext';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useFolders } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';
import { deleteAllData } from '@/lib/services/profile';
import { normalizeName } from '@/lib/text/names';

const CONFIRMATION_WORD = 'delete';
const LOCAL_EFFECT =
  'This removes every folder, rep, card and setting from this phone. It can’t be undone.';
const SHARED_EFFECT =
  'You leave the folders you joined and stop sharing your own. Copies on other phones stay there.';

export function DeleteAllDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const hasSharedFolder = useFolders().data?.some((folder) => folder.sharing !== null);
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control, name: 'confirmation' });
  const { mutate, error, isPending, isSuccess } = useServiceMutation(async (services) => {
    await device.deleteCreatedFiles();
    await deleteAllData(services);
  });

  return (
    <AlertDialog
      open
      destructive
      title="Delete all data?"
      description={hasSharedFolder ? `${LOCAL_EFFECT} ${SHARED_EFFECT}` : LOCAL_EFFECT}
      confirmLabel="Delete all"
      confirmDisabled={normalizeName(confirmation) !== CONFIRMATION_WORD}
      loading={isPending || isSuccess}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="confirmation"
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </AlertDialog>
  );
}
