import { defineConfig } from '@playwright/test';

import { launchOptions, previewServers, previewUrl } from '../previewPlaywrightConfig';

const PHONES = [
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig({
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 120_000,
  fullyParallel: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL: previewUrl,
    deviceScaleFactor: 2,
    launchOptions,
    permissions: ['clipboard-read', 'clipboard-write'],
    timezoneId: 'America/Chicago',
  },
  projects: PHONES.flatMap(({ viewport, safeAreaInsets }) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      metadata: { safeAreaInsets },
      use: { viewport, colorScheme },
    })),
  ),
  webServer: previewServers,
});
