import {
  captureScreen,
  createSession,
  expect,
  failRequests,
  setOffline,
  stallRequests,
  test,
} from '../support';
import {
  ADMIN,
  buildSlots,
  cancelEvent,
  expandHost,
  getButton,
  getHeading,
  getSlot,
  getVisibleText,
  waitUntilCached,
} from '../support/attendee';
import { SAMPLE_IMAGE_PATH } from '../support/campus';
import { postMessage } from '../support/chat';
import {
  buildSession,
  createPublishedEvent,
  ensureVenue,
  registerUser,
  uploadCover,
} from '../support/events';

const LONG_VENUE_NAME = 'Margaret Whitfield Performing Arts Auditorium';
const LONG_TITLE =
  'An Evening of Chamber Music, Poetry and Short Films by the Senior School, with Refreshments from the Parents’ Committee';

test('event list and My events of the sample school', async ({ openApp }) => {
  const page = await openApp(await createSession({ email: 'maya.okafor@northfield.example' }));
  await expect(getButton(page, /seats? left/).first()).toBeVisible();
  await captureScreen(page, 'events');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, 'No matching events')).toBeVisible();
  await captureScreen(page, 'events-no-matches');
  await page.getByRole('tab', { name: 'My events' }).click();
  await expect(getButton(page, /^My ticket/).first()).toBeVisible();
  await captureScreen(page, 'my-events');
  await page.getByRole('tab', { name: /^Past/ }).click();
  await setOffline(page, true);
  await captureScreen(page, 'my-events-past-offline');
});

test('loading, error and empty lists', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    beforeLoad: (page) => stallRequests(page, '/events'),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'events-loading');
  await failRequests(page, '/events');
  await page.reload();
  await expect(getHeading(page, 'Couldn’t load events')).toBeVisible();
  await captureScreen(page, 'events-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, 'No upcoming events')).toBeVisible();
  await captureScreen(page, 'events-empty');
  await page.getByRole('tab', { name: 'My events' }).click();
  await expect(getHeading(page, 'Nothing booked yet')).toBeVisible();
  await captureScreen(page, 'my-events-empty');
});

test('from event detail to ticket', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, {
    title: 'Inter-house Robotics Final',
    venueId: (await ensureVenue(admin, LONG_VENUE_NAME)).id,
    sessions: [
      buildSession(admin, '15:30', '16:15', { title: 'Qualifying heats' }),
      buildSession(admin, '16:18', '16:45', { title: 'Meet the judges' }),
      buildSession(admin, '16:20', '17:00', {
        title: 'Pit-lane tour',
        capacity: 6,
        venueId: (await ensureVenue(admin, 'Workshop 2')).id,
      }),
    ],
  });
  const page = await openApp(await createUser(), {
    path: `/events/${event.id}`,
    beforeLoad: (page) =>
      page.addInitScript(() =>
        localStorage.setItem('belltower.notificationPermission', 'undetermined'),
      ),
  });
  await expect(getHeading(page, 'Schedule')).toBeVisible();
  await captureScreen(page, 'event-detail');
  await getButton(page, 'Register').click();
  await page.getByRole('checkbox', { name: 'Qualifying heats' }).click();
  await page.getByRole('checkbox', { name: 'Meet the judges' }).click();
  await captureScreen(page, 'registration-overlap');
  await page.getByRole('checkbox', { name: 'Meet the judges' }).click();
  await page.getByRole('checkbox', { name: 'Pit-lane tour' }).click();
  await getButton(page, 'Confirm registration').click();
  await expect(getButton(page, 'View ticket')).toBeVisible();
  await captureScreen(page, 'registration-success');
  await getButton(page, 'View ticket').click();
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await captureScreen(page, 'ticket');
  await getButton(page, 'Back').click();
  await page.mouse.wheel(0, 2000);
  await getButton(page, 'Cancel registration').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-registered');
  await getButton(page, 'Cancel registration').click();
  await captureScreen(page, 'registration-cancel');
});

