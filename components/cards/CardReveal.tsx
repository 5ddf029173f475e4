import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TimedReveal } from '@/components/cards/reveal/TimedReveal';
import { isCardHidden } from '@/lib/cards/collection';
import { useSettings } from '@/lib/hooks/useSettings';
import { clearCardReveals, dismissCardReveal, useCardRevealStore } from '@/stores/cardRevealStore';

const MAX_HEIGHT_TO_WIDTH_RATIO = 0.48;
const TITLE_BAR_HEIGHT = 56;

interface CardRevealProps {
  /** Keeps the banner off the content under the title bar. */
  isLimitedToTitleBar: boolean;
}

/**
 * Shows newly earned cards one at a time. It never draws outside its parent, and only the banner
 * takes touches. The queue waits while another screen has focus and is emptied on unmount.
 */
export const CardReveal = memo(function CardReveal({
  isLimitedToTitleBar,
}: CardRevealProps): ReactElement {
  const { hideDubiousCards } = useSettings();
  const isFocused = useIsFocused();
  const queue = useCardRevealStore((state) => state.queue);
  const { width } = useWindowDimensions();
  const maxHeight = isLimitedToTitleBar ? TITLE_BAR_HEIGHT : width * MAX_HEIGHT_TO_WIDTH_RATIO;
  const [availableHeight, setAvailableHeight] = useState(maxHeight);

  useEffect(() => clearCardReveals, []);
  useEffect(() => {
    for (const { card } of queue) {
      if (isCardHidden(card, hideDubiousCards)) dismissCardReveal(card.id);
    }
  }, [queue, hideDubiousCards]);

  const [currentCard, ...queuedCards] = queue.filter(
    ({ card }) => !isCardHidden(card, hideDubiousCards),
  );

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-2 bottom-1 top-0"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {isFocused && currentCard && (
        <TimedReveal
          key={currentCard.card.id}
          collectedCard={currentCard}
          queuedCount={queuedCards.length}
          height={Math.min(availableHeight, maxHeight)}
        />
      )}
    </View>
  );
});
