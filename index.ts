import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/components/App';
import { nativeDevice } from '@/lib/device/native/nativeDevice';

const api = { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000' };

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, { device: nativeDevice, api, onReady: SplashScreen.hide }),
);
