import {
  describeOverlap,
  doSessionsOverlap,
  findClashingRegistrations,
  findOverlappingSessions,
} from '@/lib/sessionClashes';
import { buildRegistration } from '@test/factories/registrations';
import { buildTimedSession } from '@test/factories/sessions';

const heats = buildTimedSession('Heats', '10:00', '10:30');

test.each([
  ['10:15', true],
  ['10:33', true],
  ['10:34', true],
  ['10:35', false],
])('a session from %s overlaps one that ends at 10:30: %s', (startTime, isExpected) => {
  const later = buildTimedSession('Final', startTime, '11:00');

  expect([doSessionsOverlap(heats, later), doSessionsOverlap(later, heats)]).toEqual([
    isExpected,
    isExpected,
  ]);
});

test('finds each session that a long one covers', () => {
  const fair = buildTimedSession('Fair', '09:00', '13:00');
  const lunch = buildTimedSession('Lunch', '12:00', '12:30');

  expect(findOverlappingSessions([lunch, heats, fair])).toEqual([
    [fair, heats],
    [fair, lunch],
  ]);
});

test.each([
  ['10:15', 'Final starts before Heats ends.'],
  ['10:30', 'Final starts just as Heats ends.'],
  ['10:31', 'Final starts 1 minute after Heats ends.'],
  ['10:33', 'Final starts 3 minutes after Heats ends.'],
])('explains an overlap from %s', (startTime, expected) => {
  expect(describeOverlap([heats, buildTimedSession('Final', startTime, '11:00')])).toBe(expected);
});

test('only active registrations at other events clash', () => {
  const clashing = buildRegistration({ eventId: 'other', sessions: [heats] });
  const registrations = [
    clashing,
    buildRegistration({ eventId: 'current', sessions: [heats] }),
    buildRegistration({ eventId: 'cancelled', sessions: [heats], status: 'cancelled' }),
  ];

  expect(findClashingRegistrations(registrations, 'current', [heats])).toEqual([clashing]);
});
