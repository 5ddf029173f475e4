import { Mutex } from 'async-mutex';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType } from '../deviceServices';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

// Android rejects a call while an earlier share sheet is open.
const shareSheetMutex = new Mutex();

export function shareFile(uri: string, type: SharedFileType): Promise<void> {
  return shareSheetMutex.runExclusive(() => shareAsync(uri, SHARING_OPTIONS[type]));
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
