import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { useLatestTap } from '@/lib/hooks/log/useLatestTap';
import type { LogState } from '@/lib/hooks/log/useLogState';
import { useLogStores } from '@/lib/hooks/log/useLogStores';
import type { TapActions } from '@/lib/hooks/log/useTapActions';

import { LastRepBar } from './LastRepBar';
import { StatusRow } from './StatusRow';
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
  return (
    <StatusRow
      className="border border-border"
      icon={<Icon as={Pointer} color="accent" size={18} />}
    >
      Your first tap starts the session
    </StatusRow>
  );
}
