import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface StatusRowProps {
  icon: ReactNode;
  trailing?: ReactNode;
  className: string;
  /** Inline text. */
  children: ReactNode;
}

/** Every state of the status bar uses this fixed-height row, so the buttons never move. */
export function StatusRow({ icon, trailing, className, children }: StatusRowProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-12 flex-row items-center gap-2.5 rounded-[14px] px-3.5',
        className,
      )}
    >
      {icon}
      <Text className="flex-1 text-[14px]" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

export function StatusEmphasis({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="label" className="text-[14px]" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}
