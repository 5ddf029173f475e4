import omit from 'lodash/omit';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { createProfile } from '@/lib/services/profile';
import { listSessions } from '@/lib/services/sessions';
import { createTarget, listTargets } from '@/lib/services/targets';
import { readAllStoredSessions } from '@/lib/storage/sessionRepository';
import { getInvitation } from '@/lib/sync/invitations';
import { shareFolder } from '@/lib/sync/sharing';
import { getStoredStatus } from '@/lib/sync/status';
import { PROPERTY_OPTIONS } from '@/test/faults/operations';
import { expectFiguresToEqualRecount, readRawReps } from '@/test/support/recount';

import { type Simulation, startJoin, WEIGHTED_ACTIONS } from './actions';
import { SeededRandom } from './SeededRandom';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone } from './SimulatedPhone';

const ACTION_COUNT = 80;
const PAUSES_MS = [0, 50, 500, 3_000, 20_000];
const JOIN_DURATION_MS = 60_000;
/** The longest backoff, the longest transit and the uploads that follow them. */
const RECOVERY_DURATION_MS = 13 * 60_000;

async function startSimulation(seed: number): Promise<Simulation> {
  const random = new SeededRandom(seed);
  const network = new SimulatedNetwork(random);
  const phones = ['Dana', 'Alex', 'Riley'].map((name) => new SimulatedPhone(name, network, random));
  const [ownerProfile] = await Promise.all(
    phones.map(({ context, displayName }) =>
      createProfile(context, { displayName, mode: 'coach' }),
    ),
  );
  const folderId = ownerProfile!.activeFolderId;
  const { context } = phones[0]!;
  for (const name of ['Group A', 'Group B', 'Group C']) {
    await createTarget(context, { folderId, kind: 'group', name, note: '' });
  }
  await createTarget(context, { folderId, kind: 'skill', name: 'Lib', note: '' });
  await shareFolder(context, folderId);
  await jest.advanceTimersByTimeAsync(JOIN_DURATION_MS);

  const { code } = (await getInvitation(context, folderId))!;
  const simulation = { random, network, phones, folderId, code, expectedReps: new Map() };
  await joinWithNonMembers(simulation);
  return simulation;
}

async function joinWithNonMembers(simulation: Simulation) {
  for (const phone of simulation.phones) {
    const isMember = (await getStoredStatus(phone.context, simulation.folderId)) !== null;
    if (!isMember) await startJoin(simulation, phone);
  }
  await jest.advanceTimersByTimeAsync(JOIN_DURATION_MS);
}

async function runFaultyPractice(simulation: Simulation) {
  const { random, network, phones } = simulation;
  network.isReliable = false;
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    await random.pickItem(WEIGHTED_ACTIONS)(simulation, random.pickItem(phones));
    await jest.advanceTimersByTimeAsync(random.pickItem(PAUSES_MS));
  }
}

async function restoreNetwork(simulation: Simulation) {
  simulation.network.isReliable = true;
  for (const { context } of simulation.phones) context.runtimeStore.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);
  await joinWithNonMembers(simulation);
}

function normalizeRecords(records: Iterable<{ id: string }>, omittedFields: string[] = []) {
  return sortBy([...records], 'id').map((record) => omit(record, omittedFields));
}

async function listPractices({ context }: SimulatedPhone, folderId: string) {
  return normalizeRecords(await listSessions(context, folderId), ['ownCounts']);
}

async function expectPhoneToHaveConverged(simulation: Simulation, phone: SimulatedPhone) {
  const { folderId, network, phones, expectedReps } = simulation;
  const { context, storage, displayName } = phone;
  const remoteFolder = [...network.api.server.folders.values()][0]!;

  const reps = readRawReps(storage, folderId);
  expect(normalizeRecords(reps, ['isOwnRep', 'loggedBy'])).toEqual(
    normalizeRecords(expectedReps.values(), ['isOwnRep', 'loggedBy']),
  );
  expect(normalizeRecords(reps, ['isOwnRep'])).toEqual(
    normalizeRecords(remoteFolder.reps.values()),
  );
  expect(reps.filter((rep) => rep.isOwnRep !== (rep.loggedByName === displayName))).toEqual([]);

  const sessions = await context.database.runTransaction((transaction) =>
    readAllStoredSessions(transaction, folderId),
  );
  expect(normalizeRecords(sessions)).toMatchObject(
    normalizeRecords(remoteFolder.sessions.values()),
  );
  expect(await listPractices(phone, folderId)).toEqual(await listPractices(phones[0]!, folderId));

  expect(normalizeRecords(await listTargets(context, folderId), ['order', 'displayName'])).toEqual(
    normalizeRecords(remoteFolder.targets.values(), ['order']),
  );
  expect(await getStoredStatus(context, folderId)).toMatchObject({
    hasPendingTransfer: false,
    pendingCount: 0,
    failedCount: 0,
  });
  await expectFiguresToEqualRecount(storage);
}

describe('three phones on a faulty network', () => {
  beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00.000Z') }));
  afterEach(() => void jest.useRealTimers());

  it.each(range(PROPERTY_OPTIONS.numRuns))('converge with seed %i', async (seed) => {
    const simulation = await startSimulation(seed);
    await runFaultyPractice(simulation);
    await restoreNetwork(simulation);

    expect(simulation.expectedReps.size).toBeGreaterThan(0);
    for (const phone of simulation.phones) await expectPhoneToHaveConverged(simulation, phone);
  });
});
