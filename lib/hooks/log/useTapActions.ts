import { AccessibilityInfo } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import { useServices } from '@/lib/hooks/useServices';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { formatTapSubject } from '@/lib/rounds/tapSubject';
import { logRemainingHits } from '@/lib/services/logRemainingHits';
import { logReps, type LogRepsResult } from '@/lib/services/logReps';
import { clearCardReveals, enqueueCardReveals } from '@/stores/cardRevealStore';
import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';

import type { LogState } from './useLogState';
import { useLogStores } from './useLogStores';

export interface TapActions {
  logOutcome(targetId: string, outcome: Outcome): void;
  /** `expectedGroupIds` is for display only; the groups to log are read when the tap is saved. */
  finishRound(expectedGroupIds: string[]): void;
  undoLatestTap(): void;
  retryTaps(): void;
}

export function useTapActions(
  { allTargets, skillTag, exclusions }: LogState,
  onError: (error: unknown) => void,
): TapActions {
  const device = useDevice();
  const services = useServices();
  const folderId = useActiveFolder().id;
  const { labels } = useSettings();
  const { tapStore } = useLogStores();
  const skillId = skillTag?.id ?? null;

  function addTap(
    outcome: Outcome,
    targetIds: string[],
    writeReps: (tappedAt: Date) => Promise<LogRepsResult>,
  ): void {
    const tappedAt = services.getNow();

    async function saveReps(): Promise<Rep[]> {
      const { reps, newCards } = await writeReps(tappedAt);
      enqueueCardReveals(newCards);
      const loggedTargetIds = reps.map((rep) => rep.targetId);
      const subject = formatTapSubject(allTargets, loggedTargetIds);
      AccessibilityInfo.announceForAccessibility(`${labels[outcome]} logged for ${subject}`);
      return reps;
    }

    device.playHaptic(outcome);
    tapStore.getState().addTap({ outcome, targetIds, saveReps }).catch(onError);
  }

  return {
    logOutcome(targetId, outcome) {
      const entries = [{ targetId, outcome, skillId }];
      addTap(outcome, [targetId], (tappedAt) => logReps(services, { folderId, entries, tappedAt }));
    },

    finishRound(expectedGroupIds) {
      addTap('hit', expectedGroupIds, (tappedAt) =>
        logRemainingHits(services, { folderId, skillId, exclusions, tappedAt }),
      );
    },

    undoLatestTap() {
      device.playHaptic('selection');
      clearCardReveals();
      tapStore
        .getState()
        .undoLatestTap()
        .then(() => AccessibilityInfo.announceForAccessibility('Undone'), onError);
    },

    retryTaps() {
      tapStore.getState().saveTaps().catch(onError);
    },
  };
}
