import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { closeScreen } from '@/components/layout/closeScreen';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { getErrorMessage } from '@/lib/services/errors';
import { createFolder, renameFolder } from '@/lib/services/folders';
import { folderNameSchema } from '@/lib/text/inputSchemas';
import type { Folder } from '@/types/folder';

const formSchema = z.object({ name: folderNameSchema });

function getNameHint(folder?: Folder): string | undefined {
  if (!folder) return 'Each folder has its own skills, groups and stats. Try one for each team.';
  return folder.sharing ? 'Everyone in this folder will see the new name.' : undefined;
}

interface FolderEditorProps {
  title: string;
  /** The folder to rename. Without it, the form creates one. */
  folder?: Folder;
}

export function FolderEditor({ title, folder }: FolderEditorProps): ReactElement {
  const createMutation = useServiceMutation(createFolder);
  const renameMutation = useServiceMutation(renameFolder);
  const { isPending, isSuccess, error } = folder ? renameMutation : createMutation;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: folder?.name ?? '' },
  });

  // An effect runs after the render that turns off the guard for unsaved changes.
  const isRenaming = folder !== undefined;
  useEffect(() => {
    if (!isSuccess) return;
    if (isRenaming) closeScreen();
    else router.dismissTo('/');
  }, [isSuccess, isRenaming]);

  const submitForm = handleSubmit(({ name }) => {
    if (isPending) return;
    Keyboard.dismiss();
    if (folder) renameMutation.mutate({ folderId: folder.id, name });
    else createMutation.mutate(name);
  });

  return (
    <ModalFrame
      title={title}
      hasUnsavedChanges={formState.isDirty && !isPending && !isSuccess}
      footer={
        <Button
          label={folder ? 'Save' : 'Create folder'}
          loading={isPending}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Folder name"
        placeholder="Senior Coed 5"
        hint={getNameHint(folder)}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ModalFrame>
  );
}
