import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinScreen } from '@/components/folders/join/JoinScreen';
import { RedirectToWelcome } from '@/components/welcome/RedirectToWelcome';
import { useHasProfile } from '@/lib/hooks/useSettings';

export default function JoinRoute(): ReactElement {
  // A link that repeats the parameter gives an array.
  const code = String(useLocalSearchParams().code ?? '');
  const hasProfile = useHasProfile();
  if (!hasProfile) return <RedirectToWelcome joinCode={code} />;
  // The key resets the form when another link arrives while this route is open.
  return <JoinScreen key={code} initialCode={code} />;
}
