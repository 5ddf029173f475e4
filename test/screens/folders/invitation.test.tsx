import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import QRCode from 'react-native-qrcode-svg';

import { FakeApi } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone } from '@/test/api/TestPhone';
import { pressControl } from '@/test/support/interactions';

import { renderPhone, renderSharing, runExternalEvent } from './support';

const FIRST_CODE_LABEL = 'Join code G Y M 0 0 1';

async function renderPrivateFolder({ isOnline = true } = {}) {
  const api = new FakeApi();
  const phone = await createTestPhone(api, { displayName: 'Dana', mode: 'coach' });
  await phone.logOutcomes(['hit', 'bobble']);
  const { device } = await renderPhone(phone, api, '/folders', { isOnline });
  await pressControl('Make shared');
  return { api, device };
}

describe('Make shared', () => {
  it('first lists what is sent', async () => {
    await renderPrivateFolder();

    expect(screen.getByText('The folder’s name and mode')).toBeOnTheScreen();
    expect(screen.getByText('With their notes.')).toBeOnTheScreen();
    expect(screen.getByText('2 reps so far, and every new one.')).toBeOnTheScreen();
    expect(screen.getByText('Yours shows as Dana.')).toBeOnTheScreen();
  });

  it('makes no request before the confirmation', async () => {
    const { api } = await renderPrivateFolder();

    expect(api.requests).toEqual([]);
  });

  it('uploads the existing reps after the confirmation', async () => {
    const { api } = await renderPrivateFolder();

    await pressControl('Make shared');

    expect(api.countReps()).toBe(2);
  });

  it('shows the code after the first connection', async () => {
    const { device } = await renderPrivateFolder({ isOnline: false });
    await pressControl('Make shared');
    expect(screen.getByText('Your code is on its way')).toBeOnTheScreen();

    await runExternalEvent(() => device.setOnline(true));

    expect(screen.getByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  it('copies the code', async () => {
    const { api, owner } = await createSharedFolder();
    const { device } = await renderSharing(owner, api);

    await pressControl('Copy code');

    expect(device.clipboard).toEqual({ text: 'GYM001' });
  });

  it('shares a message with the join link', async () => {
    const { api, owner } = await createSharedFolder();
    const { device } = await renderSharing(owner, api);

    await pressControl('Share invite');

    expect(device.sharedTexts).toEqual([expect.stringContaining('backspot://join?code=GYM001')]);
  });

  it('encodes the join link in the QR code', async () => {
    const { api, owner } = await createSharedFolder();

    await renderSharing(owner, api);

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('backspot://join?code=GYM001');
  });

  it('expires 7 days after the owner last opened it', async () => {
    const { api, owner } = await createSharedFolder();
    await renderPhone(owner, api, '/folders');
    jest.setSystemTime(addDays(new Date(), 5));

    await pressControl('Invite');

    const expectedDay = format(addDays(new Date(), 7), 'EEE, MMM d');
    expect(screen.getByText(new RegExp(`^Expires ${expectedDay} at `))).toBeOnTheScreen();
  });

  it('hides an expired code while offline', async () => {
    const { api, owner } = await createSharedFolder();
    await renderPhone(owner, api, '/folders', { isOnline: false });
    jest.setSystemTime(addDays(new Date(), 8));

    await pressControl('Invite');

    expect(screen.getByText('Your code has expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText(FIRST_CODE_LABEL)).not.toBeOnTheScreen();
  });

  it('is shown in the switcher without being renewed', async () => {
    const { api, owner } = await createSharedFolder();
    const appApi = new FakeApi(api.server);

    await renderPhone(owner, appApi, '/folders');

    expect(screen.getByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen();
    expect(appApi.requests.filter(({ path }) => path.endsWith('/share'))).toEqual([]);
  });

  it('is not shown to a member', async () => {
    const { api, member } = await createSharedFolder();

    await renderSharing(member, api);

    expect(screen.getByText('To add someone, ask the owner for the code.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(FIRST_CODE_LABEL)).not.toBeOnTheScreen();
  });
});

describe('Replace the code', () => {
  it('shows the new code', async () => {
    const { api, owner } = await createSharedFolder();
    await renderSharing(owner, api);

    await pressControl('Replace the code');
    await pressControl('Replace');

    expect(screen.getByLabelText('Join code G Y M 0 0 2')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    const { api, owner } = await createSharedFolder();
    await renderSharing(owner, api, { isOnline: false });

    await pressControl('Replace the code');
    await pressControl('Replace');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
