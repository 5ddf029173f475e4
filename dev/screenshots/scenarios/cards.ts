import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { clickButton, defineScenarios, enableFault } from '../defineScenarios';

const REVEAL_DELAY_MS = 1200;

function waitForCard(page: Page): Promise<void> {
  return page.getByRole('img', { name: / card, / }).waitFor();
}

function openStatCards(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Stat cards' }).click();
}

async function openStatCard(page: Page, name: RegExp): Promise<void> {
  await openStatCards(page);
  await clickButton(page, name);
  await waitForCard(page);
}

async function showExportedImage(page: Page): Promise<void> {
  await openStatCard(page, /Season card/);
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Save to photos');
  const png = await readFile(await (await downloadEvent).path(), 'base64');
  await page.setContent(`<img src="data:image/png;base64,${png}" width="100%">`);
}

async function logHits(page: Page, label: string | RegExp, clickCount: number): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click({ clickCount });
  await page.getByLabel(/^New card/).waitFor();
}

/** Settings reads no card data, so the Cards tab is the first to meet `fault`. */
async function openCardsWithFault(
  page: Page,
  fault: 'slowStorage' | 'failingReads',
): Promise<void> {
  await page.getByLabel('Cards tab').waitFor();
  await enableFault(page, fault);
  await page.getByLabel('Cards tab').click();
}

defineScenarios([
  { name: 'cards-empty', route: '/cards', sample: 'empty' },
  { name: 'cards-one', route: '/cards', sample: 'one-rep' },
  { name: 'cards-grid', route: '/cards', sample: 'athlete' },
  {
    name: 'cards-locked-long-labels',
    route: '/cards',
    sample: 'long-names',
    steps: (page) =>
      page
        .getByLabel(/locked/)
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'cards-loading',
    route: '/settings',
    sample: 'one-rep',
    steps: (page) => openCardsWithFault(page, 'slowStorage'),
  },
  {
    name: 'cards-error',
    route: '/settings',
    sample: 'one-rep',
    steps: (page) => openCardsWithFault(page, 'failingReads'),
  },
  { name: 'cards-stats', route: '/cards', sample: 'athlete', steps: openStatCards },
  { name: 'cards-stats-empty', route: '/cards', sample: 'empty', steps: openStatCards },
  { name: 'cards-stats-long-names', route: '/cards', sample: 'long-names', steps: openStatCards },

  { name: 'card-common', route: '/card/totalReps-1', sample: 'one-rep', steps: waitForCard },
  { name: 'card-uncommon', route: '/card/hitStreak-5', sample: 'athlete', steps: waitForCard },
  { name: 'card-rare', route: '/card/totalReps-500', sample: 'athlete', steps: waitForCard },
  { name: 'card-epic', route: '/card/totalHits-500', sample: 'athlete', steps: waitForCard },
  {
    name: 'card-legendary',
    route: '/card/totalReps-1000',
    sample: 'coach-untagged',
    steps: waitForCard,
  },
  { name: 'card-dubious', route: '/card/majorFalls-1', sample: 'long-names', steps: waitForCard },
  {
    name: 'card-locked',
    route: '/card/totalReps-1000',
    sample: 'athlete',
    steps: (page) => page.getByText('Grand Champ').waitFor(),
  },
  { name: 'card-not-found', route: '/card/unknown', sample: 'one-rep' },
  {
    name: 'card-dragged',
    route: '/card/totalReps-750',
    sample: 'athlete',
    steps: async (page) => {
      await page.getByRole('img', { name: /Epic card/ }).hover();
      await page.mouse.down();
      await page.mouse.move(40, 200, { steps: 5 });
    },
  },
  {
    name: 'card-photos-denied',
    route: '/card/totalReps-1',
    sample: 'one-rep',
    faults: ['photosDenied'],
    steps: async (page) => {
      await clickButton(page, 'Save to photos');
      await page.getByText('Photo access is off').waitFor();
    },
  },
  {
    name: 'card-copied',
    route: '/card/totalReps-1',
    sample: 'one-rep',
    steps: async (page) => {
      await clickButton(page, 'Copy image');
      await page.getByText('Image copied').waitFor();
    },
  },

  {
    name: 'stat-card-season',
    route: '/stat-card?kind=season',
    sample: 'coach-untagged',
    steps: waitForCard,
  },
  {
    name: 'stat-card-session',
    route: '/cards',
    sample: 'athlete',
    steps: (page) => openStatCard(page, /Session card/),
  },
  {
    name: 'stat-card-long-name',
    route: '/cards',
    sample: 'long-names',
    steps: (page) => openStatCard(page, /Group card/),
  },
  { name: 'card-exported-image', route: '/cards', sample: 'athlete', steps: showExportedImage },
  { name: 'stat-card-no-reps', route: '/stat-card?kind=season', sample: 'empty' },

  {
    name: 'card-reveal',
    route: '/',
    sample: 'athlete',
    steps: (page) => logHits(page, 'Hit', 25),
    captureDelayMs: REVEAL_DELAY_MS,
  },
  {
    name: 'card-reveal-coach',
    route: '/',
    sample: 'coach-untagged',
    steps: (page) => logHits(page, 'Hit', 25),
    captureDelayMs: REVEAL_DELAY_MS,
  },
  {
    name: 'card-reveal-floor-long-labels',
    route: '/',
    sample: 'long-names',
    steps: async (page) => {
      await page.getByRole('switch', { name: 'Floor view' }).click();
      await logHits(page, /^(All|The rest):/, 2);
    },
    captureDelayMs: REVEAL_DELAY_MS,
  },
]);
