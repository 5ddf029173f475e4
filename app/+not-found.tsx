import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/layout/CenteredScreen';
import { EmptyState } from '@/components/ui/empty-state';
import { useHasProfile } from '@/lib/hooks/useSettings';

export default function NotFoundRoute(): ReactElement {
  const homePath = useHasProfile() ? '/' : '/welcome';
  return (
    <CenteredScreen>
      <EmptyState
        icon={Unlink}
        title="That link doesn’t work"
        message="It may be cut off or out of date. If it was an invite, ask for the 6-character join code."
        action={{ label: 'Open Backspot', onPress: () => router.dismissTo(homePath) }}
      />
    </CenteredScreen>
  );
}
