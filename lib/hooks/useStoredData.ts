import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { getCardProgress } from '@/lib/services/cards';
import { listFolders } from '@/lib/services/folders';
import { getCurrentSession, listSessionReps, listSessions } from '@/lib/services/sessions';
import { listTargets } from '@/lib/services/targets';
import type { CardProgress } from '@/types/card';
import type { FolderWithSummary } from '@/types/folder';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

import { useLocalQuery } from './useLocalQuery';

export function useFolders(): UseQueryResult<FolderWithSummary[]> {
  return useLocalQuery(queryKeys.folders, listFolders);
}

export function useCardProgress(): UseQueryResult<CardProgress> {
  return useLocalQuery(queryKeys.cardProgress, getCardProgress);
}

export function useTargets(folderId: string): UseQueryResult<NamedTarget[]> {
  return useLocalQuery(queryKeys.folder(folderId, 'targets'), (services) =>
    listTargets(services, folderId),
  );
}

export function useSessions(folderId: string): UseQueryResult<MergedSession[]> {
  return useLocalQuery(queryKeys.folder(folderId, 'sessions'), (services) =>
    listSessions(services, folderId),
  );
}

export function useCurrentSession(folderId: string): UseQueryResult<MergedSession | null> {
  return useLocalQuery(queryKeys.folder(folderId, 'currentSession'), (services) =>
    getCurrentSession(services, folderId),
  );
}

export function useSessionReps(
  folderId: string,
  session: MergedSession | null,
): UseQueryResult<Rep[]> {
  const partIds = session?.partIds ?? [];
  return useLocalQuery(queryKeys.folder(folderId, 'reps', partIds), (services) =>
    listSessionReps(services, folderId, { partIds }),
  );
}
