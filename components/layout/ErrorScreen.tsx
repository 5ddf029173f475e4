import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { getErrorMessage } from '@/lib/services/errors';
import { NewerSchemaVersionError, UnreadableValueError } from '@/lib/storage/errors';

import { CenteredScreen } from './CenteredScreen';

interface ErrorScreenProps {
  error: Error;
  retry: () => void;
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  const message = getErrorMessage(error);
  if (error instanceof NewerSchemaVersionError) {
    return (
      <CenteredScreen>
        <EmptyState icon={CircleArrowUp} title="Update Backspot" message={message} />
      </CenteredScreen>
    );
  }

  const title = error instanceof UnreadableValueError ? 'Can’t open your data' : 'That didn’t load';
  return (
    <CenteredScreen>
      <ErrorState title={title} message={message} onRetry={retry} />
    </CenteredScreen>
  );
}
