import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills a parent that reaches the bottom of the window, and keeps `children` above the bottom safe
 * area and the keyboard.
 */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  // KeyboardAvoidingView needs its distance from the top of the window, as in an iOS page sheet.
  const topOffset = windowHeight - height;
  return (
    <View
      className="flex-1"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        className="flex-1"
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
