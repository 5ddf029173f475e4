import { expect } from '@playwright/test';

import { tapOutcome } from '../support/logScreen';
import { test } from './fixtures';
import { expectBadge, listServerReps, shareActiveFolder } from './steps';

test('five reps logged offline reach the server exactly once', async ({ owner, apiUrl }) => {
  const code = await shareActiveFolder(owner);
  await owner.context().setOffline(true);

  await tapOutcome(owner, 'Hit', 5);
  await expectBadge(owner, 'Offline · 5 pending');
  await owner.context().setOffline(false);

  await expectBadge(owner, 'Synced');
  expect(await listServerReps(apiUrl, code)).toHaveLength(5);
});

test('pending reps survive a restart', async ({ owner, apiUrl }) => {
  const code = await shareActiveFolder(owner);
  await owner.route(`${apiUrl}/**`, (route) => route.abort());
  await tapOutcome(owner, 'Hit', 3);
  await expect(owner.getByText('3 pending')).toBeVisible();

  await owner.reload();
  await expectBadge(owner, 'Offline · 3 pending');
  await owner.unrouteAll();

  await expectBadge(owner, 'Synced');
  expect(await listServerReps(apiUrl, code)).toHaveLength(3);
});
