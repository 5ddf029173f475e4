import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createPreviewPath } from '@/dev/previewOptions';

import { addTarget, getButton, tapOutcome } from './support/logScreen';

test('a revealed card is saved as a 1080 × 1920 PNG', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'one-rep' }));
  await tapOutcome(page, 'Major fall');
  await page.getByLabel(/^New card/).click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Save to photos').click();
  const png = await readFile(await (await downloadEvent).path());

  // A PNG's header chunk holds the width at byte 16 and the height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);
});

test('the reveal ends above Undo on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(createPreviewPath('/', { sample: 'one-rep' }));
  await tapOutcome(page, 'Major fall');

  const reveal = await page.getByLabel(/^New card/).boundingBox();
  const undo = await getButton(page, 'Undo').boundingBox();

  expect(reveal.y + reveal.height).toBeLessThanOrEqual(undo.y);
});

test("a coach's reveal leaves the group tiles uncovered", async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'empty-coach' }));
  await addTarget(page, 'group', 'Center');
  await tapOutcome(page, 'Hit');

  const reveal = await page.getByLabel(/^New card/).boundingBox();
  const tile = await getButton(page, 'Center').boundingBox();

  expect(reveal.y + reveal.height).toBeLessThanOrEqual(tile.y);
});
