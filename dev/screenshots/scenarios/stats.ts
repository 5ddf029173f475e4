import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { defineScenarios, enableFault } from '../defineScenarios';

const LOAD_TIMEOUT_MS = 20_000;

async function waitForFigures(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, {
    timeout: LOAD_TIMEOUT_MS,
  });
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await waitForFigures(page);
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

async function reopenAfterDays(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(addDays(new Date(), dayCount));
  await page.reload();
  await waitForFigures(page);
}

async function openTopRankedRow(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'All-time' }).click();
  await page.getByRole('button', { name: 'rank 1,' }).click();
  await page.getByText('Hit rate by week').waitFor();
}

defineScenarios([
  { name: 'dashboard-empty', route: '/dashboard', sample: 'empty', steps: waitForFigures },
  { name: 'dashboard-one-rep', route: '/dashboard', sample: 'one-rep', steps: waitForFigures },
  { name: 'dashboard-athlete', route: '/dashboard', sample: 'athlete', steps: waitForFigures },
  { name: 'dashboard-coach', route: '/dashboard', sample: 'coach', steps: waitForFigures },
  {
    name: 'dashboard-ranking',
    route: '/dashboard',
    sample: 'coach',
    steps: (page) => scrollToHeading(page, 'Groups'),
  },
  {
    name: 'dashboard-needs-reps',
    route: '/dashboard',
    sample: 'one-rep',
    steps: (page) => scrollToHeading(page, 'Skills'),
  },
  {
    name: 'dashboard-skill-filter',
    route: '/dashboard',
    sample: 'coach',
    steps: async (page) => {
      await page.getByRole('tab', { name: 'All-time' }).click();
      await page.getByRole('button', { name: 'Tick-tock' }).click();
    },
  },
  {
    name: 'dashboard-trend-point',
    route: '/dashboard',
    sample: 'athlete',
    steps: (page) => page.getByRole('slider', { name: 'Hit rate by session' }).click(),
  },
  {
    name: 'dashboard-empty-range',
    route: '/dashboard',
    sample: 'athlete',
    steps: (page) => reopenAfterDays(page, 2),
  },
  {
    name: 'dashboard-long-names',
    route: '/dashboard',
    sample: 'long-names',
    steps: waitForFigures,
  },
  {
    name: 'dashboard-long-names-ranking',
    route: '/dashboard',
    sample: 'long-names',
    steps: (page) => scrollToHeading(page, 'Groups'),
  },
  { name: 'season-empty', route: '/season', sample: 'empty', steps: waitForFigures },
  { name: 'season-one-rep', route: '/season', sample: 'one-rep', steps: waitForFigures },
  { name: 'season-athlete', route: '/season', sample: 'athlete', steps: waitForFigures },
  { name: 'season-coach', route: '/season', sample: 'coach', steps: waitForFigures },
  {
    name: 'season-skill-table',
    route: '/season',
    sample: 'coach',
    steps: (page) => scrollToHeading(page, 'Groups by skill'),
  },
  {
    name: 'season-earlier',
    route: '/season',
    sample: 'athlete',
    steps: (page) => reopenAfterDays(page, 365),
  },
  { name: 'season-group', route: '/dashboard', sample: 'coach', steps: openTopRankedRow },
  {
    name: 'season-long-names',
    route: '/season',
    sample: 'long-names',
    steps: (page) => scrollToHeading(page, 'Groups by skill'),
  },
  {
    name: 'season-long-names-group',
    route: '/dashboard',
    sample: 'long-names',
    steps: openTopRankedRow,
  },
]);

const FAULTS_BY_STATE = { loading: 'slowStorage', error: 'failingReads' } as const;

for (const [state, fault] of Object.entries(FAULTS_BY_STATE)) {
  defineScenarios([
    {
      name: `dashboard-${state}`,
      route: '/settings',
      sample: 'athlete',
      steps: async (page) => {
        await page.getByLabel('Dashboard tab').waitFor();
        await enableFault(page, fault);
        await page.getByLabel('Dashboard tab').click();
      },
    },
    {
      name: `season-${state}`,
      route: '/dashboard',
      sample: 'athlete',
      steps: async (page) => {
        await page.getByRole('button', { name: 'Next rep' }).waitFor();
        await enableFault(page, fault);
        await page.getByRole('button', { name: 'Season' }).click();
      },
    },
  ]);
}
