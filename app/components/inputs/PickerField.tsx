import { useState, type ReactElement } from 'react';

import { useDeviceServices, type DateTimePickerProps } from '@/device';

import { SelectField, type SelectFieldProps } from './SelectField';

interface PickerFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  picker: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;
  onChange: (value: string) => void;
}

/** A SelectField that opens the device's date or time picker. */
export function PickerField({ picker, onChange, ...props }: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: string): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <SelectField {...props} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          {...picker}
          title={props.label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
