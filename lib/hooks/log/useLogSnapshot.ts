import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { queryKeys } from '@/lib/queryKeys';
import { getLogSnapshot, type LogSnapshot } from '@/lib/services/logSnapshot';

export function useLogSnapshot(folderId: string): UseQueryResult<LogSnapshot> {
  return useLocalQuery(queryKeys.folder(folderId, 'logSnapshot'), (services) =>
    getLogSnapshot(services, folderId),
  );
}
