import { router } from 'expo-router';

export function openStatCard(sessionId: string): void {
  router.navigate({ pathname: '/stat-card', params: { kind: 'session', sessionId } });
}
