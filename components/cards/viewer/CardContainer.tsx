import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/components/cards/face/dimensions';

/** The fraction of the container that the card covers. The rest is room for its corners to tilt into. */
const FILL_RATIO = 0.87;
const MAX_CARD_WIDTH = 420;

/** Fills the free space and passes `children` the card width that fits, or null before layout. */
export function CardContainer({
  children,
}: {
  children: (cardWidth: number | null) => ReactNode;
}): ReactElement {
  const [cardWidth, setCardWidth] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const fittingWidth = Math.floor(
      Math.min(layout.width, layout.height * CARD_ASPECT_RATIO) * FILL_RATIO,
    );
    setCardWidth(fittingWidth > 0 ? Math.min(fittingWidth, MAX_CARD_WIDTH) : null);
  }

  return (
    <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {children(cardWidth)}
    </View>
  );
}
