import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

/** A screen's scrolling content, with the standard padding and gap. */
export function ScrollBody({ contentContainerClassName, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={mergeClasses(
        'grow gap-3 px-4 pb-4 pt-3',
        contentContainerClassName,
      )}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
