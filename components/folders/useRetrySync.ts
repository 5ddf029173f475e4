import { useShowError } from '@/components/layout/useShowError';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { retryFailedItems } from '@/lib/sync/failedItems';

/** Returns a function that queues the folder's rejected changes again. */
export function useRetrySync(folderId: string): () => void {
  const showError = useShowError();
  const { mutate } = useServiceMutation(retryFailedItems);
  return () => mutate(folderId, { onError: showError });
}
