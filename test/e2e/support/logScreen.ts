import { expect, type Page } from '@playwright/test';

import type { TargetKind } from '@/types/target';

const DRAG_ACTIVATION_TIMEOUT_MS = 5000;

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps an outcome button (`'Hit'`), a floor cell (`'Hit, Center'`) or the large button. */
export async function tapOutcome(page: Page, label: string, tapCount = 1) {
  await getButton(page, label).click({ clickCount: tapCount });
}

/** Adds a skill or group from the four-button view, which makes it the active one. */
export async function addTarget(page: Page, kind: TargetKind, name: string) {
  await getButton(page, `Add ${kind}`).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByLabel(`${name} this session: `)).toBeVisible();
}

/** Holds the tile called `name` until it lifts. The caller moves the mouse and releases it. */
export async function holdTarget(page: Page, name: string) {
  const tile = getButton(page, name);
  const getTileWidth = async () => (await tile.boundingBox())!.width;
  // The grid ignores a press until it has measured its tiles.
  await expect(async () => {
    await page.mouse.up();
    await tile.hover();
    const initialWidth = await getTileWidth();
    await page.mouse.down();
    await expect
      .poll(getTileWidth, { timeout: DRAG_ACTIVATION_TIMEOUT_MS })
      .toBeGreaterThan(initialWidth + 5);
  }).toPass();
}
