import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedToastViewport } from './FocusedToastViewport';

interface ScreenFrameProps {
  /** The tab bar covers the bottom safe area, so the frame adds no bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ hasTabBar = false, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
      <FocusedToastViewport topInset={insets.top} />
    </View>
  );
}
