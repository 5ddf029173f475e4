import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { LogState } from '@/lib/hooks/log/useLogState';

import { selectArchivedTargets } from './selectArchivedTargets';

export function ArchivedTargetsLink({ state }: { state: LogState }): ReactElement | null {
  const archivedCount = selectArchivedTargets(state.allTargets, state.kind).length;
  if (archivedCount === 0) return null;
  return (
    <Button
      label={`Archived (${archivedCount})`}
      icon={Archive}
      variant="link"
      size="compact"
      onPress={() => router.navigate('/archived-targets')}
    />
  );
}
