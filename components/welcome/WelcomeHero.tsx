import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { Text } from '@/components/ui/text';
import { COMPACT_WINDOW_HEIGHT } from '@/lib/theme/dimensions';
import { mergeClasses } from '@/lib/theme/mergeClasses';

/** The height that the safe areas, the wordmark and the form take. */
const RESERVED_HEIGHT = 450;

export function WelcomeHero(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const cardWidth = Math.round(clamp((height - RESERVED_HEIGHT) / 3, 56, width / 3));
  return (
    <View className={mergeClasses('grow items-center justify-center', !isCompact && 'gap-4 pb-2')}>
      <CardFan cardWidth={cardWidth} />
      <View className="self-stretch">
        <Text
          role="heading"
          variant="wordmark"
          className={mergeClasses('text-center', isCompact && 'text-[34px]')}
        >
          Backspot
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          className="text-center text-muted-foreground"
          maxFontSizeMultiplier={1.3}
        >
          One tap a rep. See what’s ready to compete.
        </Text>
      </View>
    </View>
  );
}
