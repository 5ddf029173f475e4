import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { PortalScope } from '@/components/ui/portal-scope';

import { closeScreen } from './closeScreen';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FocusedToastViewport } from './FocusedToastViewport';
import { ScrollBody } from './ScrollBody';
import { TitleBar } from './TitleBar';

interface ModalFrameProps {
  title: string;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives `children` an unpadded area that does not scroll. */
  scrollable?: boolean;
  /** Asks before the modal closes. It must be false by the time a save closes the modal. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

export function ModalFrame({
  title,
  footer,
  scrollable = true,
  hasUnsavedChanges = false,
  children,
}: ModalFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  // An iOS page sheet starts below the status bar; an Android modal fills the window.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View className="flex-1 bg-background">
      <PortalScope>
        <KeyboardSafeView>
          <View className="flex-1" style={{ paddingTop: topInset }}>
            <TitleBar title={title} onClose={closeScreen} />
            {scrollable ? (
              <ScrollBody>{children}</ScrollBody>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
          </View>
        </KeyboardSafeView>
        <DiscardChangesDialog hasUnsavedChanges={hasUnsavedChanges} />
      </PortalScope>
      <FocusedToastViewport topInset={topInset} />
    </View>
  );
}
