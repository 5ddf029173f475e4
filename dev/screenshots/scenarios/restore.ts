import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Fault } from '../../previewOptions';
import { defineScenarios, enableFault } from '../defineScenarios';

const backupBytes = readFileSync(path.join(__dirname, '../../../test/fixtures/backup-v1.jsonl'));

async function chooseFile(page: Page, buffer = backupBytes): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const name = 'backspot-backup-2027-01-09.jsonl';
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

async function restoreFile(page: Page, fault?: Fault): Promise<void> {
  await chooseFile(page);
  if (fault) await enableFault(page, fault);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
}

const route = '/restore';
const sample = 'one-rep';

defineScenarios([
  { name: 'restore-start', route },
  { name: 'restore-contents-first-launch', route, steps: chooseFile },
  { name: 'restore-contents', route, sample, steps: chooseFile },
  {
    name: 'restore-rejected',
    route,
    steps: (page) => chooseFile(page, backupBytes.subarray(0, 500)),
  },
  { name: 'restore-progress', route, sample, steps: (page) => restoreFile(page, 'slowStorage') },
  { name: 'restore-error', route, sample, steps: (page) => restoreFile(page, 'failingWrites') },
  { name: 'restore-done', route, sample, steps: restoreFile },
]);
