import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface TitleBarProps {
  title: string;
  trailing?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

export function TitleBar({ title, trailing, onBack, onClose }: TitleBarProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-4 py-1">
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          className="-ml-3 -mr-2"
          onPress={() => onBack()}
        />
      )}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {trailing}
      {onClose && (
        <IconButton icon={X} label="Close" className="-mr-2.5" onPress={() => onClose()} />
      )}
    </View>
  );
}
