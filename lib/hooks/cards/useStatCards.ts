import type { UseQueryResult } from '@tanstack/react-query';

import type { CardContent } from '@/lib/cards/cardContent';
import {
  createSeasonContent,
  createSessionContent,
  type StatCardWording,
} from '@/lib/cards/statCardContent';
import type { StatCardParams } from '@/lib/cards/statCardParams';
import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { queryKeys } from '@/lib/queryKeys';
import type { ServiceContext } from '@/lib/services/context';
import { listSessions } from '@/lib/services/sessions';
import { getSeason } from '@/lib/services/stats/getSeason';
import { listTargets } from '@/lib/services/targets';

const RECENT_SESSION_COUNT = 6;

export interface StatCard {
  params: StatCardParams;
  content: CardContent;
}

interface StatCardList {
  seasonName: string;
  /** The whole folder first, then each skill or group with reps in the season. */
  seasonCards: StatCard[];
  /** Newest first. */
  sessionCards: StatCard[];
}

interface StatCardSource extends StatCardWording {
  folderId: string;
}

async function loadStatCard(
  services: ServiceContext,
  source: StatCardSource,
  params: StatCardParams,
): Promise<CardContent | null> {
  const { folderId } = source;
  if (params.kind !== 'session') {
    return createSeasonContent(await getSeason(services, { folderId, ...params }), source);
  }
  const sessions = await listSessions(services, folderId);
  const session = sessions.find(({ partIds }) => partIds.includes(params.sessionId));
  return session ? createSessionContent(session, source) : null;
}

async function loadStatCardList(
  services: ServiceContext,
  source: StatCardSource,
): Promise<StatCardList> {
  const { folderId } = source;
  const { name, startYear: seasonStartYear } = await getSeason(services, { folderId });
  const targets = await listTargets(services, folderId);
  const sessions = await listSessions(services, folderId);

  const seasonParams: StatCardParams[] = [
    { kind: 'season', seasonStartYear },
    ...targets.map(({ id }) => ({ kind: 'target' as const, targetId: id, seasonStartYear })),
  ];
  const seasonCards: StatCard[] = [];
  for (const params of seasonParams) {
    const content = await loadStatCard(services, source, params);
    if (content) seasonCards.push({ params, content });
  }

  const sessionCards = sessions
    .slice(-RECENT_SESSION_COUNT)
    .reverse()
    .map((session): StatCard => ({
      params: { kind: 'session', sessionId: session.id },
      content: createSessionContent(session, source),
    }));
  return { seasonName: name, seasonCards, sessionCards };
}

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
