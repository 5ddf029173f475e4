import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardArtwork } from '@/components/cards/face/CardArtwork';
import { CardPlate, CompactCardPlate } from '@/components/cards/face/CardPlate';
import { CARD_ASPECT_RATIO, getCardRadius, getCardUnit } from '@/components/cards/face/dimensions';
import { FINISHES, GLARE_BAND, PLATE_COLOR } from '@/components/cards/face/finishes';
import { FoilLayer } from '@/components/cards/face/FoilLayer';
import type { CardContent } from '@/lib/cards/cardContent';
import type { AnimatedTilt } from '@/lib/hooks/cards/useCardTilt';

export interface CardFaceProps {
  content: CardContent;
  width: number;
  /** Shows only the text that is legible on a thumbnail. */
  isCompact?: boolean;
  /** Slides the foil and the glare. Without it they stay at their resting position. */
  tilt?: AnimatedTilt;
}

export function CardFace(props: CardFaceProps): ReactElement {
  const { content, width, isCompact, tilt } = props;
  const finish = FINISHES[content.finish];
  const unit = getCardUnit(width);
  const radius = getCardRadius(width);
  const frameWidth = 2.8 * unit;
  const Plate = isCompact ? CompactCardPlate : CardPlate;

  return (
    <LinearGradient
      colors={finish.frameColors}
      start={[0, 0]}
      end={[1, 1]}
      style={{
        width,
        height: width / CARD_ASPECT_RATIO,
        padding: frameWidth,
        borderRadius: radius,
        overflow: 'hidden',
      }}
    >
      <View
        style={{
          flex: 1,
          overflow: 'hidden',
          borderRadius: radius - frameWidth,
          backgroundColor: PLATE_COLOR,
        }}
      >
        <CardArtwork {...props} />
        <View style={{ height: 0.6 * unit, backgroundColor: finish.foregroundColor }} />
        <Plate content={content} unit={unit} />
        <FoilLayer band={GLARE_BAND} cardWidth={width} tilt={tilt} />
      </View>
    </LinearGradient>
  );
}
