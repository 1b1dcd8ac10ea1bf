import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PrintoutSheet } from '@/components/printouts/PrintoutSheet';
import { buildEvent, buildEventSession } from '@test/factories/events';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const EVENT = buildEvent({
  capacity: 20,
  seatsLeft: 18,
  sessions: [
    buildEventSession({ hostName: 'Lee & Kim' }),
    buildEventSession({ hostName: 'Ms Raman' }),
  ],
});

function renderSheet(event = EVENT) {
  fakeApi.respond('get', '/events/{event_id}', event);
  return renderScreen(<PrintoutSheet eventId={event.id} isOpen onClose={jest.fn()} />, {
    user: buildStaffUser(),
  });
}

test.each([
  ['Attendee list', 'attendees', {}],
  ['Tickets', 'tickets', {}],
  ['All hosts', 'schedule', {}],
  ['Lee & Kim', 'schedule', { hostName: 'Lee & Kim' }],
] as const)('%s shares the %s PDF', async (title, kind, expectedQuery) => {
  const path = `/events/{event_id}/${kind}.pdf` as const;
  fakeApi.respond('get', path, '%PDF');
  const { device } = await renderSheet();

  fireEvent.press(await screen.findByRole('button', { name: new RegExp(title) }));

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(fakeApi.getRequests('get', path).map(({ query }) => query)).toEqual([expectedQuery]);
});

test('Tickets is disabled while nobody has a seat', async () => {
  await renderSheet({ ...EVENT, seatsLeft: 20 });

  expect(await screen.findByRole('button', { name: /Tickets/ })).toBeDisabled();
});

test('a failed download can be retried', async () => {
  const { device } = await renderSheet();
  fakeApi.disconnect('get', '/events/{event_id}/attendees.pdf');
  fireEvent.press(await screen.findByRole('button', { name: /Attendee list/ }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.respond('get', '/events/{event_id}/attendees.pdf', '%PDF');

  fireEvent.press(retryButton);

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledTimes(1));
});
