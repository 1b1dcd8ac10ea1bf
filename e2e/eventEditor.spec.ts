import { expect, getPushes, setOffline, test } from './support';
import { buildSession, createPublishedEvent, ensureVenue, registerUser } from './support/events';
import {
  choosePhoto,
  fetchEvent,
  fillField,
  getSchoolDate,
  listEvents,
  ORGANIZER,
  patchEvent,
  pickValue,
  pressButton,
  skipSteps,
} from './support/organize';

test('a teacher creates and publishes an event in the school’s zone', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  await ensureVenue(staff, 'Science Lab 3');
  const page = await openApp(staff, { path: '/organize', timezoneId: 'Asia/Seoul' });

  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Kitchen Chemistry');
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await pressButton(page, 'Next');
  await pressButton(page, /^Venue,/);
  await page.getByRole('searchbox', { name: 'Search venues' }).fill('lab');
  await page.getByRole('radio', { name: 'Science Lab 3' }).click();
  await pressButton(page, 'Next');
  await pickValue(page, 'Date', getSchoolDate(staff, 1));
  await pressButton(page, 'Add a session');
  await pickValue(page, 'Starts', '16:00');
  await pressButton(page, 'Add session');
  await pressButton(page, 'Next');
  await fillField(page, 'Capacity', '24');
  await page.getByRole('radio', { name: 'Participation' }).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Publish');

  await expect(page.getByRole('tab', { name: 'Upcoming · 1' })).toBeVisible();
  const [event] = await listEvents(await createUser(), 'upcoming');
  expect(event).toMatchObject({
    title: 'Kitchen Chemistry',
    capacity: 24,
    certificateType: 'participation',
  });
  expect(Date.parse(event?.startAt ?? '')).toBe(
    Date.parse(buildSession(staff, '16:00', '17:00').startAt),
  );
});

test('a version conflict keeps the input, and both edits end up saved', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  const event = await createPublishedEvent(staff);
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });
  await fillField(page, 'Title', 'Robotics Grand Final');
  await patchEvent(await createUser({ role: 'staff' }), event.id, {
    version: event.version,
    capacity: 50,
  });

  await pressButton(page, 'Save changes');
  await expect(page.getByText('They changed the capacity.')).toBeVisible();
  await pressButton(page, 'Add my changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await fetchEvent(staff, event.id)).toMatchObject({
    title: 'Robotics Grand Final',
    capacity: 50,
  });
});

test('input survives a failed offline save and a restart', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ORGANIZER), { path: '/event-editor' });
  await fillField(page, 'Title', 'Lantern Night');
  await setOffline(page, true);
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Not saved')).toBeVisible();

  await page.goto('/organize');
  await setOffline(page, false);
  await pressButton(page, /^Lantern Night/);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lantern Night');
});

test('the slot generator makes 300 appointments for 25 hosts', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  const page = await openApp(staff, { path: '/event-editor' });
  await fillField(page, 'Title', 'Parents’ Evening');
  await skipSteps(page, 2);
  await pickValue(page, 'Date', getSchoolDate(staff, 7));

  await pressButton(page, 'Add appointment slots');
  await fillField(
    page,
    'Hosts',
    Array.from({ length: 25 }, (_, index) => `Teacher ${index + 1}`).join('\n'),
  );
  await pressButton(page, 'Add 300 slots');
  await pressButton(page, 'Save draft');

  await expect(page.getByText('Draft saved')).toBeVisible();
  const [draft] = await listEvents(staff, 'drafts');
  const { sessions } = await fetchEvent(staff, draft?.id ?? '');
  expect(sessions).toHaveLength(300);
  expect(sessions[0]).toMatchObject({ hostName: 'Teacher 1', capacity: 1 });
});

test('a cover photo survives a restart and is saved with the event', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  const event = await createPublishedEvent(staff);
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });
  await choosePhoto(page, 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();

  await page.reload();
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await fetchEvent(staff, event.id)).coverImageId).toEqual(expect.any(String));
});

test('the editor warns that the venue is already booked', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await createPublishedEvent(staff, { title: 'Choir Rehearsal' });
  const event = await createPublishedEvent(staff);
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });

  await pressButton(page, 'Next');

  await expect(
    page.getByText('Great Hall is booked for “Choir Rehearsal”, 15:30 – 17:30.'),
  ).toBeVisible();
});

test('removing a booked session asks first, then notifies who booked it', async ({
  createUser,
  openApp,
}) => {
  const [staff, student] = [await createUser(ORGANIZER), await createUser()];
  const sessions = [
    buildSession(staff, '09:00', '10:00', { title: 'Heats' }),
    buildSession(staff, '11:00', '12:00'),
  ];
  const event = await createPublishedEvent(staff, { sessions });
  await registerUser(
    student,
    event.id,
    event.sessions.map(({ id }) => id),
  );
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });
  await skipSteps(page, 2);

  await pressButton(page, /^Heats/);
  await pressButton(page, 'Remove session');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Remove and notify');

  await expect
    .poll(() => getPushes(student.id))
    .toMatchObject([{ title: 'Change to Robotics Final' }]);
});
