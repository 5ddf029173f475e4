import { partialMatchKey, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ServiceContext } from '@/lib/services/context';
import {
  type Dashboard,
  type DashboardQuery,
  getDashboard,
} from '@/lib/services/stats/getDashboard';
import { getSeason, type Season, type SeasonQuery } from '@/lib/services/stats/getSeason';

import { useLocalQuery } from '../useLocalQuery';
import { useNow } from '../useNow';

/**
 * Reloads at local midnight, when ranges and seasons change. While a changed `query` loads, the
 * previous figures stay on screen unless they belong to another folder.
 */
function useStatsQuery<Query extends { folderId: string }, Stats extends Dashboard | Season>(
  viewName: string,
  query: Query,
  loadStats: (services: ServiceContext, query: Query) => Promise<Stats>,
): UseQueryResult<Stats> {
  const localDate = useNow().toDateString();
  const folderKey = queryKeys.folder(query.folderId);
  return useLocalQuery(
    queryKeys.folder(query.folderId, viewName, query, localDate),
    (services) => loadStats(services, query),
    {
      placeholderData: (previousStats, previousQuery) =>
        previousQuery && partialMatchKey(previousQuery.queryKey, folderKey)
          ? previousStats
          : undefined,
    },
  );
}

export function useDashboard(query: DashboardQuery): UseQueryResult<Dashboard> {
  return useStatsQuery('dashboard', query, getDashboard);
}

export function useSeason(query: SeasonQuery): UseQueryResult<Season> {
  return useStatsQuery('season', query, getSeason);
}
