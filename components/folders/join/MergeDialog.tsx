import type { ReactElement } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import type { Folder } from '@/types/folder';

function describeMerge({ name, sharing }: Folder, sharedName: string): string {
  const sentences = [
    `“${name}” is already on this phone.`,
    'Merging adds the shared reps to it, and sends its reps, skills, groups and notes to everyone in the folder.',
  ];
  if (sharedName !== name) sentences.push(`Its name becomes “${sharedName}”.`);
  if (sharing) {
    sentences.push(
      sharing.isOwner
        ? 'Your own sharing of it ends, and copies on other phones stay there.'
        : 'It stops syncing with the people you joined before.',
    );
  }
  return sentences.join(' ');
}

interface MergeDialogProps {
  localFolder: Folder;
  sharedName: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function MergeDialog({
  localFolder,
  sharedName,
  ...handlers
}: MergeDialogProps): ReactElement {
  return (
    <AlertDialog
      open
      title="Merge with your copy?"
      description={describeMerge(localFolder, sharedName)}
      confirmLabel="Merge and join"
      {...handlers}
    />
  );
}
