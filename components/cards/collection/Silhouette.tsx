import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PoseArt } from '@/components/cards/art/PoseArt';
import { FINISHES } from '@/components/cards/face/finishes';
import type { CardDefinition } from '@/lib/cards/catalog';
import { useThemeColors } from '@/lib/theme/useThemeColors';

/** A locked card's stunt, greyed out, with a lock in the colour of its rarity. */
export function Silhouette({
  card,
  lockSize,
}: {
  card: CardDefinition;
  lockSize: number;
}): ReactElement {
  const { mutedForeground } = useThemeColors();
  return (
    <View aria-hidden className="aspect-[6/5] w-full items-end">
      <View className="absolute inset-0 opacity-40">
        <PoseArt pose={card.pose} color={mutedForeground} />
      </View>
      <Lock size={lockSize} color={FINISHES[card.rarity].accentColor} />
    </View>
  );
}
