import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { defineScenarios, enableFault } from '../defineScenarios';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

async function reopenAfterDays(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(addDays(new Date(), dayCount));
  await page.reload();
}

async function openTopRankedRow(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'All-time' }).click();
  await page.getByRole('button', { name: 'rank 1,' }).click();
}

defineScenarios([
  { name: 'dashboard-empty', route: '/dashboard', sample: 'empty' },
  { name: 'dashboard-one-rep', route: '/dashboard', sample: 'one-rep' },
  { name: 'dashboard-athlete', route: '/dashboard', sample: 'athlete' },
  { name: 'dashboard-coach', route: '/dashboard', sample: 'coach' },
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
      await page.getByRole('slider', { name: 'Hit rate by session' }).click();
    },
  },
  {
    name: 'dashboard-empty-range',
    route: '/dashboard',
    sample: 'athlete',
    steps: (page) => reopenAfterDays(page, 2),
    captureDelayMs: 2000,
  },
  { name: 'dashboard-long-names', route: '/dashboard', sample: 'long-names' },
  {
    name: 'dashboard-long-names-ranking',
    route: '/dashboard',
    sample: 'long-names',
    steps: (page) => scrollToHeading(page, 'Groups'),
  },
  { name: 'season-empty', route: '/season', sample: 'empty' },
  { name: 'season-one-rep', route: '/season', sample: 'one-rep' },
  { name: 'season-athlete', route: '/season', sample: 'athlete' },
  { name: 'season-coach', route: '/season', sample: 'coach' },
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
    captureDelayMs: 2000,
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
