import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  tone?: 'neutral' | 'error';
  className?: string;
  /** Drawn under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'neutral',
  className,
  children,
}: EmptyStateProps): ReactElement {
  const isError = tone === 'error';
  return (
    <View className={mergeClasses('grow items-center justify-center gap-4 p-6', className)}>
      <View
        className={mergeClasses(
          'h-16 w-16 items-center justify-center rounded-[20px]',
          isError ? 'bg-destructive/10' : 'bg-selected',
        )}
      >
        <Icon as={icon} color={isError ? 'destructive' : 'accent'} size={28} />
      </View>
      <View className="w-full max-w-xs gap-1.5">
        {title !== undefined && (
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
        )}
        <Text role={isError ? 'alert' : undefined} className="text-center text-muted-foreground">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          icon={action.icon}
          className="mt-1 max-w-full px-6"
          onPress={() => action.onPress()}
        />
      )}
      {children}
    </View>
  );
}
