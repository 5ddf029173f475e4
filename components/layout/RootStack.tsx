import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const MODAL_ROUTES = [
  'archived-targets',
  'card/[cardId]',
  'folder-editor',
  'folders',
  'join',
  'restore',
  'sharing/[folderId]',
  'stat-card',
  'target-editor',
];

export function RootStack(): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: MODAL_ROUTES.includes(route.name) ? 'modal' : 'card',
      })}
    />
  );
}
