import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An ISO 8601 string with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

/** A calendar date in the school's zone, as `2027-01-11`. */
export type DateKey = string;

export interface DateGroup<Item> {
  dateKey: DateKey;
  items: Item[];
}

const DATE_KEY_PATTERN = 'yyyy-MM-dd';
const MAX_CACHED_TEXT_COUNT = 5000;

// Each conversion to a zone makes several Intl calls, and lists format the same times repeatedly.
const formattedTexts = new Map<string, string>();

/** Hermes on iOS accepts only the names that the system lists, which has India's former name. */
function getPortableZoneName(timeZone: string): string {
  return timeZone === 'Asia/Kolkata' ? 'Asia/Calcutta' : timeZone;
}

/** Formats `instant` in `timeZone` with a date-fns pattern. */
export function formatInZone(instant: Instant, timeZone: string, pattern: string): string {
  const date = new Date(instant);
  const cacheKey = `${date.getTime()} ${timeZone} ${pattern}`;
  let text = formattedTexts.get(cacheKey);
  if (text === undefined) {
    if (formattedTexts.size >= MAX_CACHED_TEXT_COUNT) formattedTexts.clear();
    text = format(new TZDate(date, getPortableZoneName(timeZone)), pattern);
    formattedTexts.set(cacheKey, text);
  }
  return text;
}

/** `15:30` */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, 'HH:mm');
}

/** `15:30 – 17:30` */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** `Mon 11 January` */
export function formatShortDate(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, 'EEE d MMMM');
}

/** `Monday 11 January` */
export function formatLongDate(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, 'EEEE d MMMM');
}

export function getDateKey(instant: Instant, timeZone: string): DateKey {
  return formatInZone(instant, timeZone, DATE_KEY_PATTERN);
}

/** Returns the ISO instant at which clocks in `timeZone` show `time` (`HH:mm`) on `dateKey`. */
export function convertWallTimeToInstant(dateKey: DateKey, time: string, timeZone: string): string {
  const [year = NaN, month = NaN, day = NaN] = dateKey.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  const zoneName = getPortableZoneName(timeZone);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, zoneName)).toISOString();
}

export function addDaysToDateKey(dateKey: DateKey, dayCount: number): DateKey {
  // Calendar arithmetic needs no zone, and each use of one is several native calls on a phone.
  return format(addDays(parseISO(dateKey), dayCount), DATE_KEY_PATTERN);
}

/** Returns `Today`, `Tomorrow` or `Yesterday`, or null for any other day. */
export function getRelativeDayName(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string | null {
  const todayKey = getDateKey(now, timeZone);
  const namesByDateKey = {
    [addDaysToDateKey(todayKey, -1)]: 'Yesterday',
    [todayKey]: 'Today',
    [addDaysToDateKey(todayKey, 1)]: 'Tomorrow',
  };
  return namesByDateKey[getDateKey(instant, timeZone)] ?? null;
}

/** `Today`, `Thu 14 January`, or `Thu 14 May 2026` in another year. */
export function formatDay(instant: Instant, timeZone: string, now: Instant = Date.now()): string {
  const year = formatInZone(instant, timeZone, 'yyyy');
  const yearSuffix = year === formatInZone(now, timeZone, 'yyyy') ? '' : ` ${year}`;
  return (
    getRelativeDayName(instant, timeZone, now) ?? formatShortDate(instant, timeZone) + yearSuffix
  );
}

/** `Today, 15:30` or `Thu 14 January, 12:45` */
export function formatDayAndTime(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** Returns `New York time` when the phone's clock differs from the school's at `instant`, else null. */
export function getZoneLabel(instant: Instant, timeZone: string): string | null {
  const date = new Date(instant);
  if (tzOffset(getPortableZoneName(timeZone), date) + date.getTimezoneOffset() === 0) return null;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return `${city.replaceAll('_', ' ')} time`;
}

/** Groups by calendar date in `timeZone`, keeping the order of `items`. */
export function groupByDate<Item>(
  items: readonly Item[],
  getInstant: (item: Item) => Instant,
  timeZone: string,
): DateGroup<Item>[] {
  const groups = new Map<DateKey, DateGroup<Item>>();
  for (const item of items) {
    const dateKey = getDateKey(getInstant(item), timeZone);
    const group = groups.get(dateKey) ?? { dateKey, items: [] };
    group.items.push(item);
    groups.set(dateKey, group);
  }
  return [...groups.values()];
}
