import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { useLogLayout } from '@/components/log/useLogLayout';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/lib/device/DeviceContext';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TargetActions } from '@/lib/hooks/log/useTargetActions';
import { getCountsForTarget } from '@/lib/stats/aggregates';
import { getHitRate } from '@/lib/stats/outcomeCounts';
import { getTargetName } from '@/lib/text/names';

import { ArchivedTargetsLink } from './ArchivedTargetsLink';
import { getTargetAccessibilityProps } from './targetAccessibility';
import { AddTargetTile, TargetTile } from './TargetTile';

const ADD_TILE_KEY = 'add';
const LONG_PRESS_DELAY_MS = 400;
/** A half-width tile holds two lines of about 12 characters at the default font scale. */
const MAX_TWO_COLUMN_NAME_LENGTH = 24;
const MIN_TWO_COLUMN_TEXT_WIDTH = 320;
/** A longer list leaves no visible room for the hint under it. */
const MAX_TARGET_COUNT_WITH_HINT = 3;

interface TargetGridProps {
  state: LogState;
  actions: TargetActions;
  onOpenMenu: (targetId: string) => void;
}

/** A long press lifts a tile. Dragging it reorders the list, and releasing it in place opens its menu. */
export function TargetGrid({ state, actions, onOpenMenu }: TargetGridProps): ReactElement {
  const { kind, listedTargets, activeTarget, openSession } = state;
  const device = useDevice();
  const { textWidth } = useLogLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const fitsTwoColumns =
    textWidth >= MIN_TWO_COLUMN_TEXT_WIDTH &&
    listedTargets.every(({ displayName }) => displayName.length <= MAX_TWO_COLUMN_NAME_LENGTH);

  function handleDragEnd({
    key,
    fromIndex,
    toIndex,
    data,
  }: SortableGridDragEndParams<string>): void {
    if (fromIndex === toIndex) onOpenMenu(key);
    else actions.saveOrder(data.filter((tileKey) => tileKey !== ADD_TILE_KEY));
  }

  /** A new target is both active and last, so it may be below the visible rows. */
  function scrollToNewTarget(): void {
    if (listedTargets.length > 1 && activeTarget === listedTargets.at(-1)) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function renderTile({ item: targetId }: { item: string }): ReactElement {
    if (targetId === ADD_TILE_KEY) {
      return (
        <Sortable.Handle mode="fixed-order">
          <AddTargetTile kind={kind} />
        </Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle>
        <TargetTile
          name={getTargetName(listedTargets, targetId)}
          hitRate={getHitRate(getCountsForTarget(openSession, targetId))}
          isActive={targetId === activeTarget?.id}
          onPress={() => actions.selectTarget(targetId)}
          {...getTargetAccessibilityProps(targetId, actions, onOpenMenu)}
        />
      </Sortable.Handle>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={scrollToNewTarget}
    >
      <View className="px-4 pb-1 pt-3">
        <Sortable.Grid
          data={[...listedTargets.map(({ id }) => id), ADD_TILE_KEY]}
          renderItem={renderTile}
          columns={fitsTwoColumns ? 2 : 1}
          rowGap={8}
          columnGap={8}
          customHandle
          scrollableRef={scrollRef}
          autoScrollActivationOffset={24}
          dragActivationDelay={LONG_PRESS_DELAY_MS}
          activeItemScale={1.04}
          enableActiveItemSnap={false}
          onDragStart={() => device.playHaptic('selection')}
          onDragEnd={handleDragEnd}
        />
        <ArchivedTargetsLink state={state} />
        {listedTargets.length <= MAX_TARGET_COUNT_WITH_HINT && (
          <Text variant="caption" className="pt-2 text-center" maxFontSizeMultiplier={1.5}>
            Hold a {kind} to edit or move it
          </Text>
        )}
      </View>
    </Animated.ScrollView>
  );
}
