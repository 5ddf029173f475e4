import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardText } from '@/components/cards/face/CardText';
import { getCardRadius, getCardUnit } from '@/components/cards/face/dimensions';
import { PLATE_COLOR } from '@/components/cards/face/finishes';
import { Sunburst } from '@/components/cards/face/Sunburst';
import { colorsByScheme } from '@/lib/theme/tokens';

const { primary, accent } = colorsByScheme.dark;

export function CardBack({ width }: { width: number }): ReactElement {
  const unit = getCardUnit(width);
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      style={{ borderRadius: getCardRadius(width), borderWidth: 3 * unit, borderColor: accent }}
    >
      <Sunburst glowColor={primary} backgroundColor={PLATE_COLOR} />
      <CardText variant="display" size={20 * unit}>
        Backspot
      </CardText>
    </View>
  );
}
