import { chromium } from '@playwright/test';

import { colorsByScheme } from '@/lib/theme/tokens';

import { launchOptions } from '../previewPlaywrightConfig';
import { drawBackdrop, drawStunt } from './artwork';

const SIZE_PX = 1024;
/** Android crops an adaptive icon to the middle 61% of its layers. */
const ADAPTIVE_SCALE = 0.56;

const { light, dark } = colorsByScheme;

const ARTWORK_BY_FILE_NAME = {
  icon: `${drawBackdrop()}<g transform="translate(0 33)">${drawStunt(1.17, 'white')}</g>`,
  'adaptive-icon-background': drawBackdrop(),
  'adaptive-icon-foreground': drawStunt(ADAPTIVE_SCALE, 'white'),
  'splash-light': drawStunt(0.9, light.accent, light.accent),
  'splash-dark': drawStunt(0.9, dark.accent, dark.accent),
};

async function generateAppIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, artwork] of Object.entries(ARTWORK_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="0 0 200 200" style="position: fixed; inset: 0">${artwork}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${fileName}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateAppIcons();
