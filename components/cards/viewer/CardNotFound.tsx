import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function CardNotFound({
  message = 'This link doesn’t lead to a card.',
}: {
  message?: string;
}): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No card to show"
      message={message}
      action={{ label: 'See your cards', onPress: () => router.dismissTo('/cards') }}
    />
  );
}
