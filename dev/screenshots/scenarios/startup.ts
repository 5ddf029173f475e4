import type { Page } from '@playwright/test';

import { profileKey, schemaVersionKey } from '@/lib/storage/keys';

import { defineScenarios } from '../defineScenarios';

async function restartWithEntries(page: Page, entries: Record<string, string>): Promise<void> {
  await page.evaluate((newEntries) => window.previewStorage.setMany(newEntries), entries);
  await page.reload();
  await page.getByRole('heading').waitFor();
}

defineScenarios([
  { name: 'startup-loading', route: '/', faults: ['slowStorage'] },
  { name: 'startup-storage-error', route: '/', faults: ['failingReads'] },
  {
    name: 'startup-unreadable-value',
    route: '/',
    sample: 'empty',
    steps: (page) => restartWithEntries(page, { [profileKey.name]: '{' }),
  },
  {
    name: 'startup-newer-schema',
    route: '/',
    sample: 'empty',
    steps: (page) => restartWithEntries(page, { [schemaVersionKey.name]: '999' }),
  },
  { name: 'startup-not-found', route: '/unknown', sample: 'empty' },
]);
