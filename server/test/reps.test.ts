import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_BATCH_SIZE } from '../src/limits.js';
import { expectError } from './support/assertions.js';
import { buildRep, buildReps, getSortedIds } from './support/builders.js';
import { addMember, createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('putting a rep', () => {
  it('accepts a full rep and sets loggedBy from the header', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRep({ ...rep, loggedBy: randomUUID(), syncState: 'pending' }).expect(200);
    expect(await owner.readReps()).toEqual([{ ...rep, skillId: null, loggedBy: owner.memberId }]);
  });

  it('stores a skillId', async () => {
    const owner = await createOwner(server);
    const skillId = randomUUID();
    await owner.putRep(buildRep({ skillId }));
    expect(await owner.readReps()).toMatchObject([{ skillId }]);
  });

  it.each([
    ['2026-09-01T13:05:00-05:00', '2026-09-01T18:05:00.000Z'],
    ['2026-09-01T23:59:00+23:59', '2026-09-01T00:00:00.000Z'],
    ['0001-01-01T00:00:00Z', '0001-01-01T00:00:00.000Z'],
    ['9999-12-31T23:59:59.9999999Z', '9999-12-31T23:59:59.999Z'],
  ])('returns the timestamp %s as %s', async (at, expected) => {
    const owner = await createOwner(server);
    await owner.putRep(buildRep({ at }));
    expect(await owner.readReps()).toMatchObject([{ at: expected }]);
  });

  it.each([' Zoë 🎀 ', "'); drop table reps; --", '"\\u0000" {$1}', '🎀'.repeat(30)])(
    'keeps the name %s as sent',
    async (loggedByName) => {
      const owner = await createOwner(server);
      await owner.putRep(buildRep({ loggedByName }));
      expect(await owner.readReps()).toMatchObject([{ loggedByName }]);
    },
  );

  it('stores one rep for concurrent repeats', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await Promise.all(Array.from({ length: 5 }, () => owner.putRep(rep).expect(200)));
    expect(await owner.readReps()).toHaveLength(1);
  });

  it('treats an uppercase id as the same rep', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRepBatch([rep, { ...rep, id: rep.id.toUpperCase() }]).expect(200);
    expect(await owner.readReps()).toMatchObject([rep]);
  });

  it('ignores edits to a stored rep', async () => {
    const owner = await createOwner(server);
    const rep = buildRep();
    await owner.putRep(rep);
    await owner.putRep({ ...rep, outcome: 'bobble', loggedByName: 'Sam' }).expect(200);
    expect(await owner.readReps()).toMatchObject([rep]);
  });

  it.each([false, true])(
    'keeps the author when another member repeats a rep with deleted=%s',
    async (deleted) => {
      const owner = await createOwner(server);
      const member = await addMember(owner);
      const rep = buildRep({ deleted });
      await owner.putRep(rep);
      await member.putRep(rep).expect(200);
      expect(await owner.readReps()).toMatchObject([{ deleted, loggedBy: owner.memberId }]);
    },
  );

  it('keeps reps with the same id apart in different folders', async () => {
    const [first, second] = [await createOwner(server), await createOwner(server)];
    const rep = buildRep();
    await first.putRep(rep);
    await second.putRep({ ...rep, deleted: true }).expect(200);
    expect(await first.readReps()).toMatchObject([{ deleted: false }]);
  });
});

describe('deleting a rep', () => {
  it.each([
    [false, true],
    [true, false],
  ])('ends deleted after deleted=%s, then deleted=%s', async (first, second) => {
    const member = await addMember(await createOwner(server));
    const rep = buildRep();
    await member.putRep({ ...rep, deleted: first }).expect(200);
    await member.putRep({ ...rep, deleted: second }).expect(200);
    expect(await member.readReps()).toMatchObject([{ deleted: true }]);
  });

  it("lets the owner delete a member's rep", async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    const rep = buildRep();
    await member.putRep(rep);
    await owner.putRep({ ...rep, deleted: true });
    expect(await member.readReps()).toMatchObject([{ deleted: true, loggedBy: member.memberId }]);
  });

  it("does not let a member delete another's rep", async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    const rep = buildRep();
    await owner.putRep(rep);
    const response = await member.putRep({ ...rep, deleted: true, loggedBy: member.memberId });
    expectError(response, 403, 'rep_delete_forbidden');
    expect(await owner.readReps()).toMatchObject([{ deleted: false }]);
  });
});

describe('a batch of reps', () => {
  it('stores each rep once when a full batch is retried', async () => {
    const owner = await createOwner(server);
    const reps = buildReps(MAX_BATCH_SIZE);
    await owner.putRepBatch(reps).expect(200, { rejected: [] });
    await owner.putRepBatch(reps).expect(200, { rejected: [] });
    expect(getSortedIds(await owner.readReps())).toEqual(getSortedIds(reps));
  });

  it('applies a rep and its undo', async () => {
    const member = await addMember(await createOwner(server));
    const rep = buildRep();
    await member.putRepBatch([rep, { ...rep, deleted: true }, rep]).expect(200, { rejected: [] });
    expect(await member.readReps()).toMatchObject([{ deleted: true }]);
  });

  it('stores the valid reps around an invalid one', async () => {
    const owner = await createOwner(server);
    const [first, last] = buildReps(2);
    await owner.putRepBatch([first, buildRep({ loggedByName: 'a\0' }), last]).expect(200);
    expect(await owner.readReps()).toMatchObject([first, last]);
  });

  it('reports which reps were rejected and why', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    const ownerRep = buildRep();
    const invalidRep = buildRep({ outcome: 'miss' });
    await owner.putRep(ownerRep);
    const { body } = await member.putRepBatch([
      invalidRep,
      buildRep(),
      { ...ownerRep, deleted: true },
      null,
    ]);
    expect(body.rejected).toMatchObject([
      {
        index: 0,
        id: invalidRep.id,
        errorCode: 'invalid_request',
        message: expect.stringContaining('body.reps.0.outcome'),
      },
      { index: 2, id: ownerRep.id, errorCode: 'rep_delete_forbidden' },
      { index: 3, id: null, errorCode: 'invalid_request' },
    ]);
  });

  it('may be empty', async () => {
    const owner = await createOwner(server);
    expect((await owner.putRepBatch([])).body).toEqual({ rejected: [] });
  });
});
