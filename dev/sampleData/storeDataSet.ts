import { subYears } from 'date-fns/subYears';

import { awardCards } from '@/lib/services/cards';
import type { ServiceContext } from '@/lib/services/context';
import { renameFolder } from '@/lib/services/folders';
import { createProfile, updateProfile } from '@/lib/services/profile';
import { createTarget } from '@/lib/services/targets';
import { type HistoryRecords, upsertHistory } from '@/lib/storage/historyWriter';
import { TARGET_KIND_BY_MODE, type TargetKind } from '@/types/target';

import type { DataSet } from './dataSets';
import { generateHistory } from './generateHistory';

function storeSession(
  { database }: ServiceContext,
  folderId: string,
  records: HistoryRecords,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertHistory(transaction, folderId, records);
    const ownReps = records.reps.filter((rep) => rep.isOwnRep);
    const lastOwnRep = ownReps.at(-1);
    if (lastOwnRep) await awardCards(transaction, ownReps, lastOwnRep.at);
  });
}

/** Completes first launch and fills the first folder with `dataSet`. Returns the folder's id. */
export async function storeDataSet(
  services: ServiceContext,
  dataSet: DataSet,
  seed: string,
): Promise<string> {
  const { mode, loggerNames, labels } = dataSet;
  const profile = await createProfile(services, { displayName: loggerNames[0], mode });
  const folderId = profile.activeFolderId;
  await renameFolder(services, { folderId, name: dataSet.folderName });
  if (labels) await updateProfile(services, { labels });

  // Rounds count a group from its `createdAt`, which must therefore precede every generated rep.
  const backdatedServices = { ...services, getNow: (): Date => subYears(services.getNow(), 20) };
  async function createTargets(kind: TargetKind, names: string[], note = ''): Promise<string[]> {
    const targets = names.map((name, index) =>
      createTarget(backdatedServices, { folderId, kind, name, note: index === 0 ? note : '' }),
    );
    return (await Promise.all(targets)).map((target) => target.id);
  }

  const kind = TARGET_KIND_BY_MODE[mode];
  const history = generateHistory({
    ...dataSet,
    seed,
    now: services.getNow(),
    targetIds: await createTargets(kind, dataSet.targetNames, dataSet.firstTargetNote),
    skillIds: await createTargets('skill', dataSet.skillTagNames),
    createUuid: services.createUuid,
  });
  for (const records of history) await storeSession(services, folderId, records);
  return folderId;
}
