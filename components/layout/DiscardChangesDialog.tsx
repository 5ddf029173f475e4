import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';

interface DiscardChangesDialogProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the close button, a swipe or Android's back button removes an edited form. */
export function DiscardChangesDialog({
  hasUnsavedChanges,
}: DiscardChangesDialogProps): ReactElement | null {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  if (preventedAction === null) return null;
  return (
    <AlertDialog
      open
      destructive
      title="Discard changes?"
      description="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
