import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import { unshareFolder } from '@/lib/sync/sharing';
import { createSharedFolder } from '@/test/api/TestPhone';
import { renderApp } from '@/test/support/renderApp';

/** The phone of an athlete who has left a coach's folder. */
async function leaveCoachFolder() {
  const { member } = await createSharedFolder('coach');
  await unshareFolder(member.context, member.folderId);
  return member;
}

it('a folder keeps its mode when sharing ends', async () => {
  const { storage } = await leaveCoachFolder();
  await renderApp({ storage });
  expect(screen.getByText('Add group')).toBeOnTheScreen();
});

it('a formerly shared folder follows the next choice of mode', async () => {
  const { storage, context } = await leaveCoachFolder();
  await updateProfile(context, { mode: 'athlete' });
  await renderApp({ storage });
  expect(screen.getByText('Add skill')).toBeOnTheScreen();
});
