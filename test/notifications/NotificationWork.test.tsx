import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '@test/factories/events';
import { buildInboxPage, buildNotification } from '@test/factories/notifications';
import { buildPage } from '@test/factories/pages';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi } from '@test/support/environment';
import { renderApp } from '@test/support/renderApp';

const BACKLOG_ROW = buildNotification({ id: 'earlier' });

beforeEach(() => {
  fakeApi.respond('get', '/notifications', buildInboxPage([BACKLOG_ROW]));
  fakeApi.respond('get', '/events', buildPage([]));
  fakeApi.respond('get', '/registrations', buildPage([]));
  fakeApi.respond('put', '/me/push-token', undefined);
});

async function renderWithLoadedInbox() {
  const { device } = await renderApp();
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  return device;
}

function addInboxRow() {
  fakeApi.respond('get', '/notifications', buildInboxPage([buildNotification(), BACKLOG_ROW]));
}

test('the device token is registered', async () => {
  await renderWithLoadedInbox();

  expect(fakeApi.getRequests('put', '/me/push-token').map(({ body }) => body)).toEqual([
    { token: 'device-token' },
  ]);
});

test('a device without a token registers none', async () => {
  const device = createFakeDeviceServices();
  device.notifications.getDeviceToken.mockResolvedValue(null);

  await renderApp({ device });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  expect(fakeApi.getRequests('put', '/me/push-token')).toEqual([]);
});

test('background fetch is registered', async () => {
  const device = await renderWithLoadedInbox();

  expect(device.backgroundFetch.register).toHaveBeenCalledTimes(1);
});

test('a push frame shows an alert for the new row', async () => {
  const device = await renderWithLoadedInbox();
  addInboxRow();

  await act(async () => device.sockets[0]?.emitFrames({ type: 'push' }));

  await screen.findByRole('button', { name: 'Notifications, 2 unread' });
  await waitFor(() =>
    expect(device.notifications.shownNotifications).toMatchObject([{ id: 'notification-1' }]),
  );
});

test('opening the socket loads rows that arrived while it was closed', async () => {
  const device = await renderWithLoadedInbox();
  addInboxRow();

  await act(async () => device.sockets[0]?.emitOpen());

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('the tap that launches the app opens its event', async () => {
  const event = buildEvent({ title: 'Lantern Night' });
  fakeApi.respond('get', '/events/{event_id}', event);
  const device = createFakeDeviceServices();
  device.notifications.emitTap({ eventId: event.id });

  await renderApp({ device });

  expect(await screen.findByRole('heading', { name: 'Lantern Night' })).toBeOnTheScreen();
});

test('a refresh frame reloads the current user', async () => {
  const device = await renderWithLoadedInbox();
  const requestCount = fakeApi.getRequests('get', '/me').length;

  await act(async () => device.sockets[0]?.emitFrames({ type: 'refresh' }));

  await waitFor(() => expect(fakeApi.getRequests('get', '/me')).toHaveLength(requestCount + 1));
});
