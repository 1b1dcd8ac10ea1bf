import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { useConfirm } from '@/components/feedback/useConfirm';
import type { FormErrors } from '@/lib/formErrors';

interface SheetFormOptions<Form> {
  defaultValues: DefaultValues<Form>;
  validate: (values: Form) => FormErrors<Form>;
  onClose: () => void;
}

interface SheetForm<Form extends FieldValues> extends UseFormReturn<Form> {
  /** Closes the sheet, after a question if that would lose input. */
  requestClose: () => Promise<void>;
}

/** A react-hook-form form whose rules are one pure function. */
export function useSheetForm<Form extends FieldValues>({
  defaultValues,
  validate,
  onClose,
}: SheetFormOptions<Form>): SheetForm<Form> {
  const confirm = useConfirm();
  const form = useForm<Form>({
    defaultValues,
    resolver: (values) => {
      const errorEntries = Object.entries(validate(values))
        .filter(([, message]) => message)
        .map(([name, message]) => [name, { type: 'validate', message }]);
      if (errorEntries.length === 0) return { values, errors: {} };
      return { values: {}, errors: Object.fromEntries(errorEntries) as FieldErrors<Form> };
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  async function requestClose(): Promise<void> {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: 'Discard what you entered?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  return { ...form, requestClose };
}
