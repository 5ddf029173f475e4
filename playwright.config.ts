import { defineConfig } from '@playwright/test';

import { launchOptions, previewServers, previewUrl } from './dev/previewPlaywrightConfig';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    launchOptions,
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
  },
  webServer: previewServers,
});
