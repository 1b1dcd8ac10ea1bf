import { subMinutes } from 'date-fns/subMinutes';

import type { Schemas } from '@/api/types';
import type { Reminder } from '@/device';

import {
  getAttendanceTimes,
  getAttendanceVenue,
  isScheduledRegistration,
} from './registrationSchedule';
import { formatTime } from './schoolTime';

export const REMINDER_LEAD_MINUTES = 30;

/** One reminder for each seat, before the first session that the user chose. */
export function buildReminders(
  registrations: readonly Schemas['RegistrationDetail'][],
  timeZone: string,
): Reminder[] {
  return registrations
    .filter(isScheduledRegistration)
    .filter(({ status, event }) => status === 'registered' && event.status === 'published')
    .map((registration) => {
      const { startAt } = getAttendanceTimes(registration);
      const venue = getAttendanceVenue(registration);
      return {
        id: `reminder-${registration.id}`,
        title: registration.event.title,
        body: `Starts at ${formatTime(startAt, timeZone)}${venue ? ` · ${venue.name}` : ''}`,
        data: { eventId: registration.eventId },
        fireAt: subMinutes(startAt, REMINDER_LEAD_MINUTES),
      };
    });
}
