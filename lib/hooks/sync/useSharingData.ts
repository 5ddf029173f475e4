import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { queryKeys } from '@/lib/queryKeys';
import { getInvitation } from '@/lib/sync/invitations';
import { listMembers, listSharingEndedFolders } from '@/lib/sync/sharing';
import type { Folder } from '@/types/folder';
import type { Invitation, Member } from '@/types/sync';

/** Unlike `useInvitation`, it does not renew the expiry. */
export function useStoredInvitation(folderId: string): UseQueryResult<Invitation | null> {
  return useLocalQuery(queryKeys.folder(folderId, 'invitation'), (services) =>
    getInvitation(services, folderId),
  );
}

export function useMembers(folderId: string): UseQueryResult<Member[]> {
  return useLocalQuery(queryKeys.folder(folderId, 'members'), (services) =>
    listMembers(services, folderId),
  );
}

export function useSharingEndedFolders(): UseQueryResult<Folder[]> {
  return useLocalQuery([...queryKeys.folders, 'sharingEnded'], listSharingEndedFolders);
}
