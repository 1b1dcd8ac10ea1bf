import { act, screen } from '@testing-library/react-native';

import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { buildEvent, buildEventSession, NOW } from '@test/factories/events';
import { buildRegistration } from '@test/factories/registrations';
import { buildSchool, buildStaffUser, buildUser } from '@test/factories/users';
import { fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { pressButton, renderEventDetail } from './renderEventDetail';

beforeEach(() => void jest.useFakeTimers({ now: NOW }));

test.each([
  ['Registration opens', { registrationOpensAt: '2027-01-11T18:00:00Z' }],
  ['Registration has closed', { registrationClosesAt: NOW.toISOString() }],
  ['This event has ended', { status: 'completed' as const }],
  [
    'The hall is flooded.',
    { status: 'cancelled' as const, cancellationReason: 'The hall is flooded.' },
  ],
  ['Every session is full', { sessions: [buildEventSession({ seatsLeft: 0 })] }],
])('shows "%s" and no Register button', async (message, overrides) => {
  await renderEventDetail(buildEvent(overrides));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('Register appears when registration opens', async () => {
  await renderEventDetail(buildEvent({ registrationOpensAt: '2027-01-11T17:00:10Z' }));

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole('button', { name: 'Register' })).toBeEnabled();
});

test('offline it says "Connect to register"', async () => {
  await renderEventDetail(buildEvent());

  setOnline(false);

  expect(screen.getByText('Connect to register')).toBeOnTheScreen();
});

test('an unknown event is not found', async () => {
  fakeApi.fail('get', '/events/{event_id}', { status: 404, error: 'not_found' });

  await renderScreen(<EventDetailScreen route={{ params: { eventId: 'unknown' } }} />);

  expect(await screen.findByRole('heading', { name: 'Event not found' })).toBeOnTheScreen();
});

test('Show on map opens the venue', async () => {
  const { onNavigate } = await renderEventDetail(buildEvent());

  await pressButton(/Show on map/);

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {
    screen: 'Map',
    params: { venueId: 'venue-1' },
  });
});

test('hides the features that the school turned off', async () => {
  const user = buildUser({ school: buildSchool({ features: [] }) });

  await renderEventDetail(buildEvent({ certificateType: 'participation' }), { user });

  expect(screen.queryByRole('button', { name: /Open chat|Show on map/ })).toBeNull();
  expect(screen.queryByText(/Certificate/)).toBeNull();
});

test.each([
  ['Edit event', 'EventEditor'],
  ['Scan tickets', 'Scanner'],
  ['Attendees', 'Attendees'],
])('staff open %s', async (label, routeName) => {
  const { onNavigate } = await renderEventDetail(buildEvent(), { user: buildStaffUser() });

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, { eventId: 'event-1' });
});

test('a checked-in user cannot cancel', async () => {
  await renderEventDetail(buildEvent(), {
    registrations: [buildRegistration({ status: 'checked_in' })],
  });

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel registration' })).toBeNull();
});

test('a cancellation removes the ticket even if the next refresh fails', async () => {
  await renderEventDetail(buildEvent(), { registrations: [buildRegistration()] });
  await pressButton('Cancel registration');
  fakeApi.respond('delete', '/registrations/{registration_id}', undefined);
  fakeApi.disconnect('get', '/registrations');

  await pressButton('Give up my seat');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test('a calendar that cannot open is reported', async () => {
  const { device } = await renderEventDetail(buildEvent());
  device.calendar.openEventDialog.mockRejectedValue(new Error('No calendar app'));

  await pressButton('Add to calendar');

  expect(await screen.findByText('Couldn’t open your calendar.')).toBeOnTheScreen();
});

test('a rate-limited cancellation says that the seat is kept', async () => {
  await renderEventDetail(buildEvent(), { registrations: [buildRegistration()] });
  fakeApi.fail('delete', '/registrations/{registration_id}', {
    status: 429,
    error: 'rate_limited',
  });

  await pressButton('Cancel registration');
  await pressButton('Give up my seat');

  expect(await screen.findByText(/still booked\. Try again later/)).toBeOnTheScreen();
});

test('"Tomorrow" becomes "Today" at midnight on an open screen', async () => {
  await renderEventDetail(
    buildEvent({
      registrationOpensAt: '2027-01-12T14:00:00Z',
      sessions: [
        buildEventSession({ startAt: '2027-01-13T14:00:00Z', endAt: '2027-01-13T15:00:00Z' }),
      ],
    }),
  );
  expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-01-12T05:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Today, 09:00')).toBeOnTheScreen();
});

test('a cover photo is loaded through the image cache', async () => {
  const { device } = await renderEventDetail(buildEvent({ coverImageId: 'image-1' }));

  expect(device.files.cacheImage).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/images/image-1', version: 'image-1' }),
  );
});
