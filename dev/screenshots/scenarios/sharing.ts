import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import type { FakeFolder } from '@/test/api/FakeFolder';
import type { FakeServer } from '@/test/api/FakeServer';
import {
  confirmMakeShared,
  createFolder,
  joinWithCode,
  openSwitcher,
  submitJoinCode,
} from '@/test/e2e/sharing/steps';
import { getButton, tapOutcome } from '@/test/e2e/support/logScreen';

import { defineScenarios } from '../defineScenarios';
import { FAKE_API_URL, serveFakeApi } from '../serveFakeApi';

function getOnlyFolder(server: FakeServer): FakeFolder {
  const [folder] = server.folders.values();
  if (!folder) throw new Error('server.folders is empty');
  return folder;
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Ends on the invitation of the active folder, which two more people have joined. */
async function shareWithTeam(page: Page, memberNames = ['Alex', 'Priya']): Promise<void> {
  const server = await serveFakeApi(page);
  await confirmMakeShared(page);
  await waitForText(page, 'Synced');
  const folder = getOnlyFolder(server);
  for (const displayName of memberNames) {
    const memberId = randomUUID();
    folder.members.set(memberId, { memberId, displayName, isOwner: false });
  }
  folder.recordChange();
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .waitFor();
}

/** Ends on Log, in a folder that another phone shares. */
async function joinTeam(page: Page): Promise<FakeFolder> {
  const server = await serveFakeApi(page);
  const details = { name: 'Junior 3', mode: 'coach', displayName: 'Coach Dana' };
  await server.handleRequest({
    method: 'POST',
    path: `/folders/${randomUUID()}/share`,
    deviceId: randomUUID(),
    body: JSON.stringify({ originFolderId: randomUUID(), ...details }),
    query: {},
  });
  const folder = getOnlyFolder(server);
  await joinWithCode(page, folder.code);
  return folder;
}

async function openPeople(page: Page): Promise<void> {
  await joinTeam(page);
  await openSwitcher(page);
  await getButton(page, 'People').click();
  await page.getByText(/^You joined/).waitFor({ state: 'hidden' });
}

/** Ends on the switcher. Resolves to the folder's join code. */
async function revokeMembership(page: Page): Promise<string> {
  const folder = await joinTeam(page);
  folder.members.clear();
  folder.recordChange();
  await openSwitcher(page);
  await waitForText(page, 'Sharing ended');
  await page.getByText(/^You joined/).waitFor({ state: 'hidden' });
  return folder.code;
}

async function returnToLog(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: /^Senior Coed 5, \d/ }).click();
}

async function logOffline(page: Page): Promise<void> {
  await shareWithTeam(page);
  await returnToLog(page);
  await page.context().setOffline(true);
  await tapOutcome(page, 'Hit', 5);
  await openSwitcher(page);
}

async function logRejectedRep(page: Page): Promise<void> {
  await shareWithTeam(page);
  await returnToLog(page);
  await page.route(/\/reps\//, (route) =>
    route.fulfill({ status: 400, json: { errorCode: 'invalid_request', message: 'Invalid rep' } }),
  );
  await tapOutcome(page, 'Hit');
  await openSwitcher(page);
}

/** Steps that run `setUpPage` and then press each of `buttonLabels`. */
function createButtonSteps(
  setUpPage: (page: Page) => Promise<void>,
  ...buttonLabels: string[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await setUpPage(page);
    for (const label of buttonLabels) await getButton(page, label).click();
  };
}

function shareWithLongName(page: Page): Promise<void> {
  return shareWithTeam(page, ['Maximiliana Featherstonehaugh']);
}

const coach = { route: '/', sample: 'coach-untagged', apiUrl: FAKE_API_URL };
const longNames = { ...coach, sample: 'long-names' };
const athlete = { ...coach, sample: 'athlete' };
const joinLink = { ...coach, sample: 'empty', route: '/join?code=K7M4QX' };

defineScenarios([
  { ...coach, name: 'sharing-consent', steps: createButtonSteps(openSwitcher, 'Make shared') },
  { ...coach, name: 'sharing-invitation', steps: shareWithTeam },
  {
    ...longNames,
    name: 'sharing-long-names',
    steps: createButtonSteps(shareWithLongName, 'Stop sharing', 'Cancel'),
  },
  {
    ...coach,
    name: 'sharing-awaiting-code',
    steps: async (page) => {
      await page.context().setOffline(true);
      await confirmMakeShared(page);
    },
  },
  {
    ...coach,
    name: 'sharing-uploading',
    steps: async (page) => {
      const server = await serveFakeApi(page);
      // Only the first batch is answered.
      await page.route(/\/reps\/batch/, async (route) => {
        if (getOnlyFolder(server).reps.size === 0) await route.fallback();
      });
      await confirmMakeShared(page);
      await waitForText(page, /^[1-9]\d%$/);
    },
  },
  {
    ...coach,
    name: 'sharing-expired',
    steps: async (page) => {
      await logOffline(page);
      await page.clock.setFixedTime(addDays(new Date(), 8));
      await getButton(page, 'Invite').click();
    },
  },
  { ...coach, name: 'sharing-offline', steps: createButtonSteps(logOffline, 'Invite') },
  { ...coach, name: 'sharing-failed', steps: createButtonSteps(logRejectedRep, 'Invite') },
  {
    ...coach,
    name: 'sharing-discard-failed',
    steps: createButtonSteps(logRejectedRep, 'Invite', 'Don’t send'),
  },
  { ...coach, name: 'sharing-remove', steps: createButtonSteps(shareWithTeam, 'Remove Alex') },
  {
    ...coach,
    name: 'sharing-replace-offline',
    steps: createButtonSteps(logOffline, 'Invite', 'Replace the code', 'Replace'),
  },
  {
    ...coach,
    name: 'sharing-stop',
    steps: createButtonSteps(logOffline, 'Invite', 'Stop sharing'),
  },
  { ...athlete, name: 'sharing-member', steps: openPeople },
  { ...athlete, name: 'sharing-leave', steps: createButtonSteps(openPeople, 'Leave folder') },
  {
    ...coach,
    name: 'folders-shared',
    steps: async (page) => {
      await openSwitcher(page);
      for (const name of ['Junior 3', 'My Practice']) {
        await createFolder(page, name);
        await openSwitcher(page);
      }
      await page.getByRole('button', { name: /^Senior Coed 5, \d/ }).click();
      await shareWithTeam(page);
      await getButton(page, 'Close').click();
    },
  },
  {
    ...longNames,
    name: 'folders-long-names',
    steps: createButtonSteps(shareWithLongName, 'Close'),
  },
  { ...coach, name: 'folders-offline', steps: logOffline },
  { ...coach, name: 'folders-failed', steps: logRejectedRep },
  { ...athlete, name: 'folders-sharing-ended', steps: revokeMembership },
  { ...coach, name: 'sharing-log-header', steps: createButtonSteps(logOffline, 'Close') },
  { ...joinLink, name: 'join-empty', route: '/join' },
  {
    ...joinLink,
    name: 'join-invalid',
    route: '/join?code=K7M',
    steps: (page) => getButton(page, 'Join').click(),
  },
  {
    ...joinLink,
    name: 'join-not-found',
    steps: async (page) => {
      await serveFakeApi(page);
      await getButton(page, 'Join').click();
    },
  },
  {
    ...joinLink,
    name: 'join-offline',
    steps: createButtonSteps((page) => page.context().setOffline(true), 'Join'),
  },
  {
    ...athlete,
    name: 'join-merge',
    steps: async (page) => submitJoinCode(page, await revokeMembership(page)),
  },
]);
