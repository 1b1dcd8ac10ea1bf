import { MIDNIGHT, type SessionForm } from './eventForm';

const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export type TimeSpan = Pick<SessionForm, 'startTime' | 'endTime'>;

/** Returns the minutes from midnight to an `HH:mm` time. */
export function parseStartTime(time: string): number {
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

export function parseEndTime(time: string): number {
  return time === MIDNIGHT ? MINUTES_PER_DAY : parseStartTime(time);
}

export function formatClockTime(minuteOfDay: number): string {
  const hours = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const parts = [hours, minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the earliest start and the latest end. `spans` must not be empty. */
export function mergeTimeSpans(spans: readonly TimeSpan[]): TimeSpan {
  return {
    startTime: formatClockTime(Math.min(...spans.map((span) => parseStartTime(span.startTime)))),
    endTime: formatClockTime(Math.max(...spans.map((span) => parseEndTime(span.endTime)))),
  };
}

export function formatTimeSpan({ startTime, endTime }: TimeSpan): string {
  return `${startTime} – ${endTime}`;
}

/** Returns the end that keeps the span's length when it starts at `startTime`, midnight at the latest. */
export function moveEndTime(span: TimeSpan, startTime: string): string {
  const lengthMinutes = parseEndTime(span.endTime) - parseStartTime(span.startTime);
  return formatClockTime(Math.min(parseStartTime(startTime) + lengthMinutes, MINUTES_PER_DAY));
}
