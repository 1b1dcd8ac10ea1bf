import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactElement } from 'react';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Dates are in the school's time zone, as `yyyy-MM-dd`. */
interface DateFieldProps extends FieldProps {
  /** Empty until a date is chosen. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  isDisabled?: boolean;
}

function formatDate(date: Date): string {
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps): ReactElement {
  const pickerValue = value || minimumDate || format(new Date(), 'yyyy-MM-dd');
  return (
    <PickerField
      {...props}
      placeholder="Choose a date"
      valueText={value && formatDate(parseISO(value))}
      trailingIcon={CalendarBlankIcon}
      picker={{ mode: 'date', value: pickerValue, minimumDate, maximumDate }}
    />
  );
}
