import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MilestoneCardDetail } from '@/components/cards/collection/MilestoneCardDetail';
import { ModalFrame } from '@/components/layout/ModalFrame';

export default function CardRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return (
    <ModalFrame title="Milestone card" scrollable={false}>
      <MilestoneCardDetail cardId={cardId} />
    </ModalFrame>
  );
}
