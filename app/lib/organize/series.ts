import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDateKey, type DateKey } from '../schoolTime';

export const DAYS_PER_WEEK = 7;

/** In display order. `dayIndex` is the value of `Date.getDay()`. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  dayIndex: (index + 1) % DAYS_PER_WEEK,
}));

export function getDayIndex(date: DateKey): number {
  return parseISO(date).getDay();
}

/** `Mon 15 March 2027` */
export function formatDateKey(date: DateKey): string {
  return format(parseISO(date), 'EEE d MMMM yyyy');
}

/** Returns the dates from `firstDate` through `lastDate` that fall on one of `dayIndexes`. */
export function listWeeklyDates(
  firstDate: DateKey,
  lastDate: DateKey,
  dayIndexes: readonly number[],
): DateKey[] {
  const dates: DateKey[] = [];
  for (let day = parseISO(firstDate); ; day = addDays(day, 1)) {
    const date = format(day, 'yyyy-MM-dd');
    if (date > lastDate) return dates;
    if (dayIndexes.includes(day.getDay())) dates.push(date);
  }
}

/** Returns the first date after both `eventDate` and `today` that has the event's weekday. */
export function getNextWeeklyDate(eventDate: DateKey, today: DateKey): DateKey {
  const latestDate = eventDate > today ? eventDate : today;
  const dayCount =
    (getDayIndex(eventDate) - getDayIndex(latestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDaysToDateKey(latestDate, dayCount || DAYS_PER_WEEK);
}
