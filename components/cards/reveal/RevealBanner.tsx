import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/components/cards/face/dimensions';
import { FINISHES, PLATE_TEXT_COLOR } from '@/components/cards/face/finishes';
import { Sunburst } from '@/components/cards/face/Sunburst';
import { FlippingCard } from '@/components/cards/reveal/FlippingCard';
import { Text } from '@/components/ui/text';
import type { CardContent } from '@/lib/cards/cardContent';

/** Below this height there is room for two lines only. */
const SLIM_BANNER_HEIGHT = 80;
/** Below this height there is no room for the hint line or for enlarged text. */
const COMPACT_BANNER_HEIGHT = 136;
const LARGE_BANNER_HEIGHT = 176;

interface RevealBannerProps {
  content: CardContent;
  label: string;
  height: number;
  /** The number of cards waiting behind this one. */
  queuedCount: number;
  onOpen: () => void;
  onDismiss: () => void;
}

export function RevealBanner({
  content,
  label,
  height,
  queuedCount,
  onOpen,
  onDismiss,
}: RevealBannerProps): ReactElement {
  const { glowColor, backdropGlowColor, backgroundColor, foregroundColor, accentColor } =
    FINISHES[content.finish];
  const isSlim = height < SLIM_BANNER_HEIGHT;
  const isCompact = height < COMPACT_BANNER_HEIGHT;
  const maxFontScale = isCompact ? 1 : 1.2;

  return (
    <View
      className="overflow-hidden rounded-[20px] border"
      style={{ height, backgroundColor, borderColor: accentColor }}
    >
      <View className="absolute inset-y-0 -left-2/3 right-0 opacity-70">
        <Sunburst glowColor={backdropGlowColor ?? glowColor} backgroundColor={backgroundColor} />
      </View>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint="Opens the card"
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-4 px-4 active:opacity-80"
      >
        <FlippingCard content={content} width={height * 0.82 * CARD_ASPECT_RATIO} />
        <View className={isSlim ? 'flex-1 pr-6' : 'flex-1'}>
          {!isSlim && (
            <Text
              variant="overline"
              className="text-[12px]"
              maxFontSizeMultiplier={maxFontScale}
              style={{ color: foregroundColor }}
            >
              New card
            </Text>
          )}
          <Text
            variant="wordmark"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            adjustsFontSizeToFit
            className={
              height < LARGE_BANNER_HEIGHT ? 'text-[26px] text-white' : 'text-[32px] text-white'
            }
          >
            {content.title}
          </Text>
          <Text
            maxFontSizeMultiplier={maxFontScale}
            numberOfLines={isSlim ? 1 : undefined}
            className="font-medium text-[13px] text-white"
          >
            {isSlim ? `New card · ${content.subtitle}` : content.subtitle}
          </Text>
          {!isCompact && (
            <Text
              maxFontSizeMultiplier={maxFontScale}
              className="mt-2 font-medium text-[12px]"
              style={{ color: foregroundColor }}
            >
              {queuedCount > 0 ? `Tap to view · ${queuedCount} more` : 'Tap to view'}
            </Text>
          )}
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss new card"
        onPress={onDismiss}
        className="absolute right-0 top-1 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <X size={18} color={PLATE_TEXT_COLOR} />
      </Pressable>
    </View>
  );
}
