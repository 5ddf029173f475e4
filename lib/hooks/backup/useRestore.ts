import { useMutation } from '@tanstack/react-query';

import { type Backup, readBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { type BackupSummary, summarizeBackup } from '@/lib/backup/summarizeBackup';
import { useDevice } from '@/lib/device/DeviceContext';
import type { PickedFile } from '@/lib/device/deviceServices';
import { useProgress } from '@/lib/hooks/export/useProgress';
import { useServices } from '@/lib/hooks/useServices';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'validating'; progress: number }
  | { status: 'rejected'; error: Error; fileName?: string }
  | { status: 'ready'; summary: BackupSummary; error: Error | null; startRestore: () => void }
  | { status: 'restoring'; progress: number }
  | { status: 'restored' };

export interface RestoreFlow {
  state: RestoreState;
  isPickerOpen: boolean;
  pickFile: () => void;
}

/** Picks a file, validates it and, once confirmed, restores it. Cancelling the picker keeps the state. */
export function useRestore(): RestoreFlow {
  const services = useServices();
  const device = useDevice();
  const { fraction: progress, reportProgress } = useProgress();
  // A backup holds the whole history, so the mutation cache must not retain it.
  const sharedOptions = { gcTime: 0, onMutate: () => reportProgress(0) };

  const restoration = useMutation({
    ...sharedOptions,
    mutationFn: (backup: Backup) => {
      const releaseScreen = device.keepScreenAwake();
      return restoreBackup(services, backup, reportProgress).finally(releaseScreen);
    },
  });
  const validation = useMutation({
    ...sharedOptions,
    mutationFn: async (file: PickedFile) => {
      const backup = await readBackup(file, reportProgress);
      return { backup, summary: summarizeBackup(backup) };
    },
  });
  const picker = useMutation({
    mutationFn: () => device.pickFile(),
    onSuccess: (file) => {
      if (!file) return;
      restoration.reset();
      validation.mutate(file);
    },
  });

  function getState(): RestoreState {
    if (picker.isError) return { status: 'rejected', error: picker.error };
    if (validation.isIdle) return { status: 'idle' };
    if (validation.isPending) return { status: 'validating', progress };
    if (validation.isError) {
      return { status: 'rejected', error: validation.error, fileName: validation.variables.name };
    }
    const { backup, summary } = validation.data;
    if (restoration.isPending) return { status: 'restoring', progress };
    if (restoration.isSuccess) return { status: 'restored' };
    const startRestore = (): void => restoration.mutate(backup);
    return { status: 'ready', summary, error: restoration.error, startRestore };
  }

  return { state: getState(), isPickerOpen: picker.isPending, pickFile: () => picker.mutate() };
}
