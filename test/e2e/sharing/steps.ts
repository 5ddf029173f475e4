import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import axios from 'axios';

import type { ApiSchemas } from '@/lib/api/responseSchemas';

import { getButton } from '../support/logScreen';

export async function openSwitcher(page: Page) {
  await page.getByRole('button', { name: /, switch folder$/ }).click();
}

/** Goes from the switcher to Log in a new folder. */
export async function createFolder(page: Page, name: string) {
  await getButton(page, 'New folder').click();
  await page.getByLabel('Folder name').fill(name);
  await getButton(page, 'Create folder').click();
  await getButton(page, `${name}, switch folder`).waitFor();
}

export async function expectBadge(page: Page, text: string) {
  await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Goes from Log to the invitation of the active folder. */
export async function confirmMakeShared(page: Page) {
  await openSwitcher(page);
  await getButton(page, 'Make shared').click();
  await expect(page.getByText('What is sent to the server')).toBeVisible();
  await getButton(page, 'Make shared').click();
}

/** Shares the active folder, returns to Log and resolves to the join code. */
export async function shareActiveFolder(page: Page) {
  await confirmMakeShared(page);
  const code = await page.getByRole('img', { name: /^Join code/ }).textContent();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Folders' })).toBeVisible();
  await getButton(page, 'Close').click();
  await expectBadge(page, 'Synced');
  return code!;
}

export async function submitJoinCode(page: Page, code: string) {
  await getButton(page, 'Join with a code').click();
  await page.getByRole('textbox', { name: 'Join code' }).fill(code);
  await getButton(page, 'Join').click();
}

export async function joinWithCode(page: Page, code: string) {
  await openSwitcher(page);
  await submitJoinCode(page, code);
  await expectBadge(page, 'Synced');
}

/** Opens the Dashboard and taps each tick of the tape to compare its rep. */
export async function expectTape(page: Page, expectedReps: [title: string, loggerName: string][]) {
  await page.getByLabel('Dashboard tab').click();
  const ticks = page.getByTestId('tape-tick');
  await expect(ticks).toHaveCount(expectedReps.length);
  const repDetails = page.getByText(/logged by/).locator('..');
  for (const [index, [title, loggerName]] of expectedReps.entries()) {
    await ticks.nth(index).click();
    await expect(repDetails.getByText(title, { exact: true })).toBeVisible();
    await expect(repDetails).toContainText(`logged by ${loggerName}`);
  }
}

/** Joins as a third device to read every rep that the server holds, deleted ones included. */
export async function listServerReps(apiUrl: string, code: string) {
  const deviceId = randomUUID();
  const client = axios.create({ baseURL: apiUrl, headers: { 'X-Device-Id': deviceId } });
  const joinRequest = { code, deviceId, displayName: 'Observer' };
  const { data: folder } = await client.post<ApiSchemas['JoinResponse']>(
    '/folders/join',
    joinRequest,
  );
  const { data: changes } = await client.get<ApiSchemas['Changes']>(
    `/folders/${folder.folderId}/changes`,
  );
  return changes.reps;
}
