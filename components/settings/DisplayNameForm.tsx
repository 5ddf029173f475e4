import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/text-field';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useSettings } from '@/lib/hooks/useSettings';
import { updateProfile } from '@/lib/services/profile';
import { displayNameSchema } from '@/lib/text/inputSchemas';

import { ProfileFormFrame } from './ProfileFormFrame';

const displayNameFormSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameForm(): ReactElement {
  const { displayName } = useSettings();
  const mutation = useServiceMutation(updateProfile);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((changes) => mutation.mutate(changes));

  return (
    <ProfileFormFrame
      title="Display name"
      isDirty={formState.isDirty}
      mutation={mutation}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="New reps are logged under this name. People in your shared folders can see it."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </ProfileFormFrame>
  );
}
