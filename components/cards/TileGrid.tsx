import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { CardFace } from '@/components/cards/face/CardFace';
import { CARD_ASPECT_RATIO } from '@/components/cards/face/dimensions';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { type CardContent, describeCard } from '@/lib/cards/cardContent';
import { SCREEN_PADDING } from '@/lib/theme/dimensions';

const TILE_GAP = 8;
const SKELETON_TILE_COUNT = 9;
/** Above this font scale, a tile's text no longer fits a third of the screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

export function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  return Math.floor((width - 2 * SCREEN_PADDING - (columnCount - 1) * TILE_GAP) / columnCount);
}

export function TileGrid({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View className="gap-2.5 pb-2">
      {title !== undefined && (
        <Text role="heading" variant="overline">
          {title}
        </Text>
      )}
      {/* The extra point of width keeps pixel rounding from wrapping the last column. */}
      <View className="-mr-px flex-row flex-wrap" style={{ gap: TILE_GAP }}>
        {children}
      </View>
    </View>
  );
}

export function CardTile({
  content,
  onPress,
}: {
  content: CardContent;
  onPress: () => void;
}): ReactElement {
  const width = useTileWidth();
  return (
    <Pressable
      role="button"
      aria-label={describeCard(content)}
      className="active:opacity-70"
      onPress={onPress}
    >
      <CardFace content={content} width={width} isCompact />
    </Pressable>
  );
}

export function TileGridSkeleton(): ReactElement {
  const width = useTileWidth();
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="h-4 w-16" />
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            className="rounded-lg"
            style={{ width, height: width / CARD_ASPECT_RATIO }}
          />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}
