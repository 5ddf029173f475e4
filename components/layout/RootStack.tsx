import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useHasProfile } from '@/lib/hooks/useSettings';

const MODAL_OPTIONS = { presentation: 'modal' } as const;

export function RootStack(): ReactElement {
  const hasProfile = useHasProfile();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="history" />
        <Stack.Screen name="season" />
        <Stack.Screen name="session/[sessionId]" />
        <Stack.Screen name="settings/privacy" />
        <Stack.Screen name="archived-targets" options={MODAL_OPTIONS} />
        <Stack.Screen name="card/[cardId]" options={MODAL_OPTIONS} />
        <Stack.Screen name="folder-editor" options={MODAL_OPTIONS} />
        <Stack.Screen name="folders" options={MODAL_OPTIONS} />
        <Stack.Screen name="settings/display-name" options={MODAL_OPTIONS} />
        <Stack.Screen name="settings/outcome-labels" options={MODAL_OPTIONS} />
        <Stack.Screen name="sharing/[folderId]" options={MODAL_OPTIONS} />
        <Stack.Screen name="stat-card" options={MODAL_OPTIONS} />
        <Stack.Screen name="target-editor" options={MODAL_OPTIONS} />
      </Stack.Protected>
      {/* Without a profile, a protected route falls back to the first route below. */}
      <Stack.Screen name="welcome" />
      <Stack.Screen name="join" options={MODAL_OPTIONS} />
      <Stack.Screen name="restore" options={MODAL_OPTIONS} />
    </Stack>
  );
}
