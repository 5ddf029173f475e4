import { useServices } from '@/lib/hooks/useServices';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { updateLogSelection } from '@/lib/services/logSelection';
import type { LogSelection } from '@/types/logSelection';

import { useLogStores } from './useLogStores';

/** The returned function applies `changes` at once, and keeps them even when storing them fails. */
export function useUpdateSelection(
  onError: (error: unknown) => void,
): (changes: Partial<LogSelection>) => Promise<void> {
  const services = useServices();
  const folderId = useActiveFolder().id;
  const { selectionStore } = useLogStores();

  return (changes) => {
    selectionStore.setState(changes);
    const input = { folderId, changes: selectionStore.getState() };
    return updateLogSelection(services, input).catch(onError);
  };
}
