import { expect, type Page } from '@playwright/test';

import { tapOutcome } from '../support/logScreen';
import { test } from './fixtures';
import { expectBadge, expectTape, joinWithCode, shareActiveFolder } from './steps';

async function logTwoRepsEach(owner: Page, member: Page) {
  await tapOutcome(owner, 'Hit', 2);
  await expect(owner.getByLabel('Center this session: 2 reps')).toBeVisible();
  await tapOutcome(member, 'Bobble', 2);
}

function expectFourTicks(page: Page) {
  return expectTape(page, [
    ['Hit · Center', 'Coach Dana'],
    ['Hit · Center', 'Coach Dana'],
    ['Bobble · Center', 'Alex'],
    ['Bobble · Center', 'Alex'],
  ]);
}

test.beforeEach(async ({ owner, member }) => {
  await joinWithCode(member, await shareActiveFolder(owner));
});

test('two online phones show the same tape with each logger’s name', async ({ owner, member }) => {
  await logTwoRepsEach(owner, member);

  await expectFourTicks(owner);
  await expectFourTicks(member);
});

test('two phones that start offline end with the same tape', async ({ owner, member }) => {
  const pages = [owner, member];
  for (const page of pages) await page.context().setOffline(true);
  await logTwoRepsEach(owner, member);
  for (const page of pages) await expectBadge(page, 'Offline · 2 pending');

  for (const page of pages) await page.context().setOffline(false);

  await expectFourTicks(owner);
  await expectFourTicks(member);
});
