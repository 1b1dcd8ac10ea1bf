import { expect, getPushes, test } from './support';
import {
  ADMIN,
  getButton,
  getHeading,
  getVisibleText,
  listRegistrations,
} from './support/attendee';
import { buildSession, createPublishedEvent, registerUser } from './support/events';

test('a one-session event takes three taps from the list', async ({ createUser, openApp }) => {
  await createPublishedEvent(await createUser(ADMIN));
  const student = await createUser();
  const page = await openApp(student);

  await getButton(page, /^Robotics Final/).click();
  await getButton(page, 'Register').click();
  await getButton(page, 'Confirm registration').click();

  await expect(getHeading(page, 'You’re registered')).toBeVisible();
  expect(await listRegistrations(student)).toMatchObject([{ status: 'registered' }]);
});

test('the second user of a one-seat event is waitlisted', async ({ createUser, openApp }) => {
  const event = await createPublishedEvent(await createUser(ADMIN), { capacity: 1 });
  await registerUser(await createUser(), event.id);
  const student = await createUser();
  const page = await openApp(student, { path: `/events/${event.id}` });

  await getButton(page, 'Join waitlist').click();
  await getButton(page, 'Confirm waitlist place').click();

  await expect(getHeading(page, 'You’re on the waitlist')).toBeVisible();
  expect(await listRegistrations(student)).toMatchObject([
    { status: 'waitlisted', waitlistPosition: 1 },
  ]);
});

test('a cancellation promotes the waitlisted user with a push', async ({ createUser, openApp }) => {
  const event = await createPublishedEvent(await createUser(ADMIN), { capacity: 1 });
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  await registerUser(firstUser, event.id);
  await registerUser(secondUser, event.id);
  const secondPage = await openApp(secondUser, { path: '/my-events' });
  await expect(getVisibleText(secondPage, 'Waitlist · 1st in line')).toBeVisible();
  const firstPage = await openApp(firstUser, { path: `/events/${event.id}` });

  await getButton(firstPage, 'Cancel registration').click();
  await getButton(firstPage, 'Give up my seat').click();

  await expect(getButton(firstPage, 'Join waitlist')).toBeVisible();
  await expect(getButton(secondPage, 'My ticket, Robotics Final')).toBeVisible();
  expect(await getPushes(secondUser.id)).toMatchObject([{ title: 'You have a seat' }]);
});

test('sessions three minutes apart show "Sessions overlap"', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, {
    sessions: [
      buildSession(admin, '10:00', '10:30', { title: 'Session A' }),
      buildSession(admin, '10:33', '11:00', { title: 'Session B' }),
    ],
  });
  const page = await openApp(await createUser(), { path: `/events/${event.id}` });

  await getButton(page, 'Register').click();
  await page.getByRole('checkbox', { name: 'Session A' }).click();
  await page.getByRole('checkbox', { name: 'Session B' }).click();

  await expect(getVisibleText(page, 'Sessions overlap')).toBeVisible();
  await expect(getButton(page, 'Confirm registration')).toBeDisabled();
});

test('a clash with another event names it and still allows registering', async ({
  createUser,
  openApp,
}) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  await registerUser(student, (await createPublishedEvent(admin, { title: 'Chess Club' })).id);
  const event = await createPublishedEvent(admin);
  const page = await openApp(student, { path: `/events/${event.id}` });

  await getButton(page, 'Register').click();
  await expect(getVisibleText(page, 'You also have Chess Club (15:30 – 17:30)')).toBeVisible();
  await getButton(page, 'Confirm registration').click();

  await expect(getHeading(page, 'You’re registered')).toBeVisible();
});

test('a promoted user whose session filled up chooses again', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, {
    capacity: 1,
    sessions: [
      buildSession(admin, '10:00', '10:30', { title: 'Lab tour', capacity: 1 }),
      buildSession(admin, '11:00', '11:30', { title: 'Lecture' }),
    ],
  });
  const student = await createUser();
  await registerUser(admin, event.id, [event.sessions[0]!.id]);
  await registerUser(student, event.id, [event.sessions[0]!.id]);
  await admin.api.patch('/events/{event_id}', {
    params: { path: { event_id: event.id } },
    body: { version: event.version, capacity: 2 },
  });
  const page = await openApp(student, { path: '/my-events' });

  await getButton(page, 'Choose sessions, Robotics Final').click();
  await getButton(page, 'Change sessions').click();
  await expect(page.getByRole('checkbox', { name: 'Lab tour' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Lecture' }).click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, 'Choose your sessions again')).toBeHidden();
  expect(await listRegistrations(student)).toMatchObject([
    { needsSessionChoice: false, sessions: [{ title: 'Lecture' }] },
  ]);
});
