import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Defers a join link until first launch is completed; Welcome then opens Join with the code. */
export function RedirectToWelcome({ joinCode }: { joinCode?: string }): null {
  useFocusEffect(
    useCallback(() => router.dismissTo({ pathname: '/welcome', params: { joinCode } }), [joinCode]),
  );
  return null;
}
