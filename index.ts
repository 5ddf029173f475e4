import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/components/App';
import { getApiBaseUrl } from '@/lib/api/baseUrl';
import { nativeDevice } from '@/lib/device/native/nativeDevice';

const api = { baseUrl: getApiBaseUrl() };

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, { device: nativeDevice, api, onReady: SplashScreen.hide }),
);
