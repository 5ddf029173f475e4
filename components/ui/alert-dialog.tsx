import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Button } from './button';
import { FormScrollView } from './form-scroll-view';
import { KeyboardSafeView } from './keyboard-safe-view';
import { useOverlayHost } from './portal-scope';
import { Text } from './text';

interface AlertDialogProps {
  open: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  loading?: boolean;
  error?: string;
  /** Does not close the dialog, so that a failed action can show its `error`. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function AlertDialog({
  open,
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  confirmDisabled,
  loading,
  error,
  onConfirm,
  onClose,
  children,
}: AlertDialogProps): ReactElement | null {
  const hostName = useOverlayHost(open);
  const insets = useSafeAreaInsets();
  useAnnouncement(error);
  if (!open) return null;

  return (
    <AlertDialogPrimitive.Root
      open
      onOpenChange={loading ? undefined : () => onClose()}
      className="absolute"
    >
      <AlertDialogPrimitive.Portal hostName={hostName}>
        <Animated.View aria-modal entering={FadeIn.duration(140)} style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-black/60">
            <KeyboardSafeView>
              <View
                className="w-full max-w-md flex-1 justify-center self-center p-4"
                style={{ marginTop: insets.top }}
              >
                <AlertDialogPrimitive.Content className="shrink rounded-3xl border border-border bg-card">
                  <FormScrollView
                    className="grow-0"
                    contentContainerClassName="gap-4 p-5"

                    alwaysBounceVertical={false}
                  >
                    <View className="gap-2">
                      <AlertDialogPrimitive.Title asChild>
                        <Text variant="title" maxFontSizeMultiplier={1.5}>
                          {title}
                        </Text>
                      </AlertDialogPrimitive.Title>
                      <AlertDialogPrimitive.Description asChild>
                        <Text className="text-muted-foreground">{description}</Text>
                      </AlertDialogPrimitive.Description>
                    </View>
                    {children}
                    {error !== undefined && (
                      <Text role="alert" variant="caption" className="text-destructive">
                        {error}
                      </Text>
                    )}
                  </FormScrollView>
                  <View className="flex-row flex-wrap-reverse gap-2 px-5 pb-5">
                    <Button
                      label={cancelLabel}
                      variant="secondary"
                      className="grow"
                      disabled={loading}
                      onPress={() => onClose()}
                    />
                    <Button
                      label={confirmLabel}
                      variant={destructive ? 'destructive' : 'primary'}
                      className="grow"
                      disabled={confirmDisabled}
                      loading={loading}
                      onPress={() => onConfirm()}
                    />
                  </View>
                </AlertDialogPrimitive.Content>
              </View>
            </KeyboardSafeView>
          </View>
        </Animated.View>
      </AlertDialogPrimitive.Portal>
    </AlertDialogPrimitive.Root>
  );
}
