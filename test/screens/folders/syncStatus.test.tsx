import { screen } from '@testing-library/react-native';

import { downloadNextPage } from '@/lib/sync/download';
import { joinFolder } from '@/lib/sync/join';
import { shareFolder } from '@/lib/sync/sharing';
import { uploadNextItems } from '@/lib/sync/upload';
import { FakeApi } from '@/test/api/FakeApi';
import { seedHistory } from '@/test/api/seedHistory';
import { createSharedFolder, createTestPhone } from '@/test/api/TestPhone';
import { pressControl } from '@/test/support/interactions';

import { renderPhone, renderSharing, runExternalEvent } from './support';

const REP_UPLOADS = { requestPattern: /\/reps\// };
const REJECTION = { status: 400, data: { errorCode: 'invalid_request', message: 'Invalid rep' } };

describe.each(['/folders', '/'])('sync badge on %s', (route) => {
  it('is absent for a private folder', async () => {
    const api = new FakeApi();

    await renderPhone(await createTestPhone(api), api, route, { isOnline: false });

    expect(screen.getByLabelText(/^My Practice, /)).toBeOnTheScreen();
    expect(screen.queryByText(/Offline|Synced/)).not.toBeOnTheScreen();
  });

  it('shows "Synced" with an empty queue', async () => {
    const { api, owner } = await createSharedFolder();

    await renderPhone(owner, api, route);

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  it('counts the pending reps', async () => {
    const { api, owner } = await createSharedFolder();
    await owner.logOutcomes(['hit', 'hit', 'bobble']);
    api.failRequests({ status: 500 }, REP_UPLOADS);

    await renderPhone(owner, api, route);

    expect(screen.getByText('3 pending')).toBeOnTheScreen();
  });

  it('keeps the count while offline', async () => {
    const { api, owner } = await createSharedFolder();
    await owner.logOutcomes(['hit', 'hit']);

    await renderPhone(owner, api, route, { isOnline: false });

    expect(screen.getByText('Offline · 2 pending')).toBeOnTheScreen();
  });

  it('retries a rejected rep', async () => {
    const { api, owner } = await createSharedFolder();
    await owner.logOutcomes(['hit']);
    api.failRequests(REJECTION, { ...REP_UPLOADS, count: 1 });
    await renderPhone(owner, api, route);

    await pressControl('1 failed · Retry');

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(api.countReps()).toBe(1);
  });
});

it('retries a rejected rep from the sharing screen', async () => {
  const { api, owner } = await createSharedFolder();
  await owner.logOutcomes(['hit']);
  api.failRequests(REJECTION, { ...REP_UPLOADS, count: 1 });
  await renderSharing(owner, api);

  await pressControl('Retry');

  expect(api.countReps()).toBe(1);
});

it('returns to synced when the user keeps a rejected rep on this phone only', async () => {
  const { api, owner } = await createSharedFolder();
  await owner.logOutcomes(['hit']);
  api.failRequests(REJECTION, REP_UPLOADS);
  await renderSharing(owner, api);

  await pressControl('Don’t send');
  await pressControl('Keep here only');

  expect(screen.getByText('This phone is up to date.')).toBeOnTheScreen();
});

describe('an interrupted first transfer of 1,000 reps', () => {
  async function shareLargeFolder() {
    const api = new FakeApi();
    const owner = await createTestPhone(api);
    await seedHistory(owner, { sessionCount: 2, repsPerSession: 500 });
    await shareFolder(owner.context, owner.folderId);
    return { api, owner };
  }

  async function renderPartialUpload() {
    const { api, owner } = await shareLargeFolder();
    while (api.countReps() === 0) await uploadNextItems(owner.context, await owner.getMembership());
    const { device } = await renderSharing(owner, api, { isOnline: false });
    return { api, device };
  }

  it('shows the progress of the upload', async () => {
    await renderPartialUpload();

    expect(screen.getByLabelText('Past reps uploaded')).toHaveAccessibilityValue({ now: 50 });
  });

  it('completes the upload after reconnecting', async () => {
    const { api, device } = await renderPartialUpload();

    await runExternalEvent(() => device.setOnline(true));

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(api.countReps()).toBe(1000);
  });

  it('shows the progress of the download', async () => {
    const { api, owner } = await shareLargeFolder();
    await owner.uploadAll();
    const member = await createTestPhone(api);
    await joinFolder(member.context, { code: await owner.getCode() });
    member.folderId = owner.folderId;
    await downloadNextPage(member.context, await member.getMembership());

    await renderPhone(member, api, '/folders', { isOnline: false });

    // The first page holds 500 of 1,003 records: the reps, two sessions and one target.
    expect(screen.getByLabelText('Past reps downloaded')).toHaveAccessibilityValue({ now: 50 });
  });
});
