import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import { createEndedEvent, issueCertificates } from '../support/certificates';
import { createWaitlist } from '../support/notifications';
import { ORGANIZER } from '../support/organize';

const path = '/notifications';

test('inbox with rows', async ({ createUser, openApp }) => {
  const [admin, holder, student] = await Promise.all([
    createUser(ORGANIZER),
    createUser(),
    createUser(),
  ]);
  await issueCertificates(admin, (await createEndedEvent(admin, [student])).id);
  const createdUntil = new Date().toISOString();
  await student.api.post('/notifications/read', { body: { createdUntil } });
  const title = 'Lantern Night with the Lower School Choir and the Community Orchestra';
  const { event, releaseSeat } = await createWaitlist(admin, holder, student, { title });
  await releaseSeat();
  await admin.api.post('/events/{event_id}/cancel', {
    params: { path: { event_id: event.id } },
    body: { reason: 'High winds are forecast. We’ll announce a new date next week.' },
  });
  const page = await openApp(student, { path });

  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await captureScreen(page, 'notifications');
  await setOffline(page, true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('inbox loading, failed and empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path,
    beforeLoad: (newPage) => stallRequests(newPage, path),
  });
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await captureScreen(page, 'notifications-loading');

  await failRequests(page, path);
  await page.reload();
  await expect(page.getByText('Couldn’t load notifications')).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('toggles without permission', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ORGANIZER), {
    path: '/profile?notificationPermission=blocked',
  });

  await page
    .getByText('Alerts are off on this phone')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'notification-toggles-blocked');
});
