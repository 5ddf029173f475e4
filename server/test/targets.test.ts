import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildTarget } from './support/builders.js';
import { addMember, createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('putting a target', () => {
  it("accepts a target with the phone's folderId and no revision", async () => {
    const owner = await createOwner(server);
    const target = buildTarget();
    await owner.putTarget({ ...target, folderId: randomUUID() }).expect(200);
    expect((await owner.readPage()).targets).toEqual([
      { ...target, revision: 1, updatedBy: owner.memberId },
    ]);
  });

  it('gives an edit without a revision the stored revision plus 1', async () => {
    const owner = await createOwner(server);
    const target = buildTarget();
    await owner.putTarget({ ...target, revision: 4 });
    expect((await owner.putTarget({ ...target, name: 'Full up' })).body.revision).toBe(5);
  });

  it('keeps the revision when a request without one is retried', async () => {
    const owner = await createOwner(server);
    const target = buildTarget();
    await owner.putTarget(target);
    expect((await owner.putTarget(target)).body.revision).toBe(1);
  });

  it("stores every field of a member's higher revision", async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    const target = buildTarget();
    const edit = {
      ...target,
      name: 'Full up',
      note: 'Left leg',
      order: 3,
      archived: true,
      revision: 2,
    };
    await owner.putTarget(target);
    await member.putTarget(edit);
    expect((await owner.readPage()).targets).toEqual([{ ...edit, updatedBy: member.memberId }]);
  });

  it.each([2, 3])(
    'returns stored revision 3 to its author for an edit with revision %i',
    async (revision) => {
      const owner = await createOwner(server);
      const target = buildTarget({ revision: 3 });
      await owner.putTarget(target);
      const { body } = await owner.putTarget({ ...target, name: 'Stale', revision }).expect(200);
      expect(body).toMatchObject(target);
    },
  );

  it.each(['first', 'last'])(
    'lets the higher memberId win a tie when it writes %s',
    async (position) => {
      const owner = await createOwner(server);
      const member = await addMember(owner);
      const [loser, winner] = owner.memberId < member.memberId ? [owner, member] : [member, owner];
      const target = buildTarget({ revision: 2 });
      for (const client of position === 'first' ? [winner, loser] : [loser, winner]) {
        await client.putTarget({ ...target, name: client === winner ? 'Winner' : 'Loser' });
      }
      expect((await owner.readPage()).targets).toMatchObject([
        { name: 'Winner', updatedBy: winner.memberId },
      ]);
    },
  );

  it('keeps two targets that have the same name', async () => {
    const owner = await createOwner(server);
    await owner.putTarget(buildTarget({ name: 'Lib' }));
    await owner.putTarget(buildTarget({ name: 'Lib' }));
    expect((await owner.readPage()).targets).toHaveLength(2);
  });
});
