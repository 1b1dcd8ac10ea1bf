import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { FormScreen } from '@/components/layout/FormScreen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useFormExit } from '@/components/navigation/useFormExit';

import { CAMPUS_ERROR_MESSAGES } from './errorMessages';

interface EditorScreenProps {
  noun: 'venue' | 'category';
  /** The saved row, or undefined for a new one. */
  existing: { id: string; name: string } | undefined;
  hasChanges: boolean;
  saveMutation: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error' | 'reset'>;
  deleteMutation: UseMutationResult<unknown, Error, string>;
  onSave: () => void;
  children: ReactNode;
}

/** The frame of a form that creates, edits or deletes one row. */
export function EditorScreen(props: EditorScreenProps): ReactElement {
  const { noun, existing, saveMutation, deleteMutation } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const error = saveMutation.error ?? deleteMutation.error;
  useFormExit(props.hasChanges, saveMutation.isSuccess || deleteMutation.isSuccess);

  function saveRow(): void {
    deleteMutation.reset();
    props.onSave();
  }

  async function deleteRow({ id, name }: { id: string; name: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      confirmLabel: `Delete ${noun}`,
      cancelLabel: `Keep ${noun}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveMutation.reset();
    deleteMutation.mutate(id, { onSuccess: () => showToast(`${name} deleted`) });
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={`${existing ? 'Edit' : 'New'} ${noun}`}
          onBack={navigation.goBack}
          actions={
            existing && (
              <IconButton
                icon={TrashIcon}
                label={`Delete ${existing.name}`}
                tone="danger"
                isDisabled={deleteMutation.isPending || saveMutation.isPending}
                onPress={() => deleteRow(existing)}
              />
            )
          }
        />
      }
      footer={
        <>
          {error && (
            <Notice tone="danger" message={getErrorMessage(error, CAMPUS_ERROR_MESSAGES)} />
          )}
          <Button
            label={`Save ${noun}`}
            isLoading={saveMutation.isPending}
            isDisabled={deleteMutation.isPending}
            onPress={saveRow}
          />
        </>
      }
    >
      {props.children}
    </FormScreen>
  );
}
