import { expect, test } from '@playwright/test';

import { createPreviewPath } from '@/dev/previewOptions';

import { addTarget, getButton, holdTarget, tapOutcome } from './support/logScreen';

test('50 rapid taps after first launch reach the Dashboard through a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya');
  await getButton(page, 'Get started').click();
  await addTarget(page, 'skill', 'Lib');

  await tapOutcome(page, 'Hit', 38);
  await tapOutcome(page, 'Bobble', 7);
  await tapOutcome(page, 'Building fall', 3);
  await tapOutcome(page, 'Major fall', 2);
  await expect(page.getByLabel('Lib this session: 50 reps, 38 hits, 76%')).toBeVisible();
  await page.reload();
  await page.getByLabel('Dashboard tab').click();

  await expect(page.getByText('38 hits in 50 reps')).toBeVisible();
  for (const label of ['Hit: 38', 'Bobble: 7', 'Building fall: 3', 'Major fall: 2']) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Lib, rank 1, 76%, 50 reps' })).toBeVisible();
});

test('the Undo bar, a card reveal and a failed write do not move the buttons', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'empty' }));
  await addTarget(page, 'skill', 'Lib');
  const initialBounds = await getButton(page, 'Hit').boundingBox();

  await tapOutcome(page, 'Hit');
  await expect(page.getByLabel(/^New card/)).toBeVisible();
  expect(await getButton(page, 'Hit').boundingBox()).toEqual(initialBounds);

  await page.evaluate(() => void window.previewFaults.add('failingWrites'));
  await tapOutcome(page, 'Hit');
  await expect(page.getByText('1 tap not saved')).toBeVisible();
  expect(await getButton(page, 'Hit').boundingBox()).toEqual(initialBounds);
});

test('a long press opens the menu of a skill', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'one-rep' }));

  await holdTarget(page, 'Lib');
  await page.mouse.up();

  await expect(getButton(page, 'Archive')).toBeVisible();
});

test('dragging a skill changes the stored order', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'athlete' }));

  await holdTarget(page, 'Heel stretch');
  const { x, y, width, height } = (await getButton(page, 'Extension').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  // Writes run in order, so the new order is stored by the time the session has ended.
  await getButton(page, 'End session').click();
  await getButton(page, 'End and see recap').click();
  await expect(page.getByText('Practice recap')).toBeVisible();
  await page.goto('/');

  const tiles = page.getByRole('button', { name: /^(Extension|Lib|Heel stretch)$/ });
  await expect(tiles).toContainText(['Heel stretch', 'Extension', 'Lib']);
});

test('a double tap on a dialog button logs no rep', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'one-rep' }));
  await getButton(page, 'End session').click();
  await getButton(page, 'Not yet').hover();
  // Stopped timers keep the two taps within any double-tap interval on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await expect(getButton(page, 'Not yet')).toBeHidden();
  }
  await page.clock.resume();
  await tapOutcome(page, 'Bobble');

  await expect(page.getByLabel('Lib this session: 2 reps, 1 hit')).toBeVisible();
});

test('the recap of an ended session leads back to Log', async ({ page }) => {
  await page.goto(createPreviewPath('/', { sample: 'one-rep' }));

  await getButton(page, 'End session').click();
  await getButton(page, 'End and see recap').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Session ended, see recap')).toBeVisible();
});
