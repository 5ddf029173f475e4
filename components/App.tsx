import '@/global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { fontAssets } from '@/lib/theme/fontAssets';

import { AppProviders, type AppDependencies } from './providers/AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppProps extends AppDependencies {
  /** Defaults to the URL that launched the app. */
  initialUrl?: URL;
  /** Called when the first screen can be drawn. */
  onReady?: () => void;
}

export function App({ initialUrl, onReady, ...dependencies }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} location={initialUrl} />
    </AppProviders>
  );
}
