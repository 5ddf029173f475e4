import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import { OUTCOMES, type OutcomeCounts } from '@/types/outcome';

interface OutcomeBarProps {
  counts: OutcomeCounts;
  className?: string;
}

/** The outcome mix as one stacked bar. It is decorative: show the figures as text beside it. */
export function OutcomeBar({ counts, className }: OutcomeBarProps): ReactElement {
  const colors = useThemeColors();
  const loggedOutcomes = OUTCOMES.filter((outcome) => counts[outcome] > 0);
  return (
    <View aria-hidden className={mergeClasses('h-1.5 flex-row gap-0.5', className)}>
      {loggedOutcomes.length === 0 && <View className="flex-1 rounded bg-muted" />}
      {loggedOutcomes.map((outcome) => (
        <View
          key={outcome}
          className="min-w-1 rounded"
          style={{ flex: counts[outcome], backgroundColor: colors[outcomeTokens[outcome].fill] }}
        />
      ))}
    </View>
  );
}
