import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useSettings } from '@/lib/hooks/useSettings';
import { updateProfile } from '@/lib/services/profile';
import { labelsSchema } from '@/lib/text/inputSchemas';
import { OUTCOMES } from '@/types/outcome';
import { DEFAULT_LABELS } from '@/types/profile';

import { ProfileFormFrame } from './ProfileFormFrame';

export function OutcomeLabelsForm(): ReactElement {
  const settings = useSettings();
  const mutation = useServiceMutation(updateProfile);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(labelsSchema),
    defaultValues: settings.labels,
  });
  const submitForm = handleSubmit((labels) => mutation.mutate({ labels }));

  return (
    <ProfileFormFrame
      title="Outcome labels"
      isDirty={formState.isDirty}
      mutation={mutation}
      onSave={submitForm}
    >
      <Text className="mb-1 text-muted-foreground">
        Use your gym’s words. They show on buttons, stats, cards and exports. Your hit rate stays
        the same.
      </Text>
      <View className="gap-5">
        {OUTCOMES.map((outcome, index) => {
          const nextOutcome = OUTCOMES[index + 1];
          return (
            <FormTextField
              key={outcome}
              control={control}
              name={outcome}
              dependentFields={[...OUTCOMES]}
              label={DEFAULT_LABELS[outcome]}
              labelLeading={<OutcomeIcon outcome={outcome} size={16} />}
              autoCorrect={false}
              returnKeyType={nextOutcome ? 'next' : 'done'}
              submitBehavior={nextOutcome ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => (nextOutcome ? setFocus(nextOutcome) : void submitForm())}
            />
          );
        })}
      </View>
      <Button
        label="Reset to defaults"
        icon={RotateCcw}
        variant="link"
        size="compact"
        className="self-start"
        onPress={() => reset(DEFAULT_LABELS, { keepDefaultValues: true })}
      />
    </ProfileFormFrame>
  );
}
