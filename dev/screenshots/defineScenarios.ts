import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { createPreviewPath, type Fault, type PreviewOptions } from '../previewOptions';

const DEFAULT_CAPTURE_DELAY_MS = 700;

interface Scenario extends PreviewOptions {
  /** The start of the image's file name. */
  name: string;
  route: string;
  steps?: (page: Page) => Promise<unknown>;
  /** The time between the last step and the capture, in which animations finish. */
  captureDelayMs?: number;
}

/** Registers one Playwright test a scenario, which saves `output/<name>.<project>.png`. */
export function defineScenarios(scenarios: Scenario[]): void {
  for (const { name, route, steps, captureDelayMs, ...options } of scenarios) {
    test(name, async ({ context, page }, { project }) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      const cdpSession = await context.newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: project.metadata.safeAreaInsets,
      });

      await page.goto(createPreviewPath(route, options));
      await page.locator('#root > *').first().waitFor({ timeout: 60_000 });
      await steps?.(page);
      await page.waitForTimeout(captureDelayMs ?? DEFAULT_CAPTURE_DELAY_MS);
      await page.screenshot({
        path: path.join(__dirname, 'output', `${name}.${project.name}.png`),
        // A phone draws neither a focus ring nor Metro's refresh indicator.
        style: '* { outline: none !important; } .__expo_fast_refresh { display: none !important; }',
      });

      expect(pageErrors).toEqual([]);
    });
  }
}

export async function enableFault(page: Page, fault: Fault): Promise<void> {
  await page.evaluate((name) => void window.previewFaults.add(name), fault);
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}
