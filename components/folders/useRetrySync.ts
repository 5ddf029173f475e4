import { useToast } from '@/components/ui/toast';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { getErrorMessage } from '@/lib/services/errors';
import { retryFailedItems } from '@/lib/sync/upload';

/** Returns a function that queues the folder's rejected changes again. */
export function useRetrySync(folderId: string): () => void {
  const showToast = useToast();
  const { mutate } = useServiceMutation(retryFailedItems);
  return () => mutate(folderId, { onError: (error) => showToast(getErrorMessage(error), 'error') });
}
