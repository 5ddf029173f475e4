import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildSession } from './support/builders.js';
import { createOwner } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const EARLIER = '2026-09-01T19:00:00.000Z';
const LATER = '2026-09-01T20:00:00.000Z';

describe('putting a session', () => {
  it("drops the phone's folderId and state", async () => {
    const owner = await createOwner(server);
    const session = buildSession();
    const { body } = await owner.putSession({ ...session, folderId: randomUUID(), state: 'open' });
    expect(body).toEqual(session);
  });

  it.each([
    [null, LATER],
    [LATER, null],
    [EARLIER, LATER],
    [LATER, EARLIER],
    [LATER, '2026-09-01T21:00:00+05:00'],
  ])('keeps the latest end of %s and %s', async (firstEnd, secondEnd) => {
    const owner = await createOwner(server);
    const session = buildSession();
    const expected = { ...session, endedAt: LATER };
    await owner.putSession({ ...session, endedAt: firstEnd });
    await owner.putSession({ ...session, endedAt: secondEnd }).expect(200, expected);
    expect((await owner.readPage()).sessions).toEqual([expected]);
  });

  it.each([
    [EARLIER, LATER],
    [LATER, EARLIER],
  ])('keeps the earliest start of %s and %s', async (firstStart, secondStart) => {
    const owner = await createOwner(server);
    const session = buildSession();
    await owner.putSession({ ...session, startedAt: firstStart });
    await owner.putSession({ ...session, startedAt: secondStart });
    expect((await owner.readPage()).sessions).toEqual([{ ...session, startedAt: EARLIER }]);
  });
});

describe('a batch of sessions', () => {
  it('applies the start and the end of one session', async () => {
    const owner = await createOwner(server);
    const session = buildSession();
    await owner.putSessionBatch([session, { ...session, endedAt: LATER }]);
    expect((await owner.readPage()).sessions).toEqual([{ ...session, endedAt: LATER }]);
  });

  it('rejects only the invalid session', async () => {
    const owner = await createOwner(server);
    const [invalid, valid] = [buildSession({ startedAt: 'today' }), buildSession()];
    const { body } = await owner.putSessionBatch([invalid, valid]);
    expect(body.rejected).toMatchObject([
      { index: 0, id: invalid.id, errorCode: 'invalid_request' },
    ]);
    expect((await owner.readPage()).sessions).toEqual([valid]);
  });
});
