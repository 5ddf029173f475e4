import { getSessionCountKey, getSessionIdsKey } from './keys';
import type { Transaction } from './Transaction';

// An append-only list of a folder's session ids, in pages so that no value grows with the history.

const IDS_PER_PAGE = 100;

export async function readSessionIds(
  transaction: Transaction,
  folderId: string,
): Promise<string[]> {
  const sessionCount = (await transaction.get(getSessionCountKey(folderId))) ?? 0;
  const pageKeys = Array.from({ length: Math.ceil(sessionCount / IDS_PER_PAGE) }, (_, pageIndex) =>
    getSessionIdsKey(folderId, pageIndex),
  );
  return (await transaction.getManyRequired(pageKeys)).flat();
}

export async function appendSessionId(
  transaction: Transaction,
  folderId: string,
  sessionId: string,
): Promise<void> {
  const sessionCount = (await transaction.get(getSessionCountKey(folderId))) ?? 0;
  const pageKey = getSessionIdsKey(folderId, Math.floor(sessionCount / IDS_PER_PAGE));
  transaction.set(pageKey, [...((await transaction.get(pageKey)) ?? []), sessionId]);
  transaction.set(getSessionCountKey(folderId), sessionCount + 1);
}
