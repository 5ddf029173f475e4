import type { UseMutationResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder, useActiveMode } from '@/lib/hooks/useSettings';
import { createArchivedExclusion } from '@/lib/rounds/exclusions';
import { getLogSnapshot, type LogSnapshot } from '@/lib/services/logSnapshot';
import { createTarget, updateTarget } from '@/lib/services/targets';
import type { TargetInput } from '@/lib/text/inputSchemas';
import { ACTIVE_ID_FIELD_BY_KIND } from '@/types/logSelection';
import type { Target, TargetKind } from '@/types/target';

import { useLogStores } from './useLogStores';
import { useUpdateSelection } from './useUpdateSelection';

/**
 * Updates and unarchives the target `targetId`, or creates one when it is undefined. A new target
 * becomes the active one, except that a coach's new skill becomes the skill tag.
 */
export function useSaveTarget(
  { kind, targetId }: { kind: TargetKind; targetId?: string },
  onSelectionError: (error: unknown) => void,
): UseMutationResult<Target, Error, TargetInput> {
  const folderId = useActiveFolder().id;
  const isSkillTag = useActiveMode() === 'coach' && kind === 'skill';
  const updateSelection = useUpdateSelection(onSelectionError);
  const { selectionStore } = useLogStores();

  /** Without this, the rounds that an archived group missed would reopen when it is restored. */
  async function excludeFromMissedRounds(snapshot: LogSnapshot): Promise<void> {
    const { targets, openSession, reps, selection } = snapshot;
    const group = targets.find(({ id, archived }) => id === targetId && archived);
    if (!group || !openSession) return;
    const { exclusions } = { ...selection, ...selectionStore.getState() };
    const exclusion = createArchivedExclusion(group.id, openSession, reps);
    await updateSelection({ exclusions: [...exclusions, exclusion] });
  }

  return useServiceMutation(async (services, input: TargetInput) => {
    if (targetId) {
      if (kind === 'group') await excludeFromMissedRounds(await getLogSnapshot(services, folderId));
      return updateTarget(services, { folderId, targetId, ...input, archived: false });
    }
    const target = await createTarget(services, { folderId, kind, ...input });
    const field = isSkillTag ? 'skillTagId' : ACTIVE_ID_FIELD_BY_KIND[kind];
    await updateSelection({ [field]: target.id });
    return target;
  });
}
