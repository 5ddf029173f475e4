import * as DialogPrimitive from '@rn-primitives/dialog';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { ListGroup, ListRow } from './list';
import { useOverlayHost } from './portal-scope';
import { Text } from './text';

const MAX_HEIGHT_RATIO = 0.85;

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

interface ActionSheetProps {
  open: boolean;
  title: string;
  description?: string;
  actions?: SheetAction[];
  onClose: () => void;
  /** Drawn above `actions`. */
  children?: ReactNode;
}

export function ActionSheet({
  open,
  title,
  description,
  actions,
  onClose,
  children,
}: ActionSheetProps): ReactElement | null {
  const hostName = useOverlayHost(open);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  if (!open) return null;

  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <DialogPrimitive.Root open onOpenChange={() => onClose()} className="absolute">
      <DialogPrimitive.Portal hostName={hostName}>
        <Animated.View
          aria-modal
          entering={FadeIn.duration(140)}
          style={{ ...StyleSheet.absoluteFill, justifyContent: 'flex-end' }}
        >
          <DialogPrimitive.Overlay className="absolute inset-0 bg-black/60" />
          <Animated.View entering={FadeInDown.duration(200)}>
            <DialogPrimitive.Content
              // By default it claims every touch, which stops the ScrollView inside it.
              onStartShouldSetResponder={undefined}
              className="rounded-t-3xl border border-b-0 border-border bg-background"
              style={{ maxHeight, paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-start gap-2 pb-2 pl-4 pr-1.5 pt-2.5">
                <View className="flex-1 gap-0.5 pb-1 pt-2.5">
                  <DialogPrimitive.Title asChild>
                    <Text variant="heading" maxFontSizeMultiplier={1.5}>
                      {title}
                    </Text>
                  </DialogPrimitive.Title>
                  {description !== undefined && (
                    <DialogPrimitive.Description asChild>
                      <Text variant="caption" maxFontSizeMultiplier={1.5}>
                        {description}
                      </Text>
                    </DialogPrimitive.Description>
                  )}
                </View>
                <IconButton
                  icon={X}
                  label="Close"
                  color="mutedForeground"
                  onPress={() => onClose()}
                />
              </View>
              <ScrollView contentContainerClassName="gap-3 px-4 pb-4" alwaysBounceVertical={false}>
                {children}
                {actions && (
                  <ListGroup>
                    {actions.map((action) => (
                      <ListRow
                        key={action.label}
                        {...action}
                        trailing={null}
                        onPress={() => runAction(action)}
                      />
                    ))}
                  </ListGroup>
                )}
              </ScrollView>
            </DialogPrimitive.Content>
          </Animated.View>
        </Animated.View>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}
