import type { ReactElement } from 'react';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Text } from './text';

const SIZE_CLASSES = {
  row: { figure: 'text-[26px] leading-[31px]', unit: 'text-[26px]' },
  medium: { figure: 'text-[38px] leading-[44px]', unit: 'text-[24px]' },
  large: { figure: 'text-[58px] leading-[64px]', unit: 'text-[30px]' },
  hero: { figure: 'text-[84px] leading-[92px]', unit: 'text-[40px]' },
};

interface HitRateProps {
  /** A whole percentage, or null when there are no reps. */
  value: number | null;
  size?: keyof typeof SIZE_CLASSES;
  muted?: boolean;
  className?: string;
}

export function HitRate({ value, size = 'large', muted, className }: HitRateProps): ReactElement {
  const { figure, unit } = SIZE_CLASSES[size];
  const colorClass = (muted || value === null) && 'text-muted-foreground';
  return (
    <Text
      variant="figure"
      aria-label={value === null ? 'No hit rate yet' : `${value}% hit rate`}
      className={mergeClasses(figure, colorClass, className)}
    >
      {value ?? '—'}
      {value !== null && (
        <Text variant="figure" className={mergeClasses(unit, colorClass)}>
          %
        </Text>
      )}
    </Text>
  );
}
