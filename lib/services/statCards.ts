import type { CardContent } from '@/lib/cards/cardContent';
import {
  createSeasonContent,
  createSessionContent,
  type StatCardTextOptions,
} from '@/lib/cards/statCardContent';
import type { StatCardParams } from '@/lib/cards/statCardParams';
import type { ServiceContext } from '@/lib/services/context';
import { listSessions } from '@/lib/services/sessions';
import { getSeason } from '@/lib/services/stats/getSeason';
import { listTargets } from '@/lib/services/targets';

const RECENT_SESSION_COUNT = 6;

export interface StatCard {
  params: StatCardParams;
  content: CardContent;
}

export interface StatCardList {
  seasonName: string;
  /** The whole folder first, then each skill or group with reps in the season. */
  seasonCards: StatCard[];
  /** Newest first. */
  sessionCards: StatCard[];
}

export interface StatCardSource extends StatCardTextOptions {
  folderId: string;
}

export async function loadStatCard(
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

export async function loadStatCardList(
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
