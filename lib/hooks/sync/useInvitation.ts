import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { getPollRetryDelayMs } from '@/lib/sync/backoff';
import { removeMember, renewInvitation, replaceCode } from '@/lib/sync/invitations';
import type { Folder } from '@/types/folder';
import type { Invitation } from '@/types/sync';

import { useStoredInvitation } from './useSharingData';
import { useSyncContext } from './useSync';

interface InvitationControls {
  /** Undefined while loading. Null for a member, and until the owner's first connection. */
  invitation: Invitation | null | undefined;
  replaceCode: UseMutationResult<void, Error, void>;
  /** Takes a `memberId`. The code is replaced too. */
  removeMember: UseMutationResult<void, Error, string>;
}

/** The stored invitation, whose expiry is renewed when the owner's screen mounts or reconnects. */
export function useInvitation({ id: folderId, sharing }: Folder): InvitationControls {
  const context = useSyncContext();
  const { data: invitation } = useStoredInvitation(folderId);
  const { refetch } = useQuery({
    queryKey: queryKeys.remote(sharing?.remoteId ?? folderId, 'invitation'),
    queryFn: () => renewInvitation(context, folderId).then(() => null),
    enabled: sharing?.isOwner === true,
    retry: true,
    retryDelay: (retryCount, error) => getPollRetryDelayMs(retryCount + 1, error),
    gcTime: 0,
  });
  // If only the response was lost, the server has replaced the code and the stored one is wrong.
  const onError = (): void => void refetch();

  return {
    invitation,
    replaceCode: useMutation({ mutationFn: () => replaceCode(context, folderId), onError }),
    removeMember: useMutation({
      mutationFn: (memberId: string) => removeMember(context, { folderId, memberId }),
      onError,
    }),
  };
}
