import { readFolder } from '@/lib/storage/folderRepository';
import { readMergedSessions } from '@/lib/storage/sessionRepository';
import { enqueueChanges } from '@/lib/storage/syncQueue';
import { readTargets, upsertTargets, writeTargets } from '@/lib/storage/targetRepository';
import type { Transaction } from '@/lib/storage/Transaction';
import { createTargetInputSchema, type TargetInput } from '@/lib/text/inputSchemas';
import { addDisplayNames } from '@/lib/text/names';
import type { NamedTarget, Target, TargetKind } from '@/types/target';

import type { ServiceContext } from './context';
import { RuleViolationError } from './errors';

const MAX_TARGETS_PER_FOLDER = 500;

interface TargetReference {
  folderId: string;
  targetId: string;
}

/** Stores the next revision of `target` and queues it for upload. */
async function saveRevision(
  transaction: Transaction,
  folderId: string,
  target: Target,
): Promise<Target> {
  const folder = await readFolder(transaction, folderId);
  const revised: Target = {
    ...target,
    revision: target.revision + 1,
    updatedBy: folder.sharing?.memberId ?? null,
  };
  await upsertTargets(transaction, folderId, [revised]);
  await enqueueChanges(transaction, folder, [{ kind: 'target', target: revised }]);
  return revised;
}

/** All of the folder's targets, archived ones included, in list order. */
export function listTargets(
  { database }: ServiceContext,
  folderId: string,
): Promise<NamedTarget[]> {
  return database.runTransaction(async (transaction) =>
    addDisplayNames(await readTargets(transaction, folderId)),
  );
}

export function createTarget(
  context: ServiceContext,
  { folderId, kind, ...input }: TargetInput & { folderId: string; kind: TargetKind },
): Promise<Target> {
  return context.database.runTransaction(async (transaction) => {
    const targets = await readTargets(transaction, folderId);
    if (targets.length >= MAX_TARGETS_PER_FOLDER) {
      throw new RuleViolationError(
        `A folder holds up to ${MAX_TARGETS_PER_FOLDER} skills and groups. Start a new folder to add more.`,
      );
    }
    return saveRevision(transaction, folderId, {
      id: context.createUuid(),
      kind,
      ...createTargetInputSchema(targets).parse(input),
      order: targets.length,
      archived: false,
      createdAt: context.getNow().toISOString(),
      revision: 0,
      updatedBy: null,
    });
  });
}

/** Edits, archives or unarchives a target. An active target needs a name that is not taken. */
export function updateTarget(
  { database }: ServiceContext,
  {
    folderId,
    targetId,
    ...changes
  }: TargetReference & Partial<Pick<Target, 'name' | 'note' | 'archived'>>,
): Promise<Target> {
  return database.runTransaction(async (transaction) => {
    const targets = await readTargets(transaction, folderId);
    const stored = targets.find(({ id }) => id === targetId);
    if (!stored) throw new Error(`Folder "${folderId}" has no target with targetId "${targetId}"`);
    const edited = { ...stored, ...changes };
    const input = createTargetInputSchema(edited.archived ? [] : targets, targetId).parse(edited);
    return saveRevision(transaction, folderId, { ...edited, ...input });
  });
}

/** Moves `targetIds` to the front of the list, in the given order. The order is not synced. */
export function reorderTargets(
  { database }: ServiceContext,
  { folderId, targetIds }: { folderId: string; targetIds: string[] },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const targets = await readTargets(transaction, folderId);
    writeTargets(transaction, folderId, [
      ...targetIds.flatMap((targetId) => targets.filter(({ id }) => id === targetId)),
      ...targets.filter(({ id }) => !targetIds.includes(id)),
    ]);
  });
}

/** Why a target can only be archived. */
export type DeletionBlocker = 'has_reps' | 'shared_folder';

async function readDeletionBlocker(
  transaction: Transaction,
  { folderId, targetId }: TargetReference,
): Promise<DeletionBlocker | null> {
  const hasReps = (await readMergedSessions(transaction, folderId)).some(({ targetCounts }) =>
    targetCounts.some((counts) => counts.targetId === targetId || counts.skillId === targetId),
  );
  if (hasReps) return 'has_reps';
  return (await readFolder(transaction, folderId)).sharing ? 'shared_folder' : null;
}

/** Null when the target can be deleted. A skill that tags a group's rep counts as having reps. */
export function findDeletionBlocker(
  { database }: ServiceContext,
  reference: TargetReference,
): Promise<DeletionBlocker | null> {
  return database.runTransaction((transaction) => readDeletionBlocker(transaction, reference));
}

export function deleteTarget(
  { database }: ServiceContext,
  { folderId, targetId }: TargetReference,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await readDeletionBlocker(transaction, { folderId, targetId })) {
      throw new RuleViolationError('This one has reps or is shared, so archive it instead.');
    }
    const targets = await readTargets(transaction, folderId);
    const remainingTargets = targets.filter(({ id }) => id !== targetId);
    writeTargets(transaction, folderId, remainingTargets);
  });
}
