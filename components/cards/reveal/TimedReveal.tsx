import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FACE_UP_DELAY_MS } from '@/components/cards/reveal/FlippingCard';
import { RevealBanner } from '@/components/cards/reveal/RevealBanner';
import type { CollectedCard } from '@/lib/cards/collection';
import { createMilestoneContent } from '@/lib/cards/milestoneContent';
import { useDevice } from '@/lib/device/DeviceContext';
import { useSettings } from '@/lib/hooks/useSettings';
import { dismissCardReveal } from '@/stores/cardRevealStore';

const REVEAL_DURATION_MS = 5000;

interface TimedRevealProps {
  collectedCard: CollectedCard;
  queuedCount: number;
  height: number;
}

/** One card's turn on screen. Its haptic and announcement wait until the rep's own are over. */
export function TimedReveal({
  collectedCard,
  queuedCount,
  height,
}: TimedRevealProps): ReactElement {
  const device = useDevice();
  const content = createMilestoneContent(collectedCard, useSettings().labels);
  const cardId = collectedCard.card.id;
  const label = `New card: ${content.title}, ${content.badge}, ${content.subtitle}`;

  useEffect(() => {
    const faceUpTimer = setTimeout(() => {
      device.playHaptic('card_earned');
      AccessibilityInfo.announceForAccessibility(label);
    }, FACE_UP_DELAY_MS);
    const dismissTimer = setTimeout(() => dismissCardReveal(cardId), REVEAL_DURATION_MS);
    return () => {
      clearTimeout(faceUpTimer);
      clearTimeout(dismissTimer);
    };
  }, [cardId, device, label]);

  function openCard(): void {
    dismissCardReveal(cardId);
    router.navigate(`/card/${cardId}`);
  }

  return (
    <Animated.View entering={FadeIn.duration(160)}>
      <RevealBanner
        content={content}
        label={label}
        height={height}
        queuedCount={queuedCount}
        onOpen={openCard}
        onDismiss={() => dismissCardReveal(cardId)}
      />
    </Animated.View>
  );
}
