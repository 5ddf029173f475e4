import type { ReactElement, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/cards/face/CardFace';
import { CardText } from '@/components/cards/face/CardText';
import { getCardRadius } from '@/components/cards/face/dimensions';
import { FINISHES, PLATE_COLOR } from '@/components/cards/face/finishes';
import { Sparkles } from '@/components/cards/face/Sparkles';
import { Sunburst } from '@/components/cards/face/Sunburst';
import { type CardContent, STORY_IMAGE_SIZE } from '@/lib/cards/cardContent';

const BACKING_CARD_ANGLES = ['-5deg', '4deg'];
const SPARKLE_FIELD_TOPS_PX = [-790, 860];

/**
 * The exported picture. It is laid out at exactly STORY_IMAGE_SIZE in physical pixels, so a capture
 * does not resample it. The top and bottom stay clear of Instagram's story controls.
 */
export function StoryImage({
  content,
  ref,
}: {
  content: CardContent;
  ref: Ref<View>;
}): ReactElement {
  const finish = FINISHES[content.finish];
  const pointsPerPixel = 1 / PixelRatio.get();
  const cardWidth = 810 * pointsPerPixel;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.image,
        {
          width: STORY_IMAGE_SIZE.widthPx * pointsPerPixel,
          height: STORY_IMAGE_SIZE.heightPx * pointsPerPixel,
          gap: 52 * pointsPerPixel,
        },
      ]}
    >
      <Sunburst
        glowColor={finish.backdropGlowColor ?? finish.glowColor}
        backgroundColor={finish.backgroundColor}
      />
      {SPARKLE_FIELD_TOPS_PX.map((top) => (
        <View key={top} style={[styles.sparkleField, { top: top * pointsPerPixel }]}>
          <Sparkles color={finish.foregroundColor} />
        </View>
      ))}
      <CardText variant="display" size={112 * pointsPerPixel}>
        {content.storyHeading}
      </CardText>
      <View>
        {BACKING_CARD_ANGLES.map((angle) => (
          <View
            key={angle}
            style={[
              StyleSheet.absoluteFill,
              {
                opacity: 0.16,
                borderRadius: getCardRadius(cardWidth),
                backgroundColor: finish.foregroundColor,
                transform: [{ rotate: angle }],
              },
            ]}
          />
        ))}
        <CardFace content={content} width={cardWidth} />
      </View>
      <View style={styles.signature}>
        <CardText variant="display" size={56 * pointsPerPixel}>
          Backspot
        </CardText>
        <CardText variant="label" size={24 * pointsPerPixel} color={finish.foregroundColor}>
          Every rep counts
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PLATE_COLOR,
  },
  sparkleField: { position: 'absolute', width: '100%', aspectRatio: 1, opacity: 0.55 },
  signature: { alignItems: 'center' },
});
