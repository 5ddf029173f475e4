import type { ReactElement } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { type Outcome, type OutcomeCounts, OUTCOMES } from '@/types/outcome';

import { FloorCell } from './FloorCell';

export const NAME_COLUMN_CLASS = 'w-[29%]';

interface FloorRowProps extends AccessibilityProps {
  name: string;
  counts: OutcomeCounts;
  /** The group's latest outcome in the current round. */
  roundOutcome?: Outcome;
  onLogOutcome: (outcome: Outcome) => void;
  onOpenMenu: () => void;
}

export function FloorRow({
  name,
  counts,
  roundOutcome,
  onLogOutcome,
  onOpenMenu,
  ...accessibilityProps
}: FloorRowProps): ReactElement {
  const repCount = countReps(counts);
  const summary =
    repCount === 0
      ? 'No reps yet'
      : `${formatHitRate(getHitRate(counts))} · ${formatCount(repCount, 'rep')}`;

  return (
    <View className="max-h-24 grow flex-row gap-1.5">
      <Pressable
        role="button"
        aria-label={`${name}, ${summary}`}
        accessibilityHint="Opens options for this group"
        className={mergeClasses(NAME_COLUMN_CLASS, 'justify-center active:opacity-60')}
        onPress={onOpenMenu}
        onLongPress={onOpenMenu}
        {...accessibilityProps}
      >
        <Text variant="label" className="text-[15px]" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        {/* One line, so that a longer figure cannot change the row's height under a finger. */}
        <Text
          variant="caption"
          className="text-[12px] tracking-tight"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {summary}
        </Text>
      </Pressable>
      {OUTCOMES.map((outcome) => (
        <FloorCell
          key={outcome}
          groupName={name}
          outcome={outcome}
          count={counts[outcome]}
          isRoundOutcome={outcome === roundOutcome}
          onPress={() => onLogOutcome(outcome)}
        />
      ))}
    </View>
  );
}
