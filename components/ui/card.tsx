import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Text } from './text';

const CARD_CLASSES = 'rounded-2xl border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}

interface CardHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function CardHeading({ title, trailing }: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="label" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
