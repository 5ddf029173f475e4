import { useEffect, type ReactElement, type ReactNode } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { getErrorMessage } from '@/lib/services/errors';

interface ProfileFormFrameProps {
  title: string;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: () => void;
  children: ReactNode;
}

/** A settings form's modal: it shows a failed save above Save and closes after a successful one. */
export function ProfileFormFrame({
  title,
  isDirty,
  mutation: { isPending, isSuccess, error },
  onSave,
  children,
}: ProfileFormFrameProps): ReactElement {
  useEffect(() => {
    if (isSuccess) closeScreen();
  }, [isSuccess]);

  return (
    <ModalFrame
      title={title}
      hasUnsavedChanges={isDirty && !isPending && !isSuccess}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button label="Save" loading={isPending || isSuccess} onPress={() => onSave()} />
        </>
      }
    >
      {children}
    </ModalFrame>
  );
}
