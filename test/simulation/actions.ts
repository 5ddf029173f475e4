import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { deleteReps } from '@/lib/services/deleteReps';
import { logReps } from '@/lib/services/logReps';
import { endSession } from '@/lib/services/sessions';
import { createTarget, listTargets, reorderTargets, updateTarget } from '@/lib/services/targets';
import { joinFolder } from '@/lib/sync/join';
import { unshareFolder } from '@/lib/sync/sharing';
import { readRawReps } from '@/test/support/recount';
import { OUTCOMES } from '@/types/outcome';
import type { Rep } from '@/types/rep';

import type { SeededRandom } from './SeededRandom';
import type { SimulatedNetwork } from './SimulatedNetwork';
import type { SimulatedPhone } from './SimulatedPhone';

export interface Simulation {
  random: SeededRandom;
  network: SimulatedNetwork;
  /** The first is the owner. */
  phones: SimulatedPhone[];
  folderId: string;
  code: string;
  /** Every rep that was logged, by id, kept apart from the phones and the server. */
  expectedReps: Map<string, Rep>;
}

type Action = (simulation: Simulation, phone: SimulatedPhone) => Promise<unknown>;

const logRound: Action = async ({ random, folderId, expectedReps }, { context }) => {
  const targets = await listTargets(context, folderId);
  const skillIds = targets.filter(({ kind }) => kind === 'skill').map(({ id }) => id);
  const skillId = random.pickItem([null, ...skillIds]);
  const entries = targets
    .filter(({ kind }) => kind === 'group' && random.drawBoolean())
    .map(({ id }) => ({ targetId: id, skillId, outcome: random.pickItem(OUTCOMES) }));
  const { reps } = await logReps(context, { folderId, entries });
  for (const rep of reps) expectedReps.set(rep.id, rep);
};

async function deleteAndRecord(simulation: Simulation, phone: SimulatedPhone, reps: Rep[]) {
  const { folderId, expectedReps } = simulation;
  await deleteReps(phone.context, { folderId, reps });
  for (const { id } of reps) expectedReps.set(id, { ...expectedReps.get(id)!, deleted: true });
}

const undoOwnReps: Action = (simulation, phone) => {
  const ownReps = readRawReps(phone.storage).filter((rep) => rep.isOwnRep && !rep.deleted);
  return deleteAndRecord(simulation, phone, ownReps.slice(-simulation.random.drawInteger(1, 3)));
};

const deleteAnyRepAsOwner: Action = async (simulation) => {
  const owner = simulation.phones[0]!;
  const reps = readRawReps(owner.storage);
  if (reps.length > 0) await deleteAndRecord(simulation, owner, [simulation.random.pickItem(reps)]);
};

const addTarget: Action = ({ random, folderId }, { context }) => {
  const kind = random.pickItem(['skill', 'group'] as const);
  return createTarget(context, { folderId, kind, name: random.createUuid(), note: '' });
};

const editTarget: Action = async ({ random, folderId }, { context }) => {
  // The first two targets only, so that phones often edit the same one.
  const { id: targetId } = random.pickItem((await listTargets(context, folderId)).slice(0, 2));
  const changes = { name: random.createUuid(), archived: random.drawBoolean(0.2) };
  await updateTarget(context, { folderId, targetId, ...changes });
};

const moveTargetToFront: Action = async ({ random, folderId }, { context }) => {
  const { id } = random.pickItem(await listTargets(context, folderId));
  await reorderTargets(context, { folderId, targetIds: [id] });
};

const endOpenSession: Action = ({ folderId }, { context }) => endSession(context, folderId);

const toggleAirplaneMode: Action = async (_simulation, { context }) =>
  context.runtimeStore.setState(({ isOnline }) => ({ isOnline: !isOnline }));

const crashAndRestart: Action = async ({ random }, phone) => {
  phone.scheduleCrash(random.drawInteger(0, 3));
  await jest.advanceTimersByTimeAsync(random.drawInteger(0, 3_000));
  phone.restartApp();
};

const skipPastAutoClose: Action = async () =>
  jest.setSystemTime(Date.now() + hoursToMilliseconds(4));

const leaveFolder: Action = async ({ phones, folderId }, phone) => {
  if (phone !== phones[0]) await unshareFolder(phone.context, folderId);
};

/** The join completes, or fails, while later actions advance the timers. */
export const startJoin: Action = async ({ code }, { context }) => {
  void joinFolder(context, { code, shouldMerge: true });
};

const ACTION_WEIGHTS: [Action, number][] = [
  [logRound, 20],
  [undoOwnReps, 5],
  [deleteAnyRepAsOwner, 1],
  [addTarget, 1],
  [editTarget, 6],
  [moveTargetToFront, 1],
  [endOpenSession, 4],
  [toggleAirplaneMode, 3],
  [crashAndRestart, 5],
  [skipPastAutoClose, 1],
  [leaveFolder, 1],
  [startJoin, 3],
];

export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
