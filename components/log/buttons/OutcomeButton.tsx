import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OUTCOME_CLASSES } from '@/components/log/outcomeClasses';
import { TapButton } from '@/components/log/TapButton';
import { useLogLayout } from '@/components/log/useLogLayout';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatNumber } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Outcome } from '@/types/outcome';

/** The longest label that fits one line at the full font size. */
const MAX_FULL_SIZE_LABEL_LENGTH = 13;

function getLabelSizeClass(label: string, isCompact: boolean): string {
  if (label.length > MAX_FULL_SIZE_LABEL_LENGTH) {
    return isCompact ? 'text-[18px]' : 'text-[23px]';
  }
  return isCompact ? 'text-[22px]' : 'text-[29px]';
}

interface OutcomeButtonProps {
  outcome: Outcome;
  count: number;
  onPress: () => void;
}

export function OutcomeButton({ outcome, count, onPress }: OutcomeButtonProps): ReactElement {
  const label = useSettings().labels[outcome];
  const { isCompact, outcomeButtonHeight } = useLogLayout();
  // Two lines of the label and the count must fit the button's fixed height.
  const maxFontScale = isCompact ? 1 : 1.2;

  return (
    <TapButton
      label={label}
      value={`${count} this session`}
      style={{ flex: 1, height: outcomeButtonHeight }}
      className={mergeClasses(
        'justify-between',
        isCompact ? 'rounded-[18px] px-3 py-2' : 'rounded-[22px] px-4 py-3',
        OUTCOME_CLASSES[outcome].fill,
      )}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between">
        <OutcomeIcon outcome={outcome} color="outcomeForeground" size={isCompact ? 24 : 34} />
        <Text
          variant="figure"
          className={mergeClasses('text-outcome-foreground', isCompact && 'text-[21px]')}
          maxFontSizeMultiplier={maxFontScale}
        >
          {formatNumber(count)}
        </Text>
      </View>
      <Text
        variant="figure"
        className={mergeClasses(
          'shrink text-outcome-foreground',
          getLabelSizeClass(label, isCompact),
        )}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </TapButton>
  );
}
