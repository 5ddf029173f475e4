import type { ReactElement } from 'react';

import { OUTCOME_CLASSES } from '@/components/log/outcomeClasses';
import { TapButton } from '@/components/log/TapButton';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/lib/hooks/useSettings';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Outcome } from '@/types/outcome';

interface FloorCellProps {
  groupName: string;
  outcome: Outcome;
  count: number;
  isRoundOutcome: boolean;
  onPress: () => void;
}

export function FloorCell({
  groupName,
  outcome,
  count,
  isRoundOutcome,
  onPress,
}: FloorCellProps): ReactElement {
  const { labels } = useSettings();
  const { fill, tint, text } = OUTCOME_CLASSES[outcome];
  return (
    <TapButton
      label={`${labels[outcome]}, ${groupName}`}
      value={`${count} this session`}
      selected={isRoundOutcome}
      style={{ flex: 1 }}
      className={mergeClasses(
        'min-h-11 items-center justify-center rounded-[14px]',
        isRoundOutcome ? fill : tint,
      )}
      onPress={onPress}
    >
      <OutcomeIcon
        outcome={outcome}
        color={isRoundOutcome ? 'outcomeForeground' : undefined}
        size={18}
      />
      <Text
        variant="figure"
        className={mergeClasses('text-[20px]', isRoundOutcome ? 'text-outcome-foreground' : text)}
      >
        {count}
      </Text>
    </TapButton>
  );
}
