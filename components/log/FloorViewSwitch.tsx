import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';

import { useShowError } from '@/components/layout/useShowError';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useSettings } from '@/lib/hooks/useSettings';
import { updateProfile } from '@/lib/services/profile';

export function FloorViewSwitch({ showsLabel }: { showsLabel: boolean }): ReactElement {
  const { isFloorViewEnabled } = useSettings();
  const showError = useShowError();
  const { mutate: saveProfile } = useServiceMutation(updateProfile);
  const props = {
    role: 'switch',
    'aria-checked': isFloorViewEnabled,
    label: 'Floor view',
    icon: isFloorViewEnabled ? LayoutGrid : Rows3,
    onPress: () => saveProfile({ isFloorViewEnabled: !isFloorViewEnabled }, { onError: showError }),
  } as const;
  return showsLabel ? (
    <Button {...props} variant="secondary" size="compact" />
  ) : (
    <IconButton {...props} variant="filled" />
  );
}