test('an event with a photo and announcements', async ({ createUser, openApp }) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  const coverImageId = await uploadCover(admin, SAMPLE_IMAGE_PATH);
  const event = await createPublishedEvent(admin, { coverImageId });
  await registerUser(student, event.id);
  const page = await openApp(student);
  await expect(getButton(page, /^Robotics Final/)).toBeVisible();

  for (const text of ['Teams, bring spare batteries.', 'Doors open at 15:10.']) {
    await postMessage(page, admin, { channelId: event.id, text, isAnnouncement: true });
  }
  await getButton(page, /^Robotics Final/).click();
  await expect(getVisibleText(page, 'Doors open at 15:10.')).toBeVisible();
  await expect(page.locator('img[src^="blob:"], img[src^="data:"]').last()).toBeVisible();
  await captureScreen(page, 'event-detail-photo');
  await getButton(page, 'Show all 2 announcements').click();
  await getButton(page, 'Cancel registration').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-announcements');
  await getButton(page, 'My ticket').click();
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await captureScreen(page, 'ticket-photo');
});

test('waitlist with a clash', async ({ createUser, openApp }) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  const event = await createPublishedEvent(admin, {
    title: LONG_TITLE,
    categoryName: 'Festival',
    capacity: 1,
  });
  await registerUser(admin, event.id);
  await registerUser(student, (await createPublishedEvent(admin)).id);
  const page = await openApp(student, { path: `/events/${event.id}` });
  await getButton(page, 'Join waitlist').click();
  await captureScreen(page, 'registration-waitlist-clash');
  await getButton(page, 'Confirm waitlist place').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'registration-waitlisted');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'event-detail-waitlisted');
});

test('unavailable events', async ({ createUser, openApp }) => {
  const [admin, student] = [await createUser(ADMIN), await createUser({ name: 'ليلى حسن' })];
  const event = await createPublishedEvent(admin, {
    title: 'Winter Cross-Country',
    categoryName: 'Sports day',
  });
  const futureEvent = await createPublishedEvent(admin, {
    title: 'Kitchen Chemistry',
    categoryName: 'Workshop',
    certificateType: 'completion',
    registrationOpensAt: buildSession(admin, '09:00', '10:00').startAt,
  });
  const registration = await registerUser(student, event.id);
  const page = await openApp(student);
  await waitUntilCached(page, ['upcoming', 'registrations']);
  await setOffline(page, true);
  await captureScreen(page, 'events-offline');
  await getButton(page, /^Kitchen Chemistry/).click();
  await captureScreen(page, 'event-detail-offline');
  await page.goto(`/tickets/${registration.id}`);
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await captureScreen(page, 'ticket-offline');
  await cancelEvent(admin, event.id, 'The course is flooded. We’ll announce a new date next week.');
  await setOffline(page, false);
  await expect(getHeading(page, 'This ticket is no longer valid')).toBeVisible();
  await captureScreen(page, 'ticket-cancelled');
  await getButton(page, 'View event').click();
  await expect(getVisibleText(page, 'The course is flooded')).toBeVisible();
  await captureScreen(page, 'event-detail-cancelled');
  await page.goto(`/events/${registration.id}`);
  await expect(getHeading(page, 'Event not found')).toBeVisible();
  await captureScreen(page, 'event-detail-not-found');
  const staffPage = await openApp(admin, { path: `/events/${futureEvent.id}` });
  await expect(getVisibleText(staffPage, 'Registration opens')).toBeVisible();
  await captureScreen(staffPage, 'event-detail-staff-not-open');
});

test('appointment slots', async ({ createUser, openApp }) => {
  const [admin, parent] = [await createUser(ADMIN), await createUser({ role: 'parent' })];
  const event = await createPublishedEvent(admin, {
    title: 'Year 9 Parents’ Evening',
    categoryName: 'Parent event',
    sessions: buildSlots(admin, ['Ana Núñez', 'Daniel Whitlock', 'Priya Raman'], 6),
  });
  const findSlotId = (index: number) =>
    event.sessions.filter(({ hostName }) => hostName === 'Daniel Whitlock')[index]!.id;
  await registerUser(admin, event.id, [findSlotId(1)]);
  const page = await openApp(parent, { path: `/events/${event.id}` });
  await getVisibleText(page, 'Priya Raman').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-slots');
  await getButton(page, 'Register').click();
  await getSlot(page, 'Ana Núñez', '16:00').click();
  await expandHost(page, 'Daniel Whitlock');
  await getSlot(page, 'Daniel Whitlock', '16:30').click();
  await captureScreen(page, 'slot-picker');
  await registerUser(await createUser(), event.id, [findSlotId(2)]);
  await getButton(page, 'Confirm registration').click();
  await expect(getVisibleText(page, 'Someone just took this')).toBeVisible();
  await captureScreen(page, 'slot-picker-taken');
  await getButton(page, 'Confirm registration').click();
  await expect(getButton(page, 'View ticket')).toBeVisible();
  await captureScreen(page, 'slot-picker-success');
});
