import type { EventSession } from '@/api/events';

import { buildEventSession } from './events';

/** A session on the day of `NOW`, with `HH:mm` times at the school. Its title is also its ID. */
export function buildTimedSession(
  title: string,
  startTime: string,
  endTime: string,
  overrides: Partial<EventSession> = {},
) {
  return buildEventSession({
    id: title,
    title,
    startAt: `2027-01-11T${startTime}:00-05:00`,
    endAt: `2027-01-11T${endTime}:00-05:00`,
    ...overrides,
  });
}

export function buildSlot(hostName: string, startTime: string, endTime: string, seatsLeft = 1) {
  return buildTimedSession(`Meeting with ${hostName}`, startTime, endTime, {
    id: `${hostName} ${startTime}`,
    hostName,
    capacity: 1,
    seatsLeft,
  });
}
