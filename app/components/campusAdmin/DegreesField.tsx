import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from '@/components/inputs/FormTextField';
import { MAX_DEGREES, parseDegrees, type Axis } from '@/lib/map/coordinates';

// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface DegreesFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  axis: Axis;
  label: string;
  /** Returns a message for a number that conflicts with other fields. */
  findConflict?: (values: Values) => string | undefined;
}

export function DegreesField<Values extends FieldValues>({
  axis,
  findConflict,
  ...props
}: DegreesFieldProps<Values>): ReactElement {
  function validateDegrees(text: string, values: Values): string | true {
    if (text.trim() === '') return 'Tap the map, or type a number.';
    if (parseDegrees(text, axis) === null) {
      return `Enter a number from -${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}.`;
    }
    return findConflict?.(values) ?? true;
  }

  return (
    <FormTextField
      {...props}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      rules={{ validate: validateDegrees }}
    />
  );
}
