import { type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';

import { mergeClasses } from '@/lib/theme/mergeClasses';

const PRESSED_STYLE: ViewStyle = { opacity: 0.75, transform: [{ scale: 0.97 }] };

interface TapButtonProps {
  label: string;
  /** Read by a screen reader after `label`. */
  value: string;
  selected?: boolean;
  disabled?: boolean;
  /** Sizes the touch area. */
  style: ViewStyle;
  /** Styles the face, which fills the touch area. */
  className: string;
  onPress: () => void;
  children: ReactNode;
}

/** A button that logs reps. Unlike `Pressable`, it takes a tap while another button is held. */
export function TapButton({
  label,
  value,
  selected,
  disabled = false,
  style,
  className,
  onPress,
  children,
}: TapButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    // The native button does not map `aria-*` props as `View` does.
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: value }}
      accessibilityState={{ disabled, selected }}
      enabled={!disabled}
      exclusive={false}
      rippleColor="transparent"
      style={style}
      onActiveStateChange={setIsPressed}
      onPress={() => onPress()}
    >
      <View
        className={mergeClasses('grow', className, disabled && 'opacity-40')}
        style={isPressed && PRESSED_STYLE}
      >
        {children}
      </View>
    </BaseButton>
  );
}
