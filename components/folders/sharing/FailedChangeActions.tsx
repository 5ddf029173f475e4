import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MutationDialog } from '@/components/layout/MutationDialog';
import { Button } from '@/components/ui/button';
import { useServices } from '@/lib/hooks/useServices';
import { discardFailedItems } from '@/lib/sync/failedItems';

import { useRetrySync } from '../useRetrySync';

export function FailedChangeActions({ folderId }: { folderId: string }): ReactElement {
  const services = useServices();
  const retrySync = useRetrySync(folderId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Retry"
        icon={RotateCw}
        variant="secondary"
        size="compact"
        className="grow"
        onPress={retrySync}
      />
      <Button
        label="Don’t send"
        variant="secondary"
        size="compact"
        className="grow"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MutationDialog
          title="Keep on this phone only?"
          description="The changes that failed stay on this phone, and the other phones won’t get them."
          confirmLabel="Keep here only"
          successMessage="Kept on this phone"
          runAction={() => discardFailedItems(services, folderId)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
