import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';

import { useShowError } from '@/components/layout/useShowError';
import { IconButton } from '@/components/ui/icon-button';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useSettings } from '@/lib/hooks/useSettings';
import { updateProfile } from '@/lib/services/profile';

export function FloorViewSwitch(): ReactElement {
  const { isFloorViewEnabled } = useSettings();
  const showError = useShowError();
  const { mutate: saveProfile } = useServiceMutation(updateProfile);
  return (
    <IconButton
      role="switch"
      aria-checked={isFloorViewEnabled}
      label="Floor view"
      icon={isFloorViewEnabled ? LayoutGrid : Rows3}
      variant="filled"
      onPress={() =>
        saveProfile({ isFloorViewEnabled: !isFloorViewEnabled }, { onError: showError })
      }
    />
  );
}
