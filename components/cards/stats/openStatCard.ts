import { router } from 'expo-router';

import type { StatCardParams } from '@/lib/cards/statCardParams';

export function openStatCard(params: StatCardParams): void {
  router.navigate({ pathname: '/stat-card', params });
}
