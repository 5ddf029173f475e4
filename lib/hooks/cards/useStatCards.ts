import type { UseQueryResult } from '@tanstack/react-query';

import type { CardContent } from '@/lib/cards/cardContent';
import type { StatCardParams } from '@/lib/cards/statCardParams';
import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { queryKeys } from '@/lib/queryKeys';
import {
  loadStatCard,
  loadStatCardList,
  type StatCardList,
  type StatCardSource,
} from '@/lib/services/statCards';

function useStatCardSource(): StatCardSource {
  const folder = useActiveFolder();
  return { folderId: folder.id, folderName: folder.name, labels: useSettings().labels };
}

/** One stat card of the active folder. Its data is null when no reps match `params`. */
export function useStatCard(params: StatCardParams): UseQueryResult<CardContent | null> {
  const source = useStatCardSource();
  return useLocalQuery(queryKeys.folder(source.folderId, 'statCard', source, params), (services) =>
    loadStatCard(services, source, params),
  );
}

export function useStatCardList(): UseQueryResult<StatCardList> {
  const source = useStatCardSource();
  return useLocalQuery(queryKeys.folder(source.folderId, 'statCardList', source), (services) =>
    loadStatCardList(services, source),
  );
}
