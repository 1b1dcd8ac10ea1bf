import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';

import type { RegistrationForm } from './useRegistrationForm';

export function ConfirmRegistrationButton({ form }: { form: RegistrationForm }): ReactElement {
  const newLabel = form.isForWaitlist ? 'Confirm waitlist place' : 'Confirm registration';
  return (
    <Button
      label={form.isChange ? 'Save changes' : newLabel}
      isDisabled={!form.canSubmit}
      isLoading={form.isSubmitting}
      onPress={form.submitChoice}
    />
  );
}
