import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { MutationDialog } from '@/components/layout/MutationDialog';
import { ListRow } from '@/components/ui/list';

interface ReplaceCodeRowProps {
  replaceCode: () => Promise<void>;
}

export function ReplaceCodeRow({ replaceCode }: ReplaceCodeRowProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={RefreshCw}
        label="Replace the code"
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MutationDialog
          title="Replace the code?"
          description="The old code, link and QR code stop working. Everyone who already joined stays in the folder."
          confirmLabel="Replace"
          successMessage="The folder has a new code"
          runAction={replaceCode}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
