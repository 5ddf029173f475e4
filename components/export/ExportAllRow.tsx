import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { FileTaskRow } from './FileTaskRow';
import { useCsvExport } from './useCsvExport';

export function ExportAllRow(): ReactElement {
  const task = useCsvExport({});
  return (
    <FileTaskRow
      label="Export all data"
      description="Every rep in one CSV file"
      icon={Download}
      task={task}
    />
  );
}
