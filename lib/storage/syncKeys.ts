import { getFolderPrefix, type StorageKey } from './keys';

/** Keys include `remoteId`, so one transaction can end a folder's sharing and start another. */
export interface SyncScope {
  folderId: string;
  remoteId: string;
}

export function getSyncPrefix({ folderId, remoteId }: SyncScope): string {
  return `${getFolderPrefix(folderId)}sync/${remoteId}/`;
}

/** Defines keys that are deleted when the folder's sharing ends. */
export function defineSyncKey<Value>(
  name: string,
  schema: StorageKey<Value>['schema'],
): (scope: SyncScope, ...segments: (string | number)[]) => StorageKey<Value> {
  return (scope, ...segments) => ({
    name: getSyncPrefix(scope) + [name, ...segments].join('/'),
    schema,
  });
}
