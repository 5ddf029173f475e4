import type { QueryKey } from '@tanstack/react-query';

const LOCAL = ['local'] as const;
const REMOTE = ['remote'] as const;

function getFolderKey(folderId: string, ...segments: unknown[]): QueryKey {
  return [...LOCAL, 'folder', folderId, ...segments];
}

/** Every storage commit invalidates the keys under `local`. */
export const queryKeys = {
  local: LOCAL,
  profileState: [...LOCAL, 'profileState'],
  folders: [...LOCAL, 'folders'],
  cardProgress: [...LOCAL, 'cardProgress'],
  /** A view of one folder's stored data, such as `folder(folderId, 'dashboard', range)`. */
  folder: getFolderKey,
  /** A server resource of one shared folder, such as `remote(remoteId, 'changes')`. */
  remote: (remoteId: string, resource: string): QueryKey => [...REMOTE, remoteId, resource],
} as const;
