import type { ReactElement } from 'react';

import { FolderSwitcher } from '@/components/folders/switcher/FolderSwitcher';

export default function FoldersRoute(): ReactElement {
  return <FolderSwitcher />;
}
