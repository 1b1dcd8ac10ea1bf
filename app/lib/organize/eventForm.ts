import {
  addDaysToDateKey,
  convertWallTimeToInstant,
  formatTime,
  getDateKey,
  type DateKey,
} from '../schoolTime';

export const AUDIENCE_LABELS = {
  student: 'Students',
  parent: 'Parents',
  staff: 'Staff',
  attendee: 'Other attendees',
} as const;

export type AudienceRole = keyof typeof AUDIENCE_LABELS;

export const AUDIENCE_ROLES = Object.keys(AUDIENCE_LABELS) as AudienceRole[];

/** As an end time, this is the midnight that ends the event's date. */
export const MIDNIGHT = '00:00';

/** A date and an `HH:mm` time on the school's clocks. */
export interface WallTime {
  date: DateKey;
  time: string;
}

export interface SessionForm {
  /** The server's ID when `isSaved`, otherwise only a list key. */
  id: string;
  isSaved: boolean;
  title: string;
  hostName: string;
  startTime: string;
  endTime: string;
  venueId: string | null;
  capacity: string;
}

/** What the editor shows. Numbers stay text, so that invalid input can be corrected. */
export interface EventForm {
  title: string;
  description: string;
  categoryId: string | null;
  coverImageId: string | null;
  venueId: string | null;
  audienceRoles: AudienceRole[];
  date: DateKey;
  sessions: SessionForm[];
  capacity: string;
  registrationOpensAt: WallTime | null;
  registrationClosesAt: WallTime | null;
  certificateType: 'none' | 'participation' | 'completion';
  certificateTemplate: 'classic' | 'modern' | 'festive';
}

export type EventField = keyof EventForm;

export const EMPTY_EVENT_FORM: EventForm = {
  title: '',
  description: '',
  categoryId: null,
  coverImageId: null,
  venueId: null,
  audienceRoles: ['student', 'staff'],
  date: '',
  sessions: [],
  capacity: '',
  registrationOpensAt: null,
  registrationClosesAt: null,
  certificateType: 'none',
  certificateTemplate: 'classic',
};

export function convertToWallTime(instant: string | number, timeZone: string): WallTime {
  return { date: getDateKey(instant, timeZone), time: formatTime(instant, timeZone) };
}

export function convertToInstant({ date, time }: WallTime, timeZone: string): string {
  return convertWallTimeToInstant(date, time, timeZone);
}

/** Returns text that sorts as the times do. */
export function getSortKey({ date, time }: WallTime): string {
  return `${date} ${time}`;
}

export function getEndWallTime(date: DateKey, endTime: string): WallTime {
  return { date: endTime === MIDNIGHT ? addDaysToDateKey(date, 1) : date, time: endTime };
}

export function getSessionInstants(
  date: DateKey,
  { startTime, endTime }: Pick<SessionForm, 'startTime' | 'endTime'>,
  timeZone: string,
): { startAt: string; endAt: string } {
  return {
    startAt: convertToInstant({ date, time: startTime }, timeZone),
    endAt: convertToInstant(getEndWallTime(date, endTime), timeZone),
  };
}
