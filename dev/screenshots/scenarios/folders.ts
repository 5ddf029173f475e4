import type { Page } from '@playwright/test';

import { createFolder, openSwitcher } from '@/test/e2e/sharing/steps';
import { getButton } from '@/test/e2e/support/logScreen';

import type { Fault } from '../../previewOptions';
import { defineScenarios, enableFault } from '../defineScenarios';

async function openMenu(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Options for / }).click();
}

async function openDeleteDialog(page: Page): Promise<void> {
  await openMenu(page);
  await getButton(page, 'Delete').click();
}

/** The reload leaves the inactive folder's summary uncached, so the switcher has to read it. */
async function openSwitcherWithFault(page: Page, fault: Fault): Promise<void> {
  await createFolder(page, 'Junior 3');
  await page.reload();
  await page.getByText('Add skill').waitFor();
  await enableFault(page, fault);
  await openSwitcher(page);
}

const switcher = { route: '/folders', sample: 'athlete' };
const editor = { route: '/folder-editor', sample: 'empty' };

defineScenarios([
  { ...switcher, name: 'folders-empty', sample: 'empty' },
  {
    ...switcher,
    name: 'folders-loading',
    steps: (page) => openSwitcherWithFault(page, 'slowStorage'),
  },
  {
    ...switcher,
    name: 'folders-error',
    steps: (page) => openSwitcherWithFault(page, 'failingReads'),
  },
  { ...switcher, name: 'folders-menu', steps: openMenu },
  { ...switcher, name: 'folders-delete', steps: openDeleteDialog },
  {
    ...switcher,
    name: 'folders-delete-mismatch',
    sample: 'long-names',
    steps: async (page) => {
      await openDeleteDialog(page);
      await page.getByLabel('Type the folder name').fill('International');
      await getButton(page, 'Delete folder').click();
    },
  },
  {
    ...switcher,
    name: 'folder-editor-rename',
    steps: async (page) => {
      await openMenu(page);
      await getButton(page, 'Rename').click();
    },
  },
  { ...editor, name: 'folder-editor-new' },
  {
    ...editor,
    name: 'folder-editor-invalid',
    steps: (page) => getButton(page, 'Create folder').click(),
  },
  {
    ...editor,
    name: 'folder-editor-write-error',
    steps: async (page) => {
      await page.getByLabel('Folder name').fill('Junior 3');
      await enableFault(page, 'failingWrites');
      await getButton(page, 'Create folder').click();
    },
  },
  { ...editor, name: 'folder-not-found', route: '/folder-editor?folderId=unknown' },
]);
