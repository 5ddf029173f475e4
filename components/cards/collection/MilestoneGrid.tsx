import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EarnedCardTile, LockedCardTile } from '@/components/cards/collection/CardTiles';
import { FirstCardPrompt } from '@/components/cards/collection/FirstCardPrompt';
import { CARD_ASPECT_RATIO } from '@/components/cards/face/dimensions';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CardCollection } from '@/lib/cards/collection';

const SCREEN_PADDING = 16;
const TILE_GAP = 8;
const SKELETON_TILE_COUNT = 9;
/** Above this font scale, a goal no longer fits a third of the screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  return Math.floor((width - 2 * SCREEN_PADDING - (columnCount - 1) * TILE_GAP) / columnCount);
}

function TileRows({ children }: PropsWithChildren): ReactElement {
  // The extra point of width keeps pixel rounding from wrapping the last column.
  return (
    <View className="-mr-px flex-row flex-wrap pb-2" style={{ gap: TILE_GAP }}>
      {children}
    </View>
  );
}

export function MilestoneGrid({
  collection: { earned, locked },
}: {
  collection: CardCollection;
}): ReactElement {
  const width = useTileWidth();
  return (
    <>
      {earned.length === 0 ? (
        <FirstCardPrompt />
      ) : (
        <>
          <Text role="heading" variant="overline">
            Earned
          </Text>
          <TileRows>
            {earned.map((entry) => (
              <EarnedCardTile key={entry.card.id} collectedCard={entry} width={width} />
            ))}
          </TileRows>
        </>
      )}
      {locked.length > 0 && (
        <>
          <Text role="heading" variant="overline">
            Up next
          </Text>
          <TileRows>
            {locked.map((entry) => (
              <LockedCardTile key={entry.card.id} lockedCard={entry} width={width} />
            ))}
          </TileRows>
        </>
      )}
    </>
  );
}

export function MilestoneGridSkeleton(): ReactElement {
  const width = useTileWidth();
  return (
    <SkeletonGroup>
      <Skeleton className="h-4 w-16" />
      <TileRows>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            className="rounded-lg"
            style={{ width, height: width / CARD_ASPECT_RATIO }}
          />
        ))}
      </TileRows>
    </SkeletonGroup>
  );
}
