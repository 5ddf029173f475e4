import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { queryKeys } from '@/lib/queryKeys';
import { listMembers, listSharingEndedFolders } from '@/lib/sync/sharing';
import type { Folder } from '@/types/folder';
import type { Member } from '@/types/sync';

export function useMembers(folderId: string): UseQueryResult<Member[]> {
  return useLocalQuery(queryKeys.folder(folderId, 'members'), (services) =>
    listMembers(services, folderId),
  );
}

export function useSharingEndedFolders(): UseQueryResult<Folder[]> {
  return useLocalQuery([...queryKeys.folders, 'sharingEnded'], listSharingEndedFolders);
}
