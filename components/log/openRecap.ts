import { router } from 'expo-router';

export function openRecap(sessionId: string): void {
  router.navigate(`/session/${sessionId}?recap=1`);
}
