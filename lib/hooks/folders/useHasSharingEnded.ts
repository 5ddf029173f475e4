import { useSharingEndedFolders } from '@/lib/hooks/sync/useSharingData';

/** True from when the server ends the folder's sharing until the user dismisses the notice. */
export function useHasSharingEnded(folderId: string): boolean {
  const { data: folders = [] } = useSharingEndedFolders();
  return folders.some(({ id }) => id === folderId);
}
