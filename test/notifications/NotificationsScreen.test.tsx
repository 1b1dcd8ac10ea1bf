import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InboxNotification } from '@/api/notifications';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import {
  buildInboxPage,
  buildNotification,
  NOTIFIED_EVENT_ID,
} from '@test/factories/notifications';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const READ_ROW = buildNotification({ readAt: '2027-01-11T14:06:00Z' });

function respondWithRows(...rows: InboxNotification[]) {
  fakeApi.respond('get', '/notifications', buildInboxPage(rows));
}

test('rows are grouped by the school’s day', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T15:00:00Z') });
  respondWithRows(
    buildNotification(),
    buildNotification({ id: 'late-evening', createdAt: '2027-01-11T04:00:00Z' }),
  );

  await renderScreen(<NotificationsScreen />);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test.each([
  ['promotion', 'EventDetail', { eventId: NOTIFIED_EVENT_ID }],
  ['certificate', 'EventDetail', { eventId: NOTIFIED_EVENT_ID }],
  ['announcement', 'Channel', { channelId: NOTIFIED_EVENT_ID }],
  ['message_report', 'MessageReports', undefined],
  ['deletion_request', 'DeletionRequests', undefined],
] as const)('a %s row opens %s', async (kind, routeName, params) => {
  respondWithRows(buildNotification({ kind }));
  const { onNavigate } = await renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /You have a seat/ }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(routeName, params));
});

test('opening a row marks it as read', async () => {
  respondWithRows(buildNotification());
  fakeApi.respond(
    'post',
    '/notifications/{notification_id}/read',
    () => void respondWithRows(READ_ROW),
  );
  await renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, You have a seat/ }));

  expect(await screen.findByRole('button', { name: /^You have a seat/ })).toBeOnTheScreen();
});

test('Mark all read stops at the newest row on screen', async () => {
  respondWithRows(buildNotification());
  fakeApi.respond('post', '/notifications/read', () => void respondWithRows(READ_ROW));
  await renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await screen.findByRole('button', { name: /^You have a seat/ });
  expect(fakeApi.getRequests('post', '/notifications/read')[0]?.body).toEqual({
    createdUntil: READ_ROW.createdAt,
  });
});

test('a failed Mark all read is reported', async () => {
  respondWithRows(buildNotification());
  fakeApi.disconnect('post', '/notifications/read');
  await renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText(/can’t reach Belltower/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  fakeApi.fail('get', '/notifications');
  await renderScreen(<NotificationsScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  respondWithRows();

  fireEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'No notifications yet' })).toBeOnTheScreen();
});
