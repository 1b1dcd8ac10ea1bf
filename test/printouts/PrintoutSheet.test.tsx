import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PrintoutSheet } from '@/components/printouts/PrintoutSheet';
import { DownloadError } from '@/device';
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
  ['Attendee list', 'attendees.pdf'],
  ['Tickets', 'tickets.pdf'],
  ['All hosts', 'schedule.pdf'],
  ['Lee & Kim', 'schedule.pdf?hostName=Lee%20%26%20Kim'],
])('%s shares %s', async (title, pathSuffix) => {
  const { device } = await renderSheet();

  fireEvent.press(await screen.findByRole('button', { name: new RegExp(title) }));

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(device.files.downloadFile.mock.calls[0]?.[0].path).toBe(
    `/events/${EVENT.id}/${pathSuffix}`,
  );
});

test('Tickets is disabled while nobody has a seat', async () => {
  await renderSheet({ ...EVENT, seatsLeft: 20 });

  expect(await screen.findByRole('button', { name: /Tickets/ })).toBeDisabled();
});

test('a failed download can be retried', async () => {
  const { device } = await renderSheet();
  device.files.downloadFile.mockRejectedValueOnce(new DownloadError('/events', null, null));
  fireEvent.press(await screen.findByRole('button', { name: /Attendee list/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledTimes(1));
});
