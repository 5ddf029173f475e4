import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TitleBar } from '@/components/layout/TitleBar';

export default function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame hasTabBar>
      <TitleBar title="Settings" />
    </ScreenFrame>
  );
}
