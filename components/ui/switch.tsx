import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

interface SwitchProps {
  /** The accessibility label; it is not drawn. */
  label: string;
  checked: boolean;
  onCheckedChange: (checked: boolean) => void;
}

export function Switch({ label, checked, onCheckedChange }: SwitchProps): ReactElement {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onCheckedChange}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          'w-[50px] rounded-full p-[3px]',
          checked ? 'items-end bg-primary' : 'items-start bg-muted-foreground/70',
        )}
      >
        <SwitchPrimitive.Thumb className="h-6 w-6 rounded-full bg-primary-foreground" />
      </View>
    </SwitchPrimitive.Root>
  );
}
