import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDateKey, type DateKey } from '../schoolTime';

import type { EventForm } from './eventForm';

/** Returns the changes that move the event to `date`. The closing time keeps its distance from it. */
export function moveEventDate(form: EventForm, date: DateKey): Partial<EventForm> {
  const closesAt = form.registrationClosesAt;
  if (!form.date || !closesAt) return { date };
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(form.date));
  return {
    date,
    registrationClosesAt: { ...closesAt, date: addDaysToDateKey(closesAt.date, dayCount) },
  };
}
