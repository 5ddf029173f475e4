import { buildRep, buildSession, buildTarget } from './builders.js';
import { createClient } from './client.js';

/** Calls each operation successfully, as "Dana" and "Samira", and returns responses by operationId. */
export async function callEveryOperation({ url }) {
  const owner = createClient({ url });
  const member = createClient({ url, folderId: owner.folderId });
  const shareFolder = await owner.shareFolder({ name: 'Varsity', displayName: 'Dana' });
  const joinFolder = await member.joinFolder(shareFolder.body.code, 'Samira');
  const responses = {
    shareFolder,
    joinFolder,
    putRep: await owner.putRep(buildRep({ loggedBy: owner.deviceId })),
    putRepBatch: await member.putRepBatch([
      buildRep({ loggedBy: member.deviceId }),
      buildRep({ outcome: member.deviceId }),
    ]),
    putTarget: await member.putTarget(buildTarget()),
    putSession: await member.putSession(buildSession()),
    putSessionBatch: await member.putSessionBatch([buildSession()]),
    renameFolder: await owner.renameFolder('Varsity Red'),
    renameMember: await member.renameMember('Samira K'),
    getChanges: await member.getChanges(),
    replaceCode: await owner.replaceCode(),
    leaveFolder: await member.leaveFolder(),
    removeMember: await owner.removeMember(joinFolder.body.memberId),
    deleteFolder: await owner.deleteFolder(),
    getHealth: await owner.agent.get('/health'),
  };
  return { owner, member, responses };
}
