import { screen } from '@testing-library/react-native';

import { createInvitationMessage } from '@/components/folders/invitation';
import { shareFolder, unshareFolder } from '@/lib/sync/sharing';
import { FakeApi, type Fault } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone } from '@/test/api/TestPhone';
import { enterText, pressControl } from '@/test/support/interactions';
import { getCounterLabel } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

import { renderPhone } from './support';

/** An athlete's app, while a coach shares a folder with two reps under the code GYM001. */
async function renderJoin({ route = '/join', isOnline = true } = {}) {
  const ownerApi = new FakeApi();
  const owner = await createTestPhone(ownerApi, { displayName: 'Dana', mode: 'coach' });
  await owner.logOutcomes(['hit', 'bobble']);
  await owner.shareAndSync();
  const api = new FakeApi(ownerApi.server);
  await renderPhone(await createTestPhone(api, { mode: 'athlete' }), api, route, { isOnline });
  return api;
}

async function submitCode(code: string) {
  await enterText('Join code', code);
  await pressControl('Join');
  await advanceTime();
}

describe('joining', () => {
  it.each(['GYM001', ' gym-oOl '])('opens the folder on Log with the code "%s"', async (code) => {
    await renderJoin();

    await submitCode(code);

    expect(getCounterLabel()).toBe('Lib this session: 2 reps, 1 hit, 50%');
  });

  it('shows an athlete the folder in the mode that it was shared in', async () => {
    await renderJoin();

    await submitCode('GYM001');

    expect(screen.getByRole('button', { name: 'Add group' })).toBeOnTheScreen();
  });

  it('reports a join that completes after the screen closes', async () => {
    const { server } = await renderJoin();
    jest.spyOn(server, 'handleRequest').mockImplementationOnce(async (request) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return server.handleRequest(request);
    });
    await submitCode('GYM001');
    await pressControl('Close');

    await advanceTime(2000);

    expect(screen.getByText('You joined “My Practice”')).toBeOnTheScreen();
  });

  it('takes the code from a pasted invitation', async () => {
    await renderJoin();

    await enterText('Join code', createInvitationMessage('Senior Coed 5', 'GYM001'));

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('GYM001');
  });
});

describe('join errors', () => {
  it('rejects a short code without a request', async () => {
    const api = await renderJoin();

    await submitCode('GYM');

    expect(screen.getByRole('alert')).toHaveTextContent(/6 letters and numbers/);
    expect(api.requests).toEqual([]);
  });

  it('shows "Folder not found" for an unknown code and keeps the input', async () => {
    await renderJoin();

    await submitCode('ZZZZZZ');

    expect(screen.getByText('Folder not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('ZZZZZZ');
  });

  it('clears the error when the code is edited', async () => {
    await renderJoin();
    await submitCode('ZZZZZZ');

    await enterText('Join code', 'ZZZZZ');

    expect(screen.queryByText('Folder not found')).not.toBeOnTheScreen();
  });

  it('shows "Connect to join" while offline', async () => {
    await renderJoin({ isOnline: false });

    await submitCode('GYM001');

    expect(screen.getByText('Connect to join')).toBeOnTheScreen();
  });

  it.each<[string, Fault, RegExp]>([
    ['a timeout', 'timeout', /^Connect to join/],
    [
      'a rate limit',
      { status: 429, headers: { 'retry-after': '290' } },
      /^Too many tries.*in 5 minutes/,
    ],
    [
      'the member limit',
      { status: 409, data: { errorCode: 'limit_reached', message: '' } },
      /^This folder is full/,
    ],
    ['a server error', { status: 500 }, /^Couldn’t join right now/],
  ])('explains %s', async (_description, fault, expectedText) => {
    const api = await renderJoin();
    api.failRequests(fault);

    await submitCode('GYM001');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('join link', () => {
  it('fills in the code without sending it', async () => {
    const api = await renderJoin({ route: '/join?code=GYM001' });

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('GYM001');
    expect(api.requests).toEqual([]);
  });

  it('closes to Log after a cold start', async () => {
    await renderJoin({ route: '/join?code=GYM001' });

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });

  it('keeps the code through first launch', async () => {
    await renderApp({ route: '/join?code=GYM001' });

    await enterText('Your name', 'Alex');
    await pressControl('Continue to join');

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('GYM001');
  });
});

describe('joining a folder that is already on the phone', () => {
  /** Alex left Dana's folder, each then logged one rep, and Alex submits the code again. */
  async function submitRejoin({ isCopyShared = false } = {}) {
    const { api, owner, member } = await createSharedFolder();
    await unshareFolder(member.context, member.folderId);
    if (isCopyShared) await shareFolder(member.context, member.folderId);
    await member.logOutcomes(['bobble']);
    await owner.logOutcomes(['hit']);
    await owner.syncAll();
    await renderPhone(member, api, '/join');
    await submitCode(await owner.getCode());
    return api;
  }

  it('asks before uploading the local reps', async () => {
    const api = await submitRejoin();

    expect(screen.getByText('Merge with your copy?')).toBeOnTheScreen();
    expect(api.countReps()).toBe(1);
  });

  it('combines both copies after the confirmation', async () => {
    const api = await submitRejoin();

    await pressControl('Merge and join');
    await advanceTime();

    expect(getCounterLabel()).toBe('Lib this session: 2 reps, 1 hit, 50%');
    expect(api.countReps()).toBe(2);
  });

  it('ends the new membership after a cancellation', async () => {
    const api = await submitRejoin();

    await pressControl('Cancel');

    const [folder] = api.server.folders.values();
    expect([...folder!.members.values()]).toMatchObject([{ displayName: 'Dana' }]);
  });

  it('warns when merging ends the sharing of the local copy', async () => {
    await submitRejoin({ isCopyShared: true });

    expect(screen.getByText(/Your own sharing of it ends/)).toBeOnTheScreen();
  });
});
