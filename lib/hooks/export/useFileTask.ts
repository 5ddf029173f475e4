import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { useDevice } from '@/lib/device/DeviceContext';
import type { FileTaskOptions } from '@/lib/export/fileTask';
import { useServices } from '@/lib/hooks/useServices';
import type { ServiceContext } from '@/lib/services/context';

import { useProgress } from './useProgress';

export interface FileTask {
  start: () => void;
  /** From 0 to 1 while the task runs, otherwise null. */
  progress: number | null;
}

/** Binds a service that writes a file and opens the share sheet with it. */
export function useFileTask<Result>(
  runService: (services: ServiceContext, options: FileTaskOptions) => Promise<Result>,
  callbacks: Pick<UseMutationOptions<Result>, 'onSuccess' | 'onError'>,
): FileTask {
  const services = useServices();
  const device = useDevice();
  const { fraction, reportProgress } = useProgress();
  const { mutate, isPending } = useMutation({
    ...callbacks,
    // Mutations of one scope run in series. Android rejects a second, concurrent share sheet.
    scope: { id: 'shareFile' },
    onMutate: () => reportProgress(0),
    mutationFn: () => runService(services, { device, reportProgress }),
  });
  return { start: () => mutate(), progress: isPending ? fraction : null };
}
