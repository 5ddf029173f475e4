import type { ReactElement } from 'react';

import { TapButton } from '@/components/log/TapButton';
import { useLogLayout } from '@/components/log/useLogLayout';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/lib/hooks/useSettings';
import type { Round } from '@/lib/rounds/currentRound';
import { formatRoundButtonCaption, formatRoundButtonTitle } from '@/lib/rounds/roundButtonText';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface RoundButtonProps {
  round: Round;
  onPress: () => void;
}

export function RoundButton({ round, onPress }: RoundButtonProps): ReactElement {
  const { labels } = useSettings();
  const { isCompact, roundButtonHeight } = useLogLayout();
  const title = formatRoundButtonTitle(round, labels);
  const caption = formatRoundButtonCaption(round, labels);
  // The title and two lines of the caption must fit the button's fixed height.
  const maxFontScale = isCompact ? 1 : 1.2;

  return (
    <TapButton
      label={title}
      value={caption}
      disabled={round.remainingGroupIds.length === 0}
      style={{ height: roundButtonHeight }}
      className="items-center justify-center rounded-[22px] bg-hit-fill px-3"
      onPress={onPress}
    >
      <Text
        variant="figure"
        className={mergeClasses(
          'text-outcome-foreground',
          isCompact ? 'text-[26px]' : 'text-[34px]',
        )}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {title}
      </Text>
      <Text
        variant="label"
        className={mergeClasses(
          'text-center text-outcome-foreground',
          isCompact ? 'text-[12px]' : 'text-[13px]',
        )}
        maxFontSizeMultiplier={maxFontScale}
      >
        {caption}
      </Text>
    </TapButton>
  );
}
