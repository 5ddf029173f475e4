import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StatCardDetail } from '@/components/cards/stats/StatCardDetail';
import { CardNotFound } from '@/components/cards/viewer/CardNotFound';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { statCardParamsSchema } from '@/lib/cards/statCardParams';

export default function StatCardRoute(): ReactElement {
  const { data: params } = statCardParamsSchema.safeParse(useLocalSearchParams());
  return (
    <ModalFrame title="Stat card" scrollable={false}>
      {params ? <StatCardDetail params={params} /> : <CardNotFound />}
    </ModalFrame>
  );
}
