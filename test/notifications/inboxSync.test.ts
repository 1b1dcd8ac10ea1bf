import { deliverInboxPage, fetchAndDeliverInbox } from '@/api/inboxSync';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { endSession, restoreSession } from '@/stores/auth';
import {
  buildInboxPage,
  buildNotification,
  NOTIFIED_EVENT_ID,
} from '@test/factories/notifications';
import { buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi, signIn, terminateApp } from '@test/support/environment';

const PAGE = buildInboxPage([buildNotification()]);

async function signInWithEmptyInbox() {
  const device = createFakeDeviceServices();
  await signIn(buildUser(), device);
  await deliverInboxPage(buildInboxPage([]), device);
  return device;
}

test('the backlog at sign-in shows no alert', async () => {
  const device = await signInWithEmptyInbox();
  await endSession();
  await signIn(buildUser(), device);

  await deliverInboxPage(PAGE, device);

  expect(device.notifications.shownNotifications).toEqual([]);
});

test('a background fetch shows a new row with its subject', async () => {
  const device = await signInWithEmptyInbox();
  fakeApi.respond('get', '/notifications', PAGE);

  await fetchAndDeliverInbox(device);

  expect(device.notifications.shownNotifications).toEqual([
    {
      id: 'notification-1',
      title: 'You have a seat',
      body: 'A seat opened at Robotics Final.',
      data: { notificationId: 'notification-1', kind: 'promotion', eventId: NOTIFIED_EVENT_ID },
    },
  ]);
});

test('concurrent deliveries show a row once', async () => {
  const device = await signInWithEmptyInbox();

  await Promise.all([deliverInboxPage(PAGE, device), deliverInboxPage(PAGE, device)]);

  expect(device.notifications.shownNotifications).toHaveLength(1);
});

test('a restart does not repeat an alert', async () => {
  const device = await signInWithEmptyInbox();
  await deliverInboxPage(PAGE, device);
  await terminateApp();
  await restoreSession(device);

  await deliverInboxPage(
    buildInboxPage([buildNotification({ id: 'later' }), ...PAGE.items]),
    device,
  );

  expect(device.notifications.shownNotifications.map(({ id }) => id)).toEqual([
    'notification-1',
    'later',
  ]);
});

test.each([
  ['muted', { isMuted: true }],
  ['read on another device', { readAt: '2027-01-11T14:06:00Z' }],
])('a row that is %s shows no alert', async (_, overrides) => {
  const device = await signInWithEmptyInbox();

  await deliverInboxPage(buildInboxPage([buildNotification(overrides)]), device);

  expect(device.notifications.shownNotifications).toEqual([]);
});

test('a muted promotion still refreshes the registrations', async () => {
  const device = await signInWithEmptyInbox();
  queryClient.setQueryData(queryKeys.registrations, []);

  await deliverInboxPage(buildInboxPage([buildNotification({ isMuted: true })]), device);

  expect(queryClient.getQueryState(queryKeys.registrations)?.isInvalidated).toBe(true);
});

test('a delivery that sign-out overtakes shows nothing', async () => {
  const device = await signInWithEmptyInbox();

  await Promise.all([deliverInboxPage(PAGE, device), endSession()]);

  expect(device.notifications.showNotification).not.toHaveBeenCalled();
});
