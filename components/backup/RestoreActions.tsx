import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { Button } from '@/components/ui/button';
import type { RestoreFlow } from '@/lib/hooks/backup/useRestore';

export function RestoreActions({
  state,
  isPickerOpen,
  pickFile,
}: RestoreFlow): ReactElement | null {
  const pickerProps = { loading: isPickerOpen, onPress: pickFile };
  switch (state.status) {
    case 'idle':
      return <Button label="Choose a file" {...pickerProps} />;
    case 'rejected':
      return <Button label="Choose another file" {...pickerProps} />;
    case 'ready':
      return (
        <>
          <Button
            label={state.error ? 'Try again' : 'Restore'}
            disabled={isPickerOpen}
            onPress={state.startRestore}
          />
          <Button label="Choose another file" variant="link" size="compact" {...pickerProps} />
        </>
      );
    case 'restored':
      return <Button label="Done" onPress={closeScreen} />;
    case 'validating':
    case 'restoring':
      return null;
  }
}
