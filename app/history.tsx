import type { ReactElement } from 'react';

import { HistoryContent } from '@/components/history/HistoryContent';
import { closeScreen } from '@/components/layout/closeScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TitleBar } from '@/components/layout/TitleBar';

export default function HistoryRoute(): ReactElement {
  return (
    <ScreenFrame>
      <TitleBar title="History" onBack={closeScreen} />
      <HistoryContent />
    </ScreenFrame>
  );
}
