import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message = 'Nothing was changed or deleted. Try again in a moment.',
  onRetry,
  ...props
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      tone="error"
      icon={TriangleAlert}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      {...props}
    />
  );
}
