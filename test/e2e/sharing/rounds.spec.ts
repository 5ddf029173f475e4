import { expect, type Page } from '@playwright/test';

import { addTarget, getButton, tapOutcome } from '../support/logScreen';
import { test } from './fixtures';
import { expectTape, joinWithCode, shareActiveFolder } from './steps';

async function logRoundWithBobble(page: Page) {
  await tapOutcome(page, 'Bobble, Left');
  await tapOutcome(page, 'The rest hit');
}

function expectRoundWithBobble(page: Page) {
  return expectTape(page, [
    ['Bobble · Left', 'Coach Dana'],
    ['Hit · Center', 'Coach Dana'],
    ['Hit · Right', 'Coach Dana'],
  ]);
}

test.beforeEach(async ({ owner, member }) => {
  await addTarget(owner, 'group', 'Left');
  await addTarget(owner, 'group', 'Right');
  await joinWithCode(member, await shareActiveFolder(owner));
  await owner.getByRole('switch', { name: 'Floor view' }).click();
});

test('a round arrives on a second phone in order', async ({ owner, member }) => {
  await logRoundWithBobble(owner);

  await expectRoundWithBobble(member);
});

test('undoing a round removes its reps from a second phone', async ({ owner, member }) => {
  await logRoundWithBobble(owner);
  await tapOutcome(owner, 'All hit');
  await expect(member.getByLabel('Center this session: 2 reps')).toBeVisible();

  await getButton(owner, 'Undo').click();

  await expectRoundWithBobble(member);
});

test('a skill tag arrives on a second phone with its reps', async ({ owner, member }) => {
  await getButton(owner, 'Tag a skill').click();
  await owner.getByRole('textbox', { name: 'Name', exact: true }).fill('Full-up');
  await getButton(owner, 'Save').click();

  await tapOutcome(owner, 'All hit');

  await expectTape(member, [
    ['Hit · Center · Full-up', 'Coach Dana'],
    ['Hit · Left · Full-up', 'Coach Dana'],
    ['Hit · Right · Full-up', 'Coach Dana'],
  ]);
});
