import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { useHasProfile } from '@/lib/hooks/useSettings';

export default function WelcomeRoute(): ReactElement {
  const { joinCode } = useLocalSearchParams<{ joinCode?: string }>();
  const hasProfile = useHasProfile();

  // The profile comes from the form or from a backup restored in the modal above this screen.
  useFocusEffect(
    useCallback(() => {
      if (!hasProfile) return;
      router.replace('/');
      if (joinCode) router.push({ pathname: '/join', params: { code: joinCode } });
    }, [hasProfile, joinCode]),
  );

  return <WelcomeScreen isInvited={Boolean(joinCode)} />;
}
