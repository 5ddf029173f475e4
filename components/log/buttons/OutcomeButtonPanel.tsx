import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TapStatusBar } from '@/components/log/status/TapStatusBar';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TapActions } from '@/lib/hooks/log/useTapActions';
import { getCountsForTarget } from '@/lib/stats/aggregates';
import { OUTCOMES } from '@/types/outcome';
import type { NamedTarget } from '@/types/target';

import { LiveCounter } from './LiveCounter';
import { OutcomeButton } from './OutcomeButton';
import { RecentRepTicks } from './RecentRepTicks';
import { SkillTagButton } from './SkillTagButton';

const BUTTON_ROWS = chunk(OUTCOMES, 2);

interface OutcomeButtonPanelProps {
  state: LogState;
  target: NamedTarget;
  actions: TapActions;
  onChangeSkillTag: () => void;
}

export function OutcomeButtonPanel({
  state,
  target,
  actions,
  onChangeSkillTag,
}: OutcomeButtonPanelProps): ReactElement {
  const counts = getCountsForTarget(state.openSession, target.id);
  return (
    <View className="px-4 pb-3">
      <View className="flex-row items-center gap-2 py-0.5">
        <LiveCounter name={target.displayName} counts={counts} />
        {state.skillTag ? (
          <SkillTagButton name={state.skillTag.displayName} onPress={onChangeSkillTag} />
        ) : (
          <RecentRepTicks reps={state.reps.filter((rep) => rep.targetId === target.id)} />
        )}
      </View>
      <View className="gap-2.5">
        <TapStatusBar state={state} actions={actions} />
        {BUTTON_ROWS.map((outcomes, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2.5">
            {outcomes.map((outcome) => (
              <OutcomeButton
                key={outcome}
                outcome={outcome}
                count={counts[outcome]}
                onPress={() => actions.logOutcome(target.id, outcome)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
