import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type RefObject, useState } from 'react';
import { View } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { useDevice } from '@/lib/device/DeviceContext';
import { type CardExportAction, useCardExport } from '@/lib/hooks/cards/useCardExport';

const FAILURE_MESSAGES = {
  capture_failed: 'Couldn’t create the image. Your card is safe, so try again.',
  save_failed: 'Couldn’t save to your photos. Check your free space and try again.',
  copy_failed: 'Couldn’t copy the image. Try again, or use Share.',
  share_failed: 'Couldn’t open sharing. Try again, or save the card to your photos.',
};

export function CardActions({ imageRef }: { imageRef: RefObject<View | null> }): ReactElement {
  const device = useDevice();
  const showToast = useToast();
  const { pendingAction, exportCard } = useCardExport(imageRef);
  const [isPermissionDialogOpen, setIsPermissionDialogOpen] = useState(false);

  async function runAction(action: CardExportAction): Promise<void> {
    if (pendingAction !== null) return;
    const result = await exportCard(action);
    switch (result) {
      case 'shared':
        // The share sheet also resolves when it is cancelled, so there is no success to report.
        return;
      case 'saved':
        return showToast('Saved to your photos');
      case 'copied':
        return showToast('Image copied');
      case 'permission_denied':
        return setIsPermissionDialogOpen(true);
      default:
        return showToast(FAILURE_MESSAGES[result], 'error');
    }
  }

  function openSettings(): void {
    setIsPermissionDialogOpen(false);
    device
      .openSystemSettings()
      .catch(() => showToast('Couldn’t open Settings. Open it from your home screen.', 'error'));
  }

  return (
    <View className="px-4 pb-3">
      <Button
        label="Share"
        icon={Share}
        loading={pendingAction === 'share'}
        onPress={() => runAction('share')}
      />
      <View className="mt-2 flex-row gap-2">
        <Button
          label="Save to photos"
          icon={Download}
          variant="secondary"
          size="compact"
          className="min-h-[52px] shrink grow px-1"
          loading={pendingAction === 'save'}
          onPress={() => runAction('save')}
        />
        <Button
          label="Copy image"
          icon={Copy}
          variant="secondary"
          size="compact"
          className="min-h-[52px] shrink grow px-1"
          loading={pendingAction === 'copy'}
          onPress={() => runAction('copy')}
        />
      </View>
      <AlertDialog
        open={isPermissionDialogOpen}
        title="Photo access is off"
        description="To save cards, allow Backspot to add photos in your phone’s Settings. Copy image and Share work without it."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSettings}
        onClose={() => setIsPermissionDialogOpen(false)}
      />
    </View>
  );
}
