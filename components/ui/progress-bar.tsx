import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

interface ProgressBarProps {
  /** The accessibility label; it is not drawn. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  className?: string;
}

export function ProgressBar({ label, fraction, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-muted', className)}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
