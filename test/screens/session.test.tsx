import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { readRawReps } from '@/test/support/recount';
import { renderApp } from '@/test/support/renderApp';
import { buildSessionRecords, markFolderShared, storeRecords } from '@/test/support/storeRecords';
import type { Outcome } from '@/types/outcome';

/** Logs one session a day and returns the route of each. */
async function seedSessions(...outcomesBySession: Outcome[][]) {
  const seeded = await createTestServices({ now: new Date('2026-10-05T18:00') });
  const targetId = await seeded.addTarget('Lib');
  const sessionIds: string[] = [];
  for (const outcomes of outcomesBySession) {
    seeded.advanceMinutes(24 * 60);
    sessionIds.push((await seeded.logOutcomes(targetId, outcomes))[0]!.sessionId);
  }
  return { ...seeded, targetId, sessionIds, routes: sessionIds.map((id) => `/session/${id}`) };
}

async function renderSession(outcomes: Outcome[]) {
  const seeded = await seedSessions(outcomes);
  await renderApp({ storage: seeded.storage, route: seeded.routes[0] });
  return seeded;
}

/** The user's hit, and a bobble in an overlapping session from another phone. */
async function seedTwoParts() {
  const seeded = await seedSessions(['hit']);
  seeded.advanceMinutes(1);
  const otherPart = buildSessionRecords(seeded.clock.now.toISOString(), 1, {
    targetId: seeded.targetId,
    outcome: 'bobble',
    loggedBy: randomUUID(),
    isOwnRep: false,
  });
  await storeRecords(seeded.services, seeded.folderId, otherPart);
  return { ...seeded, otherPartId: otherPart.sessions[0]!.id };
}

describe('figures', () => {
  it('shows the hits and reps of the session', async () => {
    await renderSession(['hit', 'hit', 'bobble', 'hit']);
    expect(screen.getByText('3 hits in 4 reps')).toBeOnTheScreen();
  });

  it('shows the longest hit streak', async () => {
    await renderSession(['hit', 'hit', 'bobble', 'hit']);
    expect(screen.getByLabelText('Best streak: 2')).toBeOnTheScreen();
  });

  it('compares a past session with the one before it, not with a later one', async () => {
    const { storage, routes } = await seedSessions(['hit', 'bobble'], ['hit'], ['bobble']);
    await renderApp({ storage, route: routes[1] });
    expect(screen.getByRole('button', { name: /^Lib.*up 50 points/ })).toBeOnTheScreen();
  });

  it('links to the stat card of the session', async () => {
    const { sessionIds } = await renderSession(['hit']);
    await pressControl('Share as a card');
    expect(screen).toHavePathnameWithParams(`/stat-card?kind=session&sessionId=${sessionIds[0]}`);
  });
});

describe('the recap', () => {
  it.each<[Outcome[][], RegExp]>([
    [[['hit']], /^Your first session/],
    [[['hit'], ['hit']], /^You matched/],
    [[['hit', 'bobble'], ['hit']], /^Up 50 points/],
    [[['hit'], ['hit', 'bobble']], /^50 points under/],
  ])('after the sessions %j reads %s', async (outcomesBySession, expected) => {
    const { storage, routes } = await seedSessions(...outcomesBySession);
    await renderApp({ storage, route: `${routes.at(-1)}?recap=1` });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('deleting a rep', () => {
  it('updates the figures once it is confirmed', async () => {
    await renderSession(['hit', 'bobble', 'hit']);
    await pressControl(/^Delete Bobble/);
    await pressControl('Delete rep');
    expect(screen.getByText('2 hits in 2 reps')).toBeOnTheScreen();
  });

  it('keeps the rep when it is cancelled', async () => {
    const { storage } = await renderSession(['bobble']);
    await pressControl(/^Delete Bobble/);
    await pressControl('Cancel');
    expect(readRawReps(storage)).toMatchObject([{ deleted: false }]);
  });

  it('shows a failed write in the dialog', async () => {
    const { storage } = await renderSession(['bobble']);
    storage.isFull = true;
    await pressControl(/^Delete Bobble/);
    await pressControl('Delete rep');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('shows that the session is gone after its only rep', async () => {
    await renderSession(['bobble']);
    await pressControl(/^Delete Bobble/);
    await pressControl('Delete rep');
    expect(screen.getByText('This session isn’t here anymore')).toBeOnTheScreen();
  });

  it.each([
    { isOwner: true, expectedCount: 2 },
    { isOwner: false, expectedCount: 1 },
  ])(
    'is offered for $expectedCount of 2 shared reps when isOwner is $isOwner',
    async ({ isOwner, expectedCount }) => {
      const { services, storage, folderId, routes } = await seedTwoParts();
      await markFolderShared(services, folderId, { isOwner });
      await renderApp({ storage, route: routes[0] });
      expect(screen.getAllByRole('button', { name: /^Delete / })).toHaveLength(expectedCount);
    },
  );
});

describe('a session with two parts', () => {
  it('is found by the id of its second part', async () => {
    const { storage, otherPartId } = await seedTwoParts();
    await renderApp({ storage, route: `/session/${otherPartId}` });
    expect(screen.getByText('1 hit in 2 reps')).toBeOnTheScreen();
  });

  it('stays open when the part in the route loses its last rep', async () => {
    const { storage, routes } = await seedTwoParts();
    await renderApp({ storage, route: routes[0] });
    await pressControl(/^Delete Hit/);
    await pressControl('Delete rep');
    expect(screen.getByText('0 hits in 1 rep')).toBeOnTheScreen();
  });
});

it('explains an unknown sessionId', async () => {
  await renderApp({ storage: (await seedSessions(['hit'])).storage, route: '/session/unknown' });
  expect(screen.getByText('This session isn’t here anymore')).toBeOnTheScreen();
});
