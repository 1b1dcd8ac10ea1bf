import { expect, test } from './support';
import {
  ADMIN,
  buildSlots,
  expandHost,
  getButton,
  getHeading,
  getSlot,
  getVisibleText,
  listRegistrations,
} from './support/attendee';
import { createPublishedEvent, registerUser } from './support/events';

const HOST_NAMES = ['Ana Núñez', 'Ben Cole'];

test('the loser of a race for a slot is told and keeps the other choices', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, { sessions: buildSlots(admin, HOST_NAMES, 3) });
  const [winner, loser] = [
    await createUser({ role: 'parent' }),
    await createUser({ role: 'parent' }),
  ];
  const path = `/events/${event.id}/slots`;
  const [winnerPage, loserPage] = [await openApp(winner, { path }), await openApp(loser, { path })];
  await getSlot(winnerPage, 'Ana Núñez', '16:00').click();
  await getSlot(loserPage, 'Ana Núñez', '16:00').click();
  await expandHost(loserPage, 'Ben Cole');
  await getSlot(loserPage, 'Ben Cole', '16:30').click();

  await getButton(winnerPage, 'Confirm registration').click();
  await expect(getHeading(winnerPage, 'You’re registered')).toBeVisible();
  await getButton(loserPage, 'Confirm registration').click();

  await expect(
    getVisibleText(loserPage, /Ana Núñez at 16:00.*other choices are kept/),
  ).toBeVisible();
  await expect(getSlot(loserPage, 'Ben Cole', '16:30')).toBeChecked();
  await expect(getSlot(loserPage, 'Ana Núñez', '16:00, Taken')).toBeDisabled();
  await expect(getSlot(loserPage, 'Ana Núñez', '16:30, Clashes with Ben Cole')).toBeDisabled();
});

test('a parent moves one slot and keeps the rest', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, { sessions: buildSlots(admin, HOST_NAMES, 3) });
  const [anaSlots, benSlots] = HOST_NAMES.map((name) =>
    event.sessions.filter(({ hostName }) => hostName === name),
  );
  const parent = await createUser({ role: 'parent' });
  await registerUser(parent, event.id, [anaSlots![0]!.id, benSlots![1]!.id]);
  const page = await openApp(parent, { path: `/events/${event.id}` });

  await getButton(page, 'Change sessions').click();
  await getSlot(page, 'Ana Núñez', '16:30').click();
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'My ticket')).toBeVisible();
  expect(await listRegistrations(parent)).toMatchObject([
    { sessions: [{ id: benSlots![1]!.id }, { id: anaSlots![2]!.id }] },
  ]);
});

test('one of 300 slots is found by searching for its host', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const hostNames = Array.from({ length: 20 }, (_, index) => `Teacher ${index + 10}`);
  const event = await createPublishedEvent(admin, { sessions: buildSlots(admin, hostNames, 15) });
  const page = await openApp(await createUser({ role: 'parent' }), { path: `/events/${event.id}` });

  await getButton(page, 'Register').click();
  await page.getByRole('searchbox').fill('teacher 29');
  await expandHost(page, 'Teacher 29');
  await expect(page.getByRole('checkbox')).toHaveCount(15);
  await getSlot(page, 'Teacher 29', '19:30').click();
  await getButton(page, 'Confirm registration').click();
  await getButton(page, 'View ticket').click();

  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('leaving with unsaved slots asks first', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin, { sessions: buildSlots(admin, HOST_NAMES, 3) });
  const page = await openApp(await createUser({ role: 'parent' }), { path: `/events/${event.id}` });
  await getButton(page, 'Register').click();
  await getSlot(page, 'Ana Núñez', '16:15').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep choosing').click();

  await expect(getSlot(page, 'Ana Núñez', '16:15')).toBeChecked();
});
