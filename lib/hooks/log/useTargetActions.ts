import { useDevice } from '@/lib/device/DeviceContext';
import { useServices } from '@/lib/hooks/useServices';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { toggleExclusion } from '@/lib/rounds/exclusions';
import { reorderTargets } from '@/lib/services/targets';
import { getRepTimestamp } from '@/lib/sessions/clockSkew';
import { offsetTimestamp } from '@/lib/sessions/timestamps';
import { ACTIVE_ID_FIELD_BY_KIND } from '@/types/logSelection';

import type { LogState } from './useLogState';
import { useUpdateSelection } from './useUpdateSelection';

export interface TargetActions {
  selectTarget(targetId: string): void;
  selectSkillTag(skillId: string | null): void;
  toggleGroupExclusion(groupId: string): void;
  saveOrder(targetIds: string[]): void;
  /** Moves a listed target by `offset` positions; a negative value moves it towards the start. */
  moveTarget(targetId: string, offset: number): void;
}

export function useTargetActions(
  { kind, listedTargets, openSession, previousSessionEndsAt, exclusions }: LogState,
  onError: (error: unknown) => void,
): TargetActions {
  const device = useDevice();
  const services = useServices();
  const folderId = useActiveFolder().id;
  const updateSelection = useUpdateSelection(onError);

  function saveOrder(targetIds: string[]): void {
    reorderTargets(services, { folderId, targetIds }).catch(onError);
  }

  return {
    saveOrder,

    selectTarget(targetId) {
      device.playHaptic('selection');
      void updateSelection({ [ACTIVE_ID_FIELD_BY_KIND[kind]]: targetId });
    },

    selectSkillTag(skillTagId) {
      device.playHaptic('selection');
      void updateSelection({ skillTagId });
    },

    toggleGroupExclusion(groupId) {
      // Like a rep, the change follows the last known rep or session end despite clock skew.
      const now = services.getNow();
      const lastEventAt = openSession?.lastRepAt ?? previousSessionEndsAt;
      const timestamp = lastEventAt
        ? getRepTimestamp(now, offsetTimestamp(lastEventAt, 1))
        : now.toISOString();
      void updateSelection({ exclusions: toggleExclusion(exclusions, groupId, timestamp) });
    },

    moveTarget(targetId, offset) {
      const targetIds = listedTargets.map(({ id }) => id);
      const index = targetIds.indexOf(targetId);
      targetIds.splice(index, 1);
      targetIds.splice(Math.max(0, index + offset), 0, targetId);
      saveOrder(targetIds);
    },
  };
}
