import type { Page } from '@playwright/test';

import { clickButton, defineScenarios, enableFault } from '../defineScenarios';

function waitForList(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'List' }).waitFor();
}

function openCalendar(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Calendar' }).click();
}

/** `index` counts from the newest session, which is open in every sample. */
async function openSession(page: Page, index = 1): Promise<void> {
  await page
    .getByRole('button', { name: /hit rate/ })
    .nth(index)
    .click();
  await page.getByRole('button', { name: 'Share as a card' }).waitFor();
}

async function openRecap(page: Page): Promise<void> {
  await openSession(page);
  await page.goto(`${page.url()}?recap=1`);
  await page.getByText('That’s a wrap').waitFor();
}

async function openReps(page: Page): Promise<void> {
  await openSession(page);
  await page
    .getByText('Reps, newest first')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function openDeleteDialog(page: Page): Promise<void> {
  await openReps(page);
  await clickButton(page, /^Delete /);
}

const route = '/history';

defineScenarios([
  { name: 'history-empty', route, sample: 'empty' },
  { name: 'history-one-rep', route, sample: 'one-rep', steps: waitForList },
  { name: 'history-list', route, sample: 'coach', steps: waitForList },
  { name: 'history-calendar', route, sample: 'coach', steps: openCalendar },
  {
    name: 'history-calendar-day',
    route,
    sample: 'coach',
    steps: async (page) => {
      await openCalendar(page);
      await clickButton(page, 'Previous month');
      await clickButton(page, /1 session/);
    },
  },
  ...(['slowStorage', 'failingReads'] as const).map((fault) => ({
    name: fault === 'slowStorage' ? 'history-loading' : 'history-error',
    route: '/settings',
    sample: 'athlete',
    steps: async (page: Page) => {
      await page.getByText('Export all data').waitFor();
      await enableFault(page, fault);
      await page.getByLabel('Dashboard tab').click();
      await clickButton(page, 'History');
    },
  })),
  ...(['slowStorage', 'failingReads'] as const).map((fault) => ({
    name: fault === 'slowStorage' ? 'session-loading' : 'session-error',
    route,
    sample: 'athlete',
    steps: async (page: Page) => {
      await waitForList(page);
      await enableFault(page, fault);
      await page
        .getByRole('button', { name: /hit rate/ })
        .nth(1)
        .click();
    },
  })),
  {
    name: 'export-progress',
    route: '/settings',
    sample: 'athlete',
    steps: async (page) => {
      await page.getByText('Export all data').waitFor();
      await enableFault(page, 'slowStorage');
      await clickButton(page, /^Export all data/);
    },
  },
  { name: 'session-closed', route, sample: 'coach', steps: openSession },
  { name: 'session-open', route, sample: 'athlete', steps: (page) => openSession(page, 0) },
  { name: 'session-one-rep', route, sample: 'one-rep', steps: (page) => openSession(page, 0) },
  { name: 'session-recap', route, sample: 'athlete', steps: openRecap },
  { name: 'session-reps', route, sample: 'coach', steps: openReps },
  { name: 'session-long-names', route, sample: 'long-names', steps: openSession },
  { name: 'session-long-names-reps', route, sample: 'long-names', steps: openReps },
  { name: 'session-delete-rep', route, sample: 'athlete', steps: openDeleteDialog },
  {
    name: 'session-delete-rep-error',
    route,
    sample: 'long-names',
    steps: async (page) => {
      await openDeleteDialog(page);
      await enableFault(page, 'failingWrites');
      await clickButton(page, 'Delete rep');
    },
  },
  { name: 'session-not-found', route: '/session/unknown', sample: 'one-rep' },
]);
