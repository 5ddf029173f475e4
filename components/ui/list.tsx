import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="overline">
          {title}
        </Text>
      )}
      <Card className="overflow-hidden p-0">
        {/* Every row draws a top border; the negative margin clips the first one. */}
        <View className="-mt-px">{children}</View>
      </Card>
      {footer !== undefined && <Text variant="caption">{footer}</Text>}
    </View>
  );
}

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 border-t border-border px-4';

interface ListRowProps {
  label: string;
  description?: string;
  /** The current setting, drawn after the label. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row; null draws nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  trailing,
  destructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !destructive;
  const content = (
    <>
      {icon && <Icon as={icon} color={destructive ? 'destructive' : 'accent'} />}
      <View className="flex-1 gap-0.5 py-3">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className={mergeClasses('shrink font-medium', destructive && 'text-destructive')}>
            {label}
          </Text>
          {value !== undefined && <Text className="shrink text-muted-foreground">{value}</Text>}
        </View>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {hasChevron ? <Icon as={ChevronRight} color="mutedForeground" size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(ROW_CLASSES, 'active:bg-muted', disabled && 'opacity-50')}
    >
      {content}
    </Pressable>
  );
}
