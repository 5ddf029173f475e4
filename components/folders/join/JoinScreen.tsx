import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/components/ui/toast';
import { useSyncContext, useSyncMutation } from '@/lib/hooks/sync/useSync';
import { useSettings } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import { cancelJoin, joinFolder, type JoinInput } from '@/lib/sync/join';
import { joinCodeSchema } from '@/lib/sync/joinCode';

import { extractJoinCode } from '../invitation';
import { describeJoinFailure } from './describeJoinFailure';
import { MergeDialog } from './MergeDialog';

const formSchema = z.object({ code: joinCodeSchema });

export function JoinScreen({ initialCode }: { initialCode: string }): ReactElement {
  const { displayName } = useSettings();
  const showToast = useToast();
  const syncContext = useSyncContext();
  const joinMutation = useSyncMutation(async (context, input: JoinInput) => {
    const result = await joinFolder(context, input);
    // A slow join changes the active folder even after this screen closes, so it always says so.
    if (result.status === 'joined') showToast(`You joined “${result.folder.name}”`);
    return result;
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: initialCode },
  });
  const failure = joinMutation.data && describeJoinFailure(joinMutation.data);

  // Closing the screen declines a merge that is still unanswered.
  useEffect(() => () => void cancelJoin(syncContext), [syncContext]);

  function requestJoin(input: JoinInput): void {
    Keyboard.dismiss();
    joinMutation.mutate(input, {
      onSuccess: (result) => {
        if (result.status === 'joined') router.dismissTo('/');
      },
    });
  }

  function declineMerge(): void {
    joinMutation.reset();
    void cancelJoin(syncContext);
  }

  const submitForm = handleSubmit(requestJoin);

  return (
    <ModalFrame
      title="Join a folder"
      footer={<Button label="Join" loading={joinMutation.isPending} onPress={() => submitForm()} />}
    >
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Join code"
            value={field.value}
            placeholder="ABC123"
            hint="Get it from the person who shared the folder."
            error={fieldState.error?.message}
            className="min-h-[72px] text-center font-display text-[36px] tracking-[8px]"
            maxFontSizeMultiplier={1.3}
            readOnly={joinMutation.isPending}
            autoFocus={initialCode === ''}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="go"
            onChangeText={(text) => {
              joinMutation.reset();
              field.onChange(extractJoinCode(text));
            }}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {failure && <Notice tone="error" {...failure} />}
      {joinMutation.isError && (
        <Notice tone="error" message={getErrorMessage(joinMutation.error)} />
      )}
      <Notice
        message={`Everyone in the folder will see your name, ${displayName}, and what you log in it. Your other folders aren’t shared with them.`}
      />
      {joinMutation.isSuccess && joinMutation.data.status === 'needs_confirmation' && (
        <MergeDialog
          localFolder={joinMutation.data.localFolder}
          sharedName={joinMutation.data.sharedName}
          onConfirm={() => requestJoin({ ...joinMutation.variables, shouldMerge: true })}
          onClose={declineMerge}
        />
      )}
    </ModalFrame>
  );
}
