import { screen } from '@testing-library/react-native';

import { unshareFolder } from '@/lib/sync/sharing';
import type { FakeApi } from '@/test/api/FakeApi';
import { createSharedFolder, createTestPhone } from '@/test/api/TestPhone';
import { enterText, pressControl } from '@/test/support/interactions';

import { renderPhone, renderSharing, runExternalEvent } from './support';

const OTHER_COPIES_STAY = /Copies on other phones stay there\./;

function listServerMemberNames(api: FakeApi) {
  const [folder] = api.server.folders.values();
  return [...folder!.members.values()].map(({ displayName }) => displayName);
}

describe('member list', () => {
  it('shows a person who joins while it is open', async () => {
    const { api, owner, member } = await createSharedFolder();
    const newMember = await createTestPhone(api, { displayName: 'Priya' });
    await renderSharing(member, api);

    await runExternalEvent(() => newMember.joinAndSync(owner));

    for (const name of ['Alex (you)', 'Dana', 'Priya']) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
  });

  it('is counted in the switcher', async () => {
    const { api, owner } = await createSharedFolder();

    await renderPhone(owner, api, '/folders');

    expect(screen.getByText('2 people logging')).toBeOnTheScreen();
  });

  it('offers a member none of the owner’s actions', async () => {
    const { api, member } = await createSharedFolder();

    await renderSharing(member, api);

    expect(screen.getByRole('button', { name: 'Leave folder' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Remove|Replace|Stop)/ })).not.toBeOnTheScreen();
  });

  it('removes a member after the confirmation', async () => {
    const { api, owner } = await createSharedFolder();
    await renderSharing(owner, api);

    await pressControl('Remove Alex');
    await pressControl('Remove');

    expect(listServerMemberNames(api)).toEqual(['Dana']);
    expect(await screen.findByText('People show up here when they join.')).toBeOnTheScreen();
  });

  it('shows the replaced code after a removal', async () => {
    const { api, owner } = await createSharedFolder();
    await renderSharing(owner, api);

    await pressControl('Remove Alex');
    await pressControl('Remove');

    expect(screen.getByLabelText('Join code G Y M 0 0 2')).toBeOnTheScreen();
  });
});

describe('confirmations', () => {
  it.each([
    ['Stop sharing', 'owner', OTHER_COPIES_STAY],
    ['Leave folder', 'member', OTHER_COPIES_STAY],
    ['Remove Alex', 'owner', /the copy on their phone stays there\./],
  ] as const)('"%s" says that other copies stay', async (buttonLabel, role, expectedText) => {
    const sharedFolder = await createSharedFolder();
    await renderSharing(sharedFolder[role], sharedFolder.api);

    await pressControl(buttonLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['owner', 'member'] as const)(
    '"Delete" tells the %s that other copies stay',
    async (role) => {
      const sharedFolder = await createSharedFolder();
      await renderPhone(sharedFolder[role], sharedFolder.api, '/folders');

      await pressControl('Options for shared folder My Practice');
      await pressControl('Delete');

      expect(screen.getByText(OTHER_COPIES_STAY)).toBeOnTheScreen();
    },
  );

  it('"Leave folder" warns about reps that were not uploaded', async () => {
    const { api, member } = await createSharedFolder();
    await member.logOutcomes(['hit', 'hit']);
    await renderSharing(member, api, { isOnline: false });

    await pressControl('Leave folder');

    expect(screen.getByText(/^The others won’t get the 2 reps/)).toBeOnTheScreen();
  });
});

describe('unsharing', () => {
  it('erases the server’s copy when the owner stops sharing', async () => {
    const { api, owner } = await createSharedFolder();
    await renderSharing(owner, api);

    await pressControl('Stop sharing');
    await pressControl('Stop sharing');

    expect(api.server.folders.size).toBe(0);
  });

  it('keeps a private copy for a member who leaves', async () => {
    const { api, member } = await createSharedFolder();
    await member.logOutcomes(['hit']);
    await renderPhone(member, api, '/folders');
    await pressControl('People');

    await pressControl('Leave folder');
    await pressControl('Leave');

    expect(screen.getByLabelText(/^My Practice, 1 rep/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make shared' })).toBeOnTheScreen();
  });

  it('treats a member’s deletion as leaving', async () => {
    const { api, member } = await createSharedFolder();
    await renderPhone(member, api, '/folders');
    await pressControl('Options for shared folder My Practice');
    await pressControl('Delete');

    await enterText('Type the folder name', 'My Practice');
    await pressControl('Delete folder');

    expect(listServerMemberNames(api)).toEqual(['Dana']);
  });
});

it('disables Rename for a member', async () => {
  const { api, member } = await createSharedFolder();
  await renderPhone(member, api, '/folders');

  await pressControl('Options for shared folder My Practice');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
});

describe('after the owner stops sharing', () => {
  const NOTICE_TITLE = '“My Practice” is no longer shared';

  async function renderFormerMember(route: string) {
    const { api, owner, member } = await createSharedFolder();
    await renderPhone(member, api, route.replace('[folderId]', member.folderId));
    await unshareFolder(owner.context, owner.folderId);
    await runExternalEvent(() => owner.uploadAll());
  }

  it.each(['/folders', '/sharing/[folderId]'])('tells the member on %s', async (route) => {
    await renderFormerMember(route);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('tells the member in the Log header', async () => {
    await renderFormerMember('/');

    expect(screen.getByText('Sharing ended')).toBeOnTheScreen();
  });

  it('lets the member dismiss the notice', async () => {
    await renderFormerMember('/folders');

    await pressControl('Got it');

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });
});
