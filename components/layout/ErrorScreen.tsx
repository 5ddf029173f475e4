import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { getErrorMessage } from '@/lib/services/errors';
import { NewerSchemaVersionError, UnreadableValueError } from '@/lib/storage/errors';

import { CenteredScreen } from './CenteredScreen';

function getErrorTitle(error: Error): string {
  if (error instanceof NewerSchemaVersionError) return 'Update Backspot';
  if (error instanceof UnreadableValueError) return 'Can’t open your data';
  return 'Backspot hit a snag';
}

interface ErrorScreenProps {
  error: Error;
  retry: () => void;
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  return (
    <CenteredScreen>
      <ErrorState title={getErrorTitle(error)} message={getErrorMessage(error)} onRetry={retry} />
    </CenteredScreen>
  );
}
