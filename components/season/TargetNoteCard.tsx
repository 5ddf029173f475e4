import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function TargetNoteCard({ note }: { note: string }): ReactElement {
  return (
    <Card accessible aria-label={`Note: ${note}`} className="flex-row gap-3 py-3">
      <Icon as={StickyNote} color="accent" />
      <Text className="flex-1">{note}</Text>
    </Card>
  );
}
