import { useState } from 'react';

import { EVENT_LIMITS } from '@/lib/organize/limits';
import { DAYS_PER_WEEK, getDayIndex, listWeeklyDates } from '@/lib/organize/series';
import { addDaysToDateKey, type DateKey } from '@/lib/schoolTime';

const DEFAULT_WEEK_COUNT = 6;
const MAX_SPAN_DAYS = 2 * 366;
/** Leaves room to untick holidays until the series is within its limit. */
const MAX_LISTED_DATE_COUNT = 2 * EVENT_LIMITS.maxSeriesDateCount;

export interface SeriesPlan {
  dayIndexes: number[];
  endDate: DateKey;
  minimumEndDate: DateKey;
  maximumEndDate: DateKey;
  listedDates: DateKey[];
  chosenDates: DateKey[];
  error: string | undefined;
  toggleWeekday: (dayIndex: number) => void;
  toggleDate: (date: DateKey) => void;
  setEndDate: (date: DateKey) => void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

function validateDateCount(dateCount: number): string | undefined {
  const { maxSeriesDateCount } = EVENT_LIMITS;
  if (dateCount === 0) return 'Choose a weekday and an end date that leave at least one date.';
  if (dateCount <= maxSeriesDateCount) return undefined;
  return `That makes ${dateCount} events, and the most is ${maxSeriesDateCount}. End earlier or untick some dates.`;
}

/** The series starts after `eventDate`, and never before tomorrow. */
export function useSeriesPlan(eventDate: DateKey, today: DateKey): SeriesPlan {
  const firstDate = addDaysToDateKey(eventDate > today ? eventDate : today, 1);
  const [dayIndexes, setDayIndexes] = useState([getDayIndex(eventDate)]);
  const [endDate, setEndDate] = useState(
    addDaysToDateKey(firstDate, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK - 1),
  );
  const [skippedDates, setSkippedDates] = useState<DateKey[]>([]);
  const dates = listWeeklyDates(firstDate, endDate, dayIndexes);
  const chosenDates = dates.filter((date) => !skippedDates.includes(date));
  return {
    dayIndexes,
    endDate,
    minimumEndDate: firstDate,
    maximumEndDate: addDaysToDateKey(firstDate, MAX_SPAN_DAYS),
    listedDates: dates.slice(0, MAX_LISTED_DATE_COUNT),
    chosenDates,
    error: validateDateCount(chosenDates.length),
    toggleWeekday: (dayIndex) => setDayIndexes(toggleItem(dayIndexes, dayIndex)),
    toggleDate: (date) => setSkippedDates(toggleItem(skippedDates, date)),
    setEndDate,
  };
}
