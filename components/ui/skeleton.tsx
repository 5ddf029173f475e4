import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

/** A placeholder block; `className` gives it the size of the content that is loading. */
export function Skeleton({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses('rounded-2xl bg-muted', className)} {...props} />;
}

/** Presents its skeletons to a screen reader as one "Loading" element. */
export function SkeletonGroup({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      className={mergeClasses('gap-3', className)}
      {...props}
    />
  );
}
