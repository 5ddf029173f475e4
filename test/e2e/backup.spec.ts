import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { createPreviewPath } from '@/dev/previewOptions';

import { getButton } from './support/logScreen';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return (await download).path();
}

async function exportAllData(page: Page) {
  return readFile(await downloadFile(page, 'Export all data'), 'utf8');
}

test('a season exports identically after back up, delete all data and restore', async ({
  page,
}) => {
  await page.goto(createPreviewPath('/settings', { sample: 'athlete' }));
  const expectedCsv = await exportAllData(page);
  const backupPath = await downloadFile(page, 'Back up');

  await getButton(page, 'Delete all data').click();
  await page.getByRole('textbox', { name: /to confirm/ }).fill('delete');
  await getButton(page, 'Delete all').click();
  await expect(page).toHaveURL(/welcome/);

  await getButton(page, 'Restore a backup').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(backupPath);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Done').click();

  await page.getByLabel('Settings tab').click();
  expect(await exportAllData(page)).toBe(expectedCsv);
});
