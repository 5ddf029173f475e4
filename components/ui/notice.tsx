import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: Info, color: 'accent', classes: 'border-accent/30 bg-selected' },
  warning: { icon: TriangleAlert, color: 'bobble', classes: 'border-bobble/30 bg-bobble-fill/10' },
  error: {
    icon: CircleAlert,
    color: 'destructive',
    classes: 'border-destructive/30 bg-destructive/10',
  },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'info', title, message, action }: NoticeProps): ReactElement {
  const { icon, color, classes } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View className={mergeClasses('flex-row gap-2.5 rounded-[14px] border p-3', classes)}>
      <Icon as={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View accessible role={tone === 'info' ? undefined : 'alert'} className="shrink gap-0.5">
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text className="text-[14px] leading-[20px]">{message}</Text>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="compact"
            className="-my-3"
            onPress={() => action.onPress()}
          />
        )}
      </View>
    </View>
  );
}
