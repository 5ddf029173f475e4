import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { CenteredScreen } from './CenteredScreen';

export function LoadingScreen(): ReactElement {
  const colors = useThemeColors();
  return (
    <CenteredScreen>
      <SkeletonGroup className="items-center">
        <Text variant="wordmark">Backspot</Text>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </SkeletonGroup>
    </CenteredScreen>
  );
}
