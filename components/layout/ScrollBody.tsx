import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import { FormScrollView } from '@/components/ui/form-scroll-view';
import { mergeClasses } from '@/lib/theme/mergeClasses';

/** A screen's scrolling content, with the standard padding and gap. */
export function ScrollBody({ contentContainerClassName, ...props }: ScrollViewProps): ReactElement {
  return (
    <FormScrollView
      className="flex-1"
      contentContainerClassName={mergeClasses(
        'grow gap-3 px-4 pb-4 pt-3',
        contentContainerClassName,
      )}

      {...props}
    />
  );
}
