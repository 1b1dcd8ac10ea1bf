import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const DEFAULT_PICKER_TIME = '09:00';

interface TimeFieldProps extends FieldProps {
  /** The school's wall time as `HH:mm`, or empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

export function TimeField({ value, ...props }: TimeFieldProps): ReactElement {
  return (
    <PickerField
      {...props}
      placeholder="Choose"
      valueText={value}
      trailingIcon={ClockIcon}
      picker={{ mode: 'time', value: value || DEFAULT_PICKER_TIME }}
    />
  );
}
