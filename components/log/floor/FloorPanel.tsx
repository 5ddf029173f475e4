import { router } from 'expo-router';
import partition from 'lodash/partition';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { TapStatusBar } from '@/components/log/status/TapStatusBar';
import { ArchivedTargetsLink } from '@/components/log/targets/ArchivedTargetsLink';
import { getTargetAccessibilityProps } from '@/components/log/targets/targetAccessibility';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TapActions } from '@/lib/hooks/log/useTapActions';
import type { TargetActions } from '@/lib/hooks/log/useTargetActions';
import { getCurrentRound } from '@/lib/rounds/currentRound';
import { getCountsForTarget } from '@/lib/stats/aggregates';

import { ExcludedGroupRow } from './ExcludedGroupRow';
import { FloorHeadingRow } from './FloorHeadingRow';
import { FloorRow } from './FloorRow';
import { RoundButton } from './RoundButton';

interface FloorPanelProps {
  state: LogState;
  tapActions: TapActions;
  targetActions: TargetActions;
  onOpenMenu: (groupId: string) => void;
}

export function FloorPanel({
  state,
  tapActions,
  targetActions,
  onOpenMenu,
}: FloorPanelProps): ReactElement {
  const round = getCurrentRound(state.reps, state.allTargets, state.exclusions);
  const [excludedGroups, floorGroups] = partition(state.listedTargets, ({ id }) =>
    state.excludedGroupIds.includes(id),
  );

  return (
    <View className="flex-1">
      <FloorHeadingRow roundNumber={round.number} />
      {/* Gesture Handler's scroll view cancels a cell's press when a scroll starts on it. */}
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-1.5 px-4">
          {floorGroups.map((group) => (
            <FloorRow
              key={group.id}
              name={group.displayName}
              counts={getCountsForTarget(state.openSession, group.id)}
              roundOutcome={round.outcomeByGroupId.get(group.id)}
              onLogOutcome={(outcome) => tapActions.logOutcome(group.id, outcome)}
              onOpenMenu={() => onOpenMenu(group.id)}
              {...getTargetAccessibilityProps(group.id, targetActions, onOpenMenu)}
            />
          ))}
          {excludedGroups.map((group) => (
            <ExcludedGroupRow
              key={group.id}
              name={group.displayName}
              onInclude={() => targetActions.toggleGroupExclusion(group.id)}
            />
          ))}
          <View className="-mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
            <Button
              label="Add group"
              icon={Plus}
              variant="link"
              size="compact"
              onPress={() => router.navigate('/target-editor?kind=group')}
            />
            <Text variant="caption" className="text-xs" maxFontSizeMultiplier={1.3}>
              Tap a name to leave it out
            </Text>
            <ArchivedTargetsLink state={state} />
          </View>
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pb-3 pt-1">
        <TapStatusBar state={state} actions={tapActions} />
        <RoundButton
          round={round}
          onPress={() => tapActions.finishRound(round.remainingGroupIds)}
        />
      </View>
    </View>
  );
}
