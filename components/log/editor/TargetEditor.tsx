import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { closeScreen } from '@/components/layout/closeScreen';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { useShowError } from '@/components/layout/useShowError';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useToast } from '@/components/ui/toast';
import { useSaveTarget } from '@/lib/hooks/log/useSaveTarget';
import { getErrorMessage } from '@/lib/services/errors';
import { createTargetInputSchema } from '@/lib/text/inputSchemas';
import type { Target, TargetKind } from '@/types/target';

import { NameSuggestions } from './NameSuggestions';
import { suggestNames } from './suggestNames';

const PLACEHOLDERS = {
  skill: { name: 'Stunt name', note: 'A cue to remember' },
  group: { name: 'Flyer’s name or floor position', note: 'Who flies, bases and backspots' },
};

function getTitle(kind: TargetKind, target?: Target): string {
  if (!target) return `New ${kind}`;
  return target.archived ? `Restore ${kind}` : `Edit ${kind}`;
}

interface TargetEditorProps {
  kind: TargetKind;
  /** The target to edit, which saving also unarchives. Without it, the form creates one. */
  target?: Target;
  targets: Target[];
}

export function TargetEditor({ kind, target, targets }: TargetEditorProps): ReactElement {
  const showToast = useToast();
  const showError = useShowError();
  const {
    mutate: saveTarget,
    isPending,
    isSuccess: hasAddedTarget,
    error,
  } = useSaveTarget({ kind, targetId: target?.id }, showError);
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(createTargetInputSchema(targets, target?.id)),
    // `target` can reload while the form is open, which must not replace typed text.
    values: { name: target?.name ?? '', note: target?.note ?? '' },
    resetOptions: { keepDirtyValues: target !== undefined },
  });
  const typedName = useWatch({ control, name: 'name' });

  // Closing waits for the render that turns the discard dialog off.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  function submitForm(onSuccess: (savedTarget: Target) => void): void {
    if (isPending || isFinished) return;
    void handleSubmit((input) => saveTarget(input, { onSuccess }))();
  }

  function saveAndClose(): void {
    if (hasAddedTarget && !formState.isDirty) setIsFinished(true);
    else submitForm(() => setIsFinished(true));
  }

  function saveAndClear(): void {
    submitForm(({ name }) => {
      reset();
      showToast(`${name} added`);
    });
  }

  return (
    <ModalFrame
      title={getTitle(kind, target)}
      hasUnsavedChanges={formState.isDirty && !isFinished}
      footer={
        <View className="flex-row gap-2">
          {!target && (
            <Button
              label="Save, add another"
              variant="secondary"
              className="shrink"
              onPress={saveAndClear}
            />
          )}
          <Button label="Save" className="grow" loading={isPending} onPress={saveAndClose} />
        </View>
      }
    >
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {target?.archived && (
        <Notice message={`To restore this ${kind}, give it a name that isn’t already in use.`} />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={PLACEHOLDERS[kind].name}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={saveAndClose}
      />
      {!target && (
        <NameSuggestions
          names={suggestNames(kind, targets)}
          selectedName={typedName}
          onSelect={(name) => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder={PLACEHOLDERS[kind].note}
        multiline
      />
    </ModalFrame>
  );
}
