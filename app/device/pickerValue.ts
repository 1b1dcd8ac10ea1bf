import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from './interfaces/dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** A date without a daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2020-01-15';

/** Returns a `Date` that shows `value` in the phone's zone, which is what the pickers display. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
