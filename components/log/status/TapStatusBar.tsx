import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLatestTap } from '@/lib/hooks/log/useLatestTap';
import type { LogState } from '@/lib/hooks/log/useLogState';
import { useLogStores } from '@/lib/hooks/log/useLogStores';
import type { TapActions } from '@/lib/hooks/log/useTapActions';

import { LastRepBar } from './LastRepBar';
import { NoSessionBar } from './NoSessionBar';
import { UndoBar } from './UndoBar';
import { UnsavedTapsBar } from './UnsavedTapsBar';

interface TapStatusBarProps {
  state: LogState;
  actions: TapActions;
}

export function TapStatusBar({ state, actions }: TapStatusBarProps): ReactElement {
  const { allTargets, openSession, reps } = state;
  const latestTap = useLatestTap();
  const failedTapCount = useStore(useLogStores().tapStore, ({ hasSaveFailed, unsavedTaps }) =>
    hasSaveFailed ? unsavedTaps.length : 0,
  );
  const lastRep = reps.at(-1);

  if (failedTapCount > 0) {
    return (
      <UnsavedTapsBar
        tapCount={failedTapCount}
        canUndo={latestTap?.status === 'undoable'}
        onRetry={actions.retryTaps}
        onUndo={actions.undoLatestTap}
      />
    );
  }
  if (latestTap) {
    return <UndoBar latestTap={latestTap} targets={allTargets} onUndo={actions.undoLatestTap} />;
  }
  if (openSession && lastRep) {
    return <LastRepBar rep={lastRep} sessionId={openSession.id} targets={allTargets} />;
  }
  return <NoSessionBar />;
}
