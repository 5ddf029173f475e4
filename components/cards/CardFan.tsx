import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardFace } from '@/components/cards/face/CardFace';
import { CARD_CATALOG } from '@/lib/cards/catalog';
import { createMilestoneContent } from '@/lib/cards/milestoneContent';
import { DEFAULT_LABELS } from '@/types/profile';

/** From back to front. `side` is -1 for the left card, 1 for the right and 0 for the middle. */
const FAN_CARDS = [
  { cardId: 'totalReps-500', side: -1 },
  { cardId: 'hitStreak-15', side: 1 },
  { cardId: 'hitStreak-25', side: 0 },
].flatMap(({ cardId, side }) =>
  CARD_CATALOG.filter((card) => card.id === cardId).map((card) => ({
    side,
    content: createMilestoneContent({ card }, DEFAULT_LABELS),
  })),
);

/** A decorative fan of three cards, about 2.5 times as wide and 1.6 times as high as `cardWidth`. */
export function CardFan({ cardWidth }: { cardWidth: number }): ReactElement {
  return (
    <View aria-hidden className="items-center self-stretch" style={{ height: cardWidth * 1.56 }}>
      {FAN_CARDS.map(({ content, side }) => (
        <View
          key={side}
          style={{
            position: 'absolute',
            transform: [
              { translateX: side * cardWidth * 0.66 },
              { translateY: Math.abs(side) * cardWidth * 0.13 },
              { rotate: `${side * 12}deg` },
              { scale: side === 0 ? 1 : 0.88 },
            ],
          }}
        >
          <CardFace content={content} width={cardWidth} isCompact />
        </View>
      ))}
    </View>
  );
}
