import { buildRep } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';

import { canDeleteRep, deleteReps } from './deleteReps';
import { listSessions } from './sessions';

test('a session whose only rep is deleted appears nowhere', async () => {
  const { services, folderId, addTarget, logOutcomes } = await createTestServices();
  await deleteReps(services, {
    folderId,
    reps: await logOutcomes(await addTarget('Lib'), ['hit']),
  });
  expect(await listSessions(services, folderId)).toEqual([]);
});

test.each([
  { isOwner: true, loggedBy: 'other', expected: true },
  { isOwner: false, loggedBy: 'self', expected: true },
  { isOwner: false, loggedBy: null, expected: true },
  { isOwner: false, loggedBy: 'other', expected: false },
])(
  'isOwner $isOwner may delete a rep by $loggedBy: $expected',
  ({ isOwner, loggedBy, expected }) => {
    const sharing = { remoteId: 'remote', mode: 'coach', isOwner, memberId: 'self' } as const;
    const folder = { id: 'folder', name: 'Team', createdAt: '', sharing };
    expect(canDeleteRep(folder, buildRep({ loggedBy }))).toBe(expected);
  },
);
