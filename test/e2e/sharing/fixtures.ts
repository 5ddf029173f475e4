import { test as baseTest, type Page } from '@playwright/test';
import range from 'lodash/range';

import { createPreviewPath } from '@/dev/previewOptions';
import { previewUrl } from '@/dev/previewPlaywrightConfig';
import { RealServer } from '@/test/api/RealServer';

import { addTarget, getButton } from '../support/logScreen';

const SERVER_PORTS = range(3300, 3400);

interface PhoneFixtures {
  /** Coach Dana's phone, on Log in the private folder "Senior Coed 5" with the group "Center". */
  owner: Page;
  /** Alex's phone in a second browser context, on Log after first launch as an athlete. */
  member: Page;
}

export const test = baseTest.extend<PhoneFixtures, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provideFixture) => {
      const server = new RealServer({ ports: SERVER_PORTS, corsOrigins: previewUrl });
      await server.startProcess();
      await provideFixture(server.baseUrl);
      await server.killAndDropDatabase();
    },
    { scope: 'worker' },
  ],

  owner: async ({ page, apiUrl }, provideFixture) => {
    await page.goto(createPreviewPath('/', { sample: 'empty-coach', apiUrl }));
    await addTarget(page, 'group', 'Center');
    await provideFixture(page);
  },

  member: async ({ browser, apiUrl }, provideFixture) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto(createPreviewPath('/', { apiUrl }));
    await page.getByLabel('Your name').fill('Alex');
    await getButton(page, 'Get started').click();
    await provideFixture(page);
    await context.close();
  },
});
