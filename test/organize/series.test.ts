import { getNextWeeklyDate, listWeeklyDates } from '@/lib/organize/series';
import { listVenueBookings } from '@/lib/organize/venueBookings';

import { buildEventForm, buildSessionForm } from './factories';

test('weekly dates cover the chosen weekdays through the end date', () => {
  expect(listWeeklyDates('2027-03-09', '2027-03-17', [1, 3])).toEqual([
    '2027-03-10',
    '2027-03-15',
    '2027-03-17',
  ]);
});

test.each([
  ['a future event is a week later', '2027-03-01', '2027-03-15'],
  ['a past event is its next weekday', '2027-04-01', '2027-04-05'],
])('the suggested date for a copy of %s', (_description, today, expectedDate) => {
  expect(getNextWeeklyDate('2027-03-08', today)).toBe(expectedDate);
});

test('a session with its own venue books that venue instead of the event’s', () => {
  const form = buildEventForm({ sessions: [buildSessionForm({ venueId: 'venue-2' })] });

  expect(listVenueBookings(form, ['2027-03-15'], 'America/New_York')).toEqual([
    { venueId: 'venue-2', startAt: '2027-03-15T13:00:00.000Z', endAt: '2027-03-15T14:00:00.000Z' },
  ]);
});
