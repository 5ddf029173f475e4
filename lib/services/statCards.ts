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
import { overlapsSession } from '@/lib/stats/timeRanges';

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
  const season = await getSeason(services, { folderId });
  const seasonStartYear = season.startYear;
  const targets = await listTargets(services, folderId);
  const sessions = await listSessions(services, folderId);

  const seasonContent = createSeasonContent(season, source);
  const seasonCards: StatCard[] = seasonContent
    ? [{ params: { kind: 'season', seasonStartYear }, content: seasonContent }]
    : [];

  // Each target's card is a pass over the history, so targets of other seasons are skipped.
  const loggedTargetIds = new Set(
    sessions
      .filter((session) => overlapsSession(season.range, session))
      .flatMap(({ targetCounts }) => targetCounts.map(({ targetId }) => targetId)),
  );
  for (const target of targets.filter(({ id }) => loggedTargetIds.has(id))) {
    const params: StatCardParams = { kind: 'target', targetId: target.id, seasonStartYear };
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
  return { seasonName: season.name, seasonCards, sessionCards };
}
