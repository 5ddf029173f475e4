import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from '@/components/layout/RootStack';
import { NavigationThemeProvider } from '@/components/providers/NavigationThemeProvider';
import { PortalScope } from '@/components/ui/portal-scope';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

/** A screen that a link opens has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <NavigationThemeProvider>
        <StatusBar style="auto" />
        <PortalScope>
          <RootStack />
        </PortalScope>
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  );
}
