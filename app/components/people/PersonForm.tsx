import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Chip } from '@/components/inputs/Chip';
import { Field } from '@/components/inputs/Field';
import { FormTextField } from '@/components/inputs/FormTextField';
import { ROLE_LABELS } from '@/lib/roleLabels';

import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, usesSignInCode } from './personRules';
import type { PersonFormState } from './usePersonForm';

const ROLES = ['parent', 'attendee', 'student', 'staff'] as const;

interface PersonFormProps {
  form: PersonFormState;
  submitLabel: string;
}

export function PersonForm({ form, submitLabel }: PersonFormProps): ReactElement {
  const {
    field: { value: selectedRole, onChange: setRole },
  } = useController({ control: form.control, name: 'role' });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Full name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint={form.isEmailFixed ? 'This comes from their school account.' : undefined}
        readOnly={form.isEmailFixed}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Field
        label="Role"
        hint={
          usesSignInCode(selectedRole)
            ? 'Signs in with a code that you give them.'
            : 'Signs in with their school account.'
        }
      >
        <View className="flex-row flex-wrap gap-x-2">
          {ROLES.map((role) => (
            <Chip
              key={role}
              label={ROLE_LABELS[role]}
              isSelected={role === selectedRole}
              onPress={() => setRole(role)}
            />
          ))}
        </View>
      </Field>
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      <Button label={submitLabel} isLoading={form.isSaving} onPress={form.save} className="mt-1" />
    </>
  );
}
