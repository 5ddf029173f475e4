import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardReveal } from '@/components/cards/CardReveal';
import { useShowError } from '@/components/layout/useShowError';
import { useKeepScreenAwake } from '@/lib/hooks/log/useKeepScreenAwake';
import { useLogState } from '@/lib/hooks/log/useLogState';
import { useTapActions } from '@/lib/hooks/log/useTapActions';
import { useTargetActions } from '@/lib/hooks/log/useTargetActions';
import { useSettings } from '@/lib/hooks/useSettings';
import type { LogSnapshot } from '@/lib/services/logSnapshot';

import { OutcomeButtonPanel } from './buttons/OutcomeButtonPanel';
import { FloorPanel } from './floor/FloorPanel';
import { FloorViewSwitch } from './FloorViewSwitch';
import { LogTitleBar } from './LogTitleBar';
import { OutcomeFlash } from './status/OutcomeFlash';
import { NoTargetsState } from './targets/NoTargetsState';
import { SkillTagBar } from './targets/SkillTagBar';
import { SkillTagSheet } from './targets/SkillTagSheet';
import { TargetGrid } from './targets/TargetGrid';
import { TargetMenu } from './targets/TargetMenu';

export function LogContent({ snapshot }: { snapshot: LogSnapshot }): ReactElement {
  const state = useLogState(snapshot);
  const showError = useShowError();
  const tapActions = useTapActions(state, showError);
  const targetActions = useTargetActions(state, showError);
  const { isFloorViewEnabled } = useSettings();
  const [menuTargetId, setMenuTargetId] = useState<string | null>(null);
  const [isSkillTagSheetOpen, setIsSkillTagSheetOpen] = useState(false);
  useKeepScreenAwake(state.openSession !== null);

  const { activeTarget } = state;
  const hasGroups = state.kind === 'group' && activeTarget !== null;
  const isFloorView = hasGroups && isFloorViewEnabled;
  const isButtonView = activeTarget !== null && !isFloorView;
  const openSkillTagSheet = (): void => setIsSkillTagSheetOpen(true);

  return (
    <View className="flex-1">
      <OutcomeFlash />
      {/* A card reveal stays inside this view, which holds no outcome button, cell or Undo. */}
      <View className={isFloorView ? undefined : 'flex-1'}>
        <LogTitleBar
          viewSwitch={
            hasGroups && <FloorViewSwitch showsLabel={isButtonView && !state.openSession} />
          }
        />
        {activeTarget === null && <NoTargetsState state={state} />}
        {isButtonView && (
          <TargetGrid state={state} actions={targetActions} onOpenMenu={setMenuTargetId} />
        )}
        {isFloorView && (
          <SkillTagBar state={state} actions={targetActions} onOpenMenu={setMenuTargetId} />
        )}
        {/* A coach's next tap is usually on another group's tile. */}
        <CardReveal isLimitedToTitleBar={hasGroups && isButtonView} />
      </View>
      {isButtonView && (
        <OutcomeButtonPanel
          state={state}
          target={activeTarget}
          actions={tapActions}
          onChangeSkillTag={openSkillTagSheet}
        />
      )}
      {isFloorView && (
        <FloorPanel
          state={state}
          tapActions={tapActions}
          targetActions={targetActions}
          onOpenMenu={setMenuTargetId}
        />
      )}
      <TargetMenu
        state={state}
        target={state.allTargets.find(({ id }) => id === menuTargetId)}
        actions={targetActions}
        isFloorView={isFloorView}
        onChangeSkillTag={openSkillTagSheet}
        onClose={() => setMenuTargetId(null)}
      />
      {isSkillTagSheetOpen && (
        <SkillTagSheet
          state={state}
          actions={targetActions}
          onClose={() => setIsSkillTagSheetOpen(false)}
        />
      )}
    </View>
  );
}
