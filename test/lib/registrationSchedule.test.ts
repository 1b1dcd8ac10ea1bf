import {
  buildCalendarEvent,
  partitionRegistrations,
  type ScheduledRegistration,
} from '@/lib/registrationSchedule';
import { buildReminders } from '@/lib/reminders';
import { formatWaitlistPosition } from '@/lib/seatLabels';
import { buildEvent, NOW } from '@test/factories/events';
import { buildRegistration } from '@test/factories/registrations';
import { buildTimedSession } from '@test/factories/sessions';

const TIME_ZONE = 'America/New_York';
const heats = buildTimedSession('Heats', '15:00', '15:30');
const final = buildTimedSession('Final', '17:00', '18:00');
const finalOnly = buildRegistration({
  event: buildEvent({ sessions: [heats, final] }),
  sessions: [final],
});

test('a calendar entry covers only the chosen sessions', () => {
  expect(buildCalendarEvent(finalOnly as ScheduledRegistration, TIME_ZONE)).toMatchObject({
    startAt: new Date(final.startAt),
    endAt: new Date(final.endAt),
    notes: 'Final: 17:00 – 18:00',
  });
});

test('a reminder fires 30 minutes before the first chosen session', () => {
  expect(buildReminders([finalOnly], TIME_ZONE)).toMatchObject([
    { fireAt: new Date('2027-01-11T21:30:00Z'), data: { eventId: finalOnly.eventId } },
  ]);
});

test.each(['waitlisted', 'cancelled', 'checked_in'] as const)(
  'a %s registration has no reminder',
  (status) => {
    expect(buildReminders([buildRegistration({ status })], TIME_ZONE)).toEqual([]);
  },
);

test('a registration that the user cancelled is not listed', () => {
  expect(
    partitionRegistrations([buildRegistration({ status: 'cancelled' })], NOW.getTime()),
  ).toEqual({ upcoming: [], past: [] });
});

test('a cancelled event is listed once, with its newest registration', () => {
  const event = buildEvent({ status: 'cancelled' });
  const registrations = ['newer', 'older'].map((id) =>
    buildRegistration({ id, event, status: 'cancelled' }),
  );

  expect(partitionRegistrations(registrations, NOW.getTime()).upcoming).toMatchObject([
    { id: 'newer' },
  ]);
});

test('an event that has ended is past before the server completes it', () => {
  expect(partitionRegistrations([finalOnly], Date.parse(final.endAt)).past).toEqual([finalOnly]);
});

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [12, '12th'],
  [21, '21st'],
  [111, '111th'],
])('waitlist position %i reads %s', (position, ordinal) => {
  expect(formatWaitlistPosition(position)).toBe(`${ordinal} in line`);
});
