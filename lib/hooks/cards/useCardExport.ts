import { type RefObject, useState } from 'react';
import type { View } from 'react-native';

import { STORY_IMAGE_SIZE } from '@/lib/cards/cardContent';
import { useDevice } from '@/lib/device/DeviceContext';
import type { DeviceServices } from '@/lib/device/deviceServices';

export type CardExportAction = 'share' | 'save' | 'copy';

type CardExportResult =
  | 'shared'
  | 'saved'
  | 'copied'
  | 'permission_denied'
  | 'capture_failed'
  | `${CardExportAction}_failed`;

async function sendImage(
  device: DeviceServices,
  action: CardExportAction,
  uri: string,
): Promise<CardExportResult> {
  switch (action) {
    case 'save':
      return device.saveImageToPhotos(uri);
    case 'copy':
      await device.copyImage(uri);
      return 'copied';
    case 'share':
      await device.shareFile(uri, 'png');
      return 'shared';
  }
}

interface CardExport {
  pendingAction: CardExportAction | null;
  /** Never rejects: a failure is one of the results. */
  exportCard: (action: CardExportAction) => Promise<CardExportResult>;
}

export function useCardExport(imageRef: RefObject<View | null>): CardExport {
  const device = useDevice();
  const [pendingAction, setPendingAction] = useState<CardExportAction | null>(null);

  async function exportCard(action: CardExportAction): Promise<CardExportResult> {
    if (imageRef.current === null) return 'capture_failed';
    setPendingAction(action);
    let uri: string | undefined;
    try {
      uri = await device.captureView(imageRef.current, STORY_IMAGE_SIZE);
      return await sendImage(device, action, uri);
    } catch {
      return uri === undefined ? 'capture_failed' : `${action}_failed`;
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, exportCard };
}
