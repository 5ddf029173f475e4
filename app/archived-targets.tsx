import type { ReactElement } from 'react';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { ArchivedTargetList } from '@/components/log/editor/ArchivedTargetList';
import { TargetsLoader } from '@/components/log/editor/TargetsLoader';

const TITLE = 'Archived';

export default function ArchivedTargetsRoute(): ReactElement {
  return (
    <TargetsLoader title={TITLE}>
      {(targets) => (
        <ModalFrame title={TITLE}>
          <ArchivedTargetList targets={targets} />
        </ModalFrame>
      )}
    </TargetsLoader>
  );
}
