import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastViewport } from '@/components/ui/toast';

/** Only the focused screen draws the toast, so it outlives the modal that showed it. */
export function FocusedToastViewport({ topInset }: { topInset: number }): ReactElement | null {
  return useIsFocused() ? <ToastViewport topInset={topInset} /> : null;
}
