import { accumulateCounts, countReps, createEmptyCounts } from '@/lib/stats/outcomeCounts';
import type { FolderSummary } from '@/types/folder';
import type { MergedSession } from '@/types/session';

export const EMPTY_FOLDER_SUMMARY: FolderSummary = {
  repCount: 0,
  ownCounts: createEmptyCounts(),
  ownSessionCount: 0,
  latestSession: null,
};

function accumulateSession(summary: FolderSummary, session: MergedSession, factor: 1 | -1): void {
  summary.repCount += countReps(session.counts) * factor;
  accumulateCounts(summary.ownCounts, session.ownCounts, factor);
  if (countReps(session.ownCounts) > 0) summary.ownSessionCount += factor;
}

/** The summary after the folder's newest sessions, `removed`, are replaced with `added`. */
export function replaceNewestSessions(
  summary: FolderSummary,
  removed: readonly MergedSession[],
  added: readonly MergedSession[],
): FolderSummary {
  const latest = added.at(-1);
  const result: FolderSummary = {
    ...summary,
    ownCounts: { ...summary.ownCounts },
    latestSession: latest ? { startedAt: latest.startedAt, partIds: latest.partIds } : null,
  };
  for (const session of removed) accumulateSession(result, session, -1);
  for (const session of added) accumulateSession(result, session, 1);
  return result;
}

export function summarizeFolder(sessions: readonly MergedSession[]): FolderSummary {
  return replaceNewestSessions(EMPTY_FOLDER_SUMMARY, [], sessions);
}
