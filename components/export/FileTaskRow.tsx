import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { FileTask } from '@/lib/hooks/export/useFileTask';

interface FileTaskRowProps {
  label: string;
  description: string;
  icon: LucideIcon;
  task: FileTask;
}

/** A Settings row that starts `task` and shows its progress. */
export function FileTaskRow({ task, ...rowProps }: FileTaskRowProps): ReactElement {
  if (task.progress === null) return <ListRow {...rowProps} trailing={null} onPress={task.start} />;
  return (
    <ListRow
      {...rowProps}
      description="Writing the file…"
      trailing={<ProgressBar label={rowProps.label} fraction={task.progress} className="w-16" />}
    />
  );
}
