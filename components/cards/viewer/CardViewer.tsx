import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { CardGlow } from '@/components/cards/face/CardGlow';
import { CardActions } from '@/components/cards/viewer/CardActions';
import { StoryImage } from '@/components/cards/viewer/StoryImage';
import { TiltingCard } from '@/components/cards/viewer/TiltingCard';
import type { CardContent } from '@/lib/cards/cardContent';

import { CardContainer } from './CardContainer';

export function CardViewer({ content }: { content: CardContent }): ReactElement {
  const imageRef = useRef<View>(null);
  return (
    <View className="flex-1 overflow-hidden">
      {/* A capture needs a mounted, opaque view, so the story image sits behind the content. */}
      <View aria-hidden className="pointer-events-none absolute left-4 top-4">
        <StoryImage ref={imageRef} content={content} />
      </View>
      <View className="flex-1 bg-background">
        <CardContainer>
          {(cardWidth) => (
            <>
              <View className="absolute -inset-x-28 inset-y-0">
                <CardGlow finish={content.finish} />
              </View>
              <TiltingCard content={content} width={cardWidth} />
            </>
          )}
        </CardContainer>
        <CardActions imageRef={imageRef} />
      </View>
    </View>
  );
}
