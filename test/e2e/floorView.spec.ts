import { expect, test } from '@playwright/test';

import { createPreviewPath } from '@/dev/previewOptions';

import { addTarget, getButton, tapOutcome } from './support/logScreen';

test.beforeEach(async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'empty-coach' }));
  for (const number of [1, 2, 3, 4, 5]) await addTarget(page, 'group', `Group ${number}`);
  await page.getByRole('switch', { name: 'Floor view' }).click();
});

test('a clean round takes 1 tap', async ({ page }) => {
  await tapOutcome(page, 'All hit');
  await expect(page.getByText('100% · 1 rep')).toHaveCount(5);
});

test('a round with one miss takes 2 taps', async ({ page }) => {
  await tapOutcome(page, 'Bobble, Group 3');
  await tapOutcome(page, 'The rest hit');

  await expect(getButton(page, 'Group 3, 0% · 1 rep')).toBeVisible();
  await expect(page.getByText('100% · 1 rep')).toHaveCount(4);
  await expect(page.getByText('Round 2')).toBeVisible();
});

test('five groups fit a 390 x 844 screen without scrolling', async ({ page }) => {
  await expect(getButton(page, 'Major fall, Group 5')).toBeInViewport({ ratio: 1 });
});

test('a card reveal ends above the first row of cells', async ({ page }) => {
  await tapOutcome(page, 'All hit');

  const revealBounds = (await page.getByLabel(/^New card/).boundingBox())!;
  const cellBounds = (await getButton(page, 'Hit, Group 1').boundingBox())!;

  expect(revealBounds.y + revealBounds.height).toBeLessThan(cellBounds.y);
});
