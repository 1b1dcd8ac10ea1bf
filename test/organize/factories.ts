import { EMPTY_EVENT_FORM, type EventForm, type SessionForm } from '@/lib/organize/eventForm';

export function buildSessionForm(overrides: Partial<SessionForm> = {}): SessionForm {
  return {
    id: 'session-1',
    isSaved: true,
    title: 'Heats',
    hostName: '',
    startTime: '09:00',
    endTime: '10:00',
    venueId: null,
    capacity: '',
    ...overrides,
  };
}

/** A complete form for Monday 8 March 2027. */
export function buildEventForm(overrides: Partial<EventForm> = {}): EventForm {
  return {
    ...EMPTY_EVENT_FORM,
    title: 'Robotics Final',
    categoryId: 'category-1',
    venueId: 'venue-1',
    date: '2027-03-08',
    sessions: [buildSessionForm()],
    capacity: '20',
    ...overrides,
  };
}
