import { fireEvent, screen } from '@testing-library/react-native';

import { EventSheets, type EventSheetName } from '@/components/organize/EventSheets';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

function renderSheet(sheetName: EventSheetName, event = buildEvent()) {
  fakeApi.respond('get', '/events/{event_id}', event);
  return renderScreen(<EventSheets event={event} sheetName={sheetName} onOpenSheet={jest.fn()} />, {
    user: buildStaffUser(),
  });
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a completed event’s menu has no way to edit or cancel it', async () => {
  await renderSheet('menu', buildEvent({ status: 'completed' }));

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Cancel event/ })).toBeNull();
});

test('a draft’s series is published together with the draft', async () => {
  fakeApi.respond(
    'post',
    '/events/{event_id}/series',
    buildPage([buildEvent({ id: 'event-2', status: 'draft' })]),
  );
  fakeApi.respond('post', '/events/publish', buildPage([]));
  await renderSheet('series', buildEvent({ status: 'draft' }));
  fireEvent.press(screen.getByRole('switch', { name: /Publish them together/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Publish 6 events' }));

  await screen.findByText('6 events published');
  expect(fakeApi.getRequests('post', '/events/publish')[0]?.body).toEqual({
    eventIds: ['event-1', 'event-2'],
  });
});

test('a series of more than 52 dates cannot be sent', async () => {
  await renderSheet('series');
  fireEvent.press(screen.getByRole('button', { name: /^Until/ }));

  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2028-01-17');

  expect(await screen.findByRole('button', { name: 'Publish 53 events' })).toBeDisabled();
});

test('a series date says when the venue is booked', async () => {
  const clash = {
    eventId: 'event-2',
    eventTitle: 'Choir',
    venueId: 'venue-1',
    venueName: 'Great Hall',
    startAt: '2027-01-25T20:00:00Z',
    endAt: '2027-01-25T21:00:00Z',
  };
  fakeApi.respond('post', '/venue-clashes/search', buildPage([clash]));

  await renderSheet('series');

  await screen.findByText('Great Hall is booked for “Choir”');
  expect(screen.getByRole('checkbox', { name: /25 January/ })).toHaveTextContent(
    /booked for “Choir”/,
  );
});
