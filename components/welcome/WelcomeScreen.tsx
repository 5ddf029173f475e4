import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { ModePicker } from '@/components/settings/ModePicker';
import { Button } from '@/components/ui/button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { getErrorMessage } from '@/lib/services/errors';
import { createProfile } from '@/lib/services/profile';
import { displayNameSchema } from '@/lib/text/inputSchemas';
import { modeSchema } from '@/types/profile';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { WelcomeHero } from './WelcomeHero';

const welcomeFormSchema = z.object({ displayName: displayNameSchema, mode: modeSchema });

interface WelcomeScreenProps {
  /** True when a join link opened the app. */
  isInvited?: boolean;
}

export function WelcomeScreen({ isInvited }: WelcomeScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { mutate, error, isPending, isSuccess } = useServiceMutation(createProfile);
  const { control, handleSubmit } = useForm<z.infer<typeof welcomeFormSchema>>({
    resolver: zodResolver(welcomeFormSchema),
    defaultValues: { displayName: '', mode: 'athlete' },
  });
  const submitForm = handleSubmit((values) => mutate(values));

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <KeyboardSafeView>
        <ScrollBody contentContainerClassName="pt-2" alwaysBounceVertical={false}>
          {!isKeyboardVisible && <WelcomeHero />}
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            placeholder="First name"
            hint={isInvited ? 'Your team sees it on the reps you log.' : undefined}
            autoCapitalize="words"
            autoComplete="given-name"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Controller
            control={control}
            name="mode"
            render={({ field }) => <ModePicker value={field.value} onChange={field.onChange} />}
          />
        </ScrollBody>
        <View className="gap-2 px-4 py-2">
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={isInvited ? 'Continue to join' : 'Get started'}
            loading={isPending || isSuccess}
            onPress={() => void submitForm()}
          />
        </View>
        {!isKeyboardVisible && (
          <View className="px-4 pt-1">
            <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
              {isInvited
                ? 'No account needed to join a shared folder.'
                : 'No account. Your reps stay on this phone.'}
            </Text>
            <Button
              label="Restore a backup"
              variant="link"
              size="compact"
              className="self-center"
              onPress={() => router.navigate('/restore')}
            />
          </View>
        )}
      </KeyboardSafeView>
    </View>
  );
}
