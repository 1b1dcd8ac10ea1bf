import type { Schemas } from '@/api/types';

import { buildEvent, buildEventSession } from './events';

export function buildRegistration(
  overrides: Partial<Schemas['RegistrationDetail']> = {},
): Schemas['RegistrationDetail'] {
  const { event = buildEvent(), sessions = [buildEventSession()] } = overrides;
  return {
    id: 'registration-1',
    eventId: event.id,
    event,
    status: 'registered',
    sessionIds: sessions.map((session) => session.id),
    sessions,
    needsSessionChoice: false,
    createdAt: '2027-01-04T14:00:00Z',
    checkedInAt: null,
    waitlistPosition: null,
    ticketCode: 'ticket-code',
    certificateId: null,
    ...overrides,
  };
}
