import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PoseArt } from '@/components/cards/art/PoseArt';
import type { CardFaceProps } from '@/components/cards/face/CardFace';
import { CardText } from '@/components/cards/face/CardText';
import { getCardUnit } from '@/components/cards/face/dimensions';
import { FINISHES, PLATE_COLOR, PLATE_TEXT_COLOR } from '@/components/cards/face/finishes';
import { FoilLayer } from '@/components/cards/face/FoilLayer';
import { Sparkles } from '@/components/cards/face/Sparkles';
import { Sunburst } from '@/components/cards/face/Sunburst';

/** The picture above the title plate. It takes the height that the plate leaves. */
export function CardArtwork({ content, width, isCompact, tilt }: CardFaceProps): ReactElement {
  const finish = FINISHES[content.finish];
  const unit = getCardUnit(width);

  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (tilt?.x.get() ?? 0) * -4 * unit },
      { translateY: (tilt?.y.get() ?? 0) * -4 * unit },
    ],
  }));

  return (
    <View style={{ flex: 1 }}>
      <Sunburst
        glowColor={finish.glowColor}
        backgroundColor={finish.backgroundColor}
        hasCrosshatch={finish.hasCrosshatch}
      />
      {finish.foilBands.map((band, index) => (
        <FoilLayer key={index} band={band} cardWidth={width} tilt={tilt} />
      ))}
      {finish.sparkleCount > 0 && (
        <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
          <Sparkles count={finish.sparkleCount} color={PLATE_TEXT_COLOR} />
        </Animated.View>
      )}
      <View style={[StyleSheet.absoluteFill, { top: 15 * unit }]}>
        <PoseArt pose={content.pose} color={finish.foregroundColor} />
      </View>
      <View style={[styles.topRow, { paddingHorizontal: 5 * unit, paddingTop: 3 * unit }]}>
        <View>
          <CardText variant="display" size={(content.headline.length > 3 ? 13.5 : 16) * unit}>
            {content.headline}
          </CardText>
          {!isCompact && content.headlineCaption !== undefined && (
            <CardText variant="label" size={3.2 * unit} style={{ marginTop: -1.5 * unit }}>
              {content.headlineCaption}
            </CardText>
          )}
        </View>
        {!isCompact && (
          <View
            style={{
              marginTop: 2 * unit,
              paddingHorizontal: 3 * unit,
              paddingVertical: 1.3 * unit,
              borderRadius: 4 * unit,
              backgroundColor: finish.foregroundColor,
            }}
          >
            <CardText
              variant="label"
              size={3.4 * unit}
              color={PLATE_COLOR}
              style={styles.badgeText}
            >
              {content.badge}
            </CardText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeText: { textAlign: 'center' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
