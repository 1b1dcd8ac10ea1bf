import type { Control } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import {
  useCreateUserMutation,
  useUpdateUserMutation,
  type SchoolUser,
  type UserFields,
} from '@/api/users';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useSheetForm } from '@/components/inputs/useSheetForm';
import { ROLE_LABELS } from '@/lib/roleLabels';

import {
  EMAIL_ERROR_MESSAGES,
  PERSON_ERROR_MESSAGES,
  getPersonFields,
  normalizePersonFields,
  validatePerson,
} from './personRules';

interface PersonFormOptions {
  /** `null` creates a user. */
  user: SchoolUser | null;
  onSaved: (user: SchoolUser) => void;
  onClose: () => void;
}

export interface PersonFormState {
  control: Control<UserFields>;
  isEmailFixed: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  save: () => Promise<void>;
  /** Loads the user's current values. */
  reset: () => void;
  requestClose: () => Promise<void>;
}

function isEmailError(error: unknown): boolean {
  return error instanceof ApiError && error.code in EMAIL_ERROR_MESSAGES && !error.fields.name;
}

export function usePersonForm({ user, onSaved, onClose }: PersonFormOptions): PersonFormState {
  const confirm = useConfirm();
  const isSelf = useCurrentUser().id === user?.id;
  const createUser = useCreateUserMutation();
  const updateUser = useUpdateUserMutation();
  const mutation = user ? updateUser : createUser;
  const isEmailFixed = user?.hasSchoolAccount ?? false;
  const form = useSheetForm<UserFields>({
    defaultValues: getPersonFields(user),
    validate: (fields) => validatePerson(fields, isEmailFixed),
    onClose,
  });

  function confirmRoleChange(role: UserFields['role']): Promise<boolean> {
    return confirm({
      title: `Change the role to ${ROLE_LABELS[role].toLowerCase()}?`,
      message: `${isSelf ? 'You' : user?.name} will be signed out${user?.isAdmin ? ' and stop being an admin' : ''}. Registrations for events that aren’t open to the new role are cancelled.`,
      confirmLabel: 'Change role',
      cancelLabel: 'Not now',
    });
  }

  async function saveFields(values: UserFields): Promise<void> {
    const fields = normalizePersonFields(values);
    // Sending only a changed role keeps another admin's concurrent change of it.
    const role = fields.role === form.formState.defaultValues?.role ? undefined : fields.role;
    if (user && role && !(await confirmRoleChange(role))) return;
    try {
      const email = isEmailFixed ? undefined : fields.email;
      const savedUser = await (user
        ? updateUser.mutateAsync({ id: user.id, name: fields.name, email, role })
        : createUser.mutateAsync(fields));
      form.reset(getPersonFields(savedUser));
      onSaved(savedUser);
    } catch (error) {
      if (!isEmailError(error)) return;
      form.setError('email', { message: getErrorMessage(error, EMAIL_ERROR_MESSAGES) });
    }
  }

  return {
    control: form.control,
    isEmailFixed,
    isSaving: mutation.isPending,
    errorMessage:
      mutation.error && !isEmailError(mutation.error)
        ? getErrorMessage(mutation.error, PERSON_ERROR_MESSAGES)
        : null,
    save: () => form.handleSubmit(saveFields)(),
    reset: () => {
      form.reset(getPersonFields(user));
      mutation.reset();
    },
    requestClose: form.requestClose,
  };
}
