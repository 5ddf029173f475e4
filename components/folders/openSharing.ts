import { router } from 'expo-router';

export function openSharing(folderId: string): void {
  router.navigate({ pathname: '/sharing/[folderId]', params: { folderId } });
}
