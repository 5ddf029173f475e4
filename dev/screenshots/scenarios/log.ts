import type { Page } from '@playwright/test';

import { addTarget, getButton, holdTarget, tapOutcome } from '@/test/e2e/support/logScreen';

import { defineScenarios, enableFault } from '../defineScenarios';

const empty = { route: '/', sample: 'empty' } as const;
const athlete = { route: '/', sample: 'athlete' } as const;
const coach = { route: '/', sample: 'coach-untagged' } as const;
const taggingCoach = { route: '/', sample: 'coach' } as const;
const longNames = { route: '/', sample: 'long-names' } as const;

async function openMenu(page: Page, name: string): Promise<void> {
  await holdTarget(page, name);
  await page.mouse.up();
}

async function runMenuAction(page: Page, name: string, action: string): Promise<void> {
  await openMenu(page, name);
  await getButton(page, action).click();
}

function toggleFloorView(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Floor view' }).click();
}

defineScenarios([
  { name: 'log-empty', ...empty, steps: (page) => getButton(page, 'Add skill').waitFor() },
  {
    name: 'log-empty-coach',
    ...empty,
    sample: 'empty-coach',
    steps: (page) => getButton(page, 'Add group').waitFor(),
  },
  {
    name: 'log-loading',
    ...athlete,
    faults: ['slowStorage'],
    steps: (page) => page.getByLabel('switch folder').waitFor({ timeout: 60_000 }),
  },
  {
    name: 'log-error',
    ...athlete,
    faults: ['slowStorage'],
    async steps(page) {
      await page.getByLabel('switch folder').waitFor({ timeout: 60_000 });
      await enableFault(page, 'failingReads');
      await getButton(page, 'Try again').waitFor({ timeout: 60_000 });
    },
  },
  { name: 'log-first-skill', ...empty, steps: (page) => addTarget(page, 'skill', 'Lib') },
  { name: 'log-athlete', ...athlete, steps: (page) => getButton(page, 'Lib').click() },
  { name: 'log-coach', ...coach, steps: (page) => tapOutcome(page, 'Hit'), captureDelayMs: 1500 },
  { name: 'log-long-names', ...longNames, steps: (page) => tapOutcome(page, 'Wobbly but saved') },
  {
    name: 'log-undone',
    ...athlete,
    async steps(page) {
      await tapOutcome(page, 'Bobble');
      await getButton(page, 'Undo').click();
    },
  },
  {
    name: 'log-save-failed',
    ...athlete,
    faults: ['failingWrites'],
    steps: (page) => tapOutcome(page, 'Hit', 2),
  },
  {
    name: 'log-end-session',
    ...athlete,
    steps: (page) => getButton(page, 'End session').click(),
  },
  {
    ...coach,
    name: 'log-session-ended',
    steps: async (page) => {
      for (const name of ['End session', 'End and see recap', 'Back'])
        await getButton(page, name).click();
    },
  },
  { name: 'log-menu', ...coach, steps: (page) => openMenu(page, 'Center') },
  { name: 'log-delete', ...athlete, steps: (page) => runMenuAction(page, 'Lib', 'Delete') },
  {
    name: 'log-skill-sheet',
    ...taggingCoach,
    steps: (page) => runMenuAction(page, 'Center', 'Tag a skill'),
  },
  {
    name: 'log-skill-tag',
    ...taggingCoach,
    async steps(page) {
      await runMenuAction(page, 'Center', 'Tag a skill');
      await getButton(page, 'Full-up').click();
    },
  },
  {
    name: 'log-floor',
    ...taggingCoach,
    captureDelayMs: 1500,
    async steps(page) {
      await toggleFloorView(page);
      await getButton(page, 'Full-up').click();
      await tapOutcome(page, 'Bobble, Back left');
    },
  },
  { name: 'log-floor-long-names', ...longNames, steps: toggleFloorView },
  {
    name: 'log-floor-left-out',
    ...coach,
    async steps(page) {
      await toggleFloorView(page);
      await page.getByRole('button', { name: /^Front left,/ }).click();
      await getButton(page, 'Leave out this session').click();
    },
  },
  {
    name: 'log-floor-card-reveal',
    ...empty,
    sample: 'empty-coach',
    captureDelayMs: 1500,
    async steps(page) {
      await addTarget(page, 'group', 'Group 1');
      await addTarget(page, 'group', 'Group 2');
      await toggleFloorView(page);
      await tapOutcome(page, 'All hit');
    },
  },
  {
    name: 'log-archived',
    ...coach,
    captureDelayMs: 3500,
    async steps(page) {
      await runMenuAction(page, 'Center', 'Archive');
      await getButton(page, 'Archived (1)').click();
    },
  },
  { name: 'log-archived-empty', ...empty, route: '/archived-targets' },
  { name: 'target-editor-skill', ...empty, route: '/target-editor?kind=skill' },
  { name: 'target-editor-group', ...coach, route: '/target-editor?kind=group' },
  { name: 'target-editor-edit', ...coach, steps: (page) => runMenuAction(page, 'Center', 'Edit') },
  {
    name: 'target-editor-duplicate',
    ...athlete,
    route: '/target-editor?kind=skill',
    async steps(page) {
      await page.getByRole('textbox', { name: 'Name' }).fill('lib');
      await getButton(page, 'Save').click();
    },
  },
  {
    name: 'target-editor-save-failed',
    ...empty,
    route: '/target-editor?kind=skill',
    async steps(page) {
      await getButton(page, 'Scorpion').click();
      await enableFault(page, 'failingWrites');
      await getButton(page, 'Save').click();
    },
  },
]);
