import { expect, getPushes, setOffline, test } from './support';
import { createChannel, postMessage, sendMessage } from './support/chat';
import { registerUser } from './support/events';

test('an announcement is pinned and pushed to a registered user', async ({
  createUser,
  openApp,
}) => {
  const { staff, student, path } = await createChannel(createUser);
  const studentPage = await openApp(student, { path });
  const staffPage = await openApp(staff, { path });

  await staffPage.getByRole('checkbox', { name: 'Announcement' }).click();
  await sendMessage(staffPage, 'Doors open at 15:10.');

  const pinnedName = 'Pinned announcement: Doors open at 15:10.';
  await expect(studentPage.getByRole('button', { name: pinnedName })).toBeVisible();
  expect(await getPushes(student.id)).toMatchObject([{ body: 'Doors open at 15:10.' }]);
  await expect
    .poll(() => studentPage.evaluate(() => window.belltowerDevice.notifications))
    .toMatchObject([{ body: 'Doors open at 15:10.' }]);
});

test('a question raises the badge, and its answer arrives live', async ({
  createUser,
  openApp,
}) => {
  const { staff, student, path } = await createChannel(createUser);
  const staffPage = await openApp(staff, { path: '/chat' });
  const studentPage = await openApp(student, { path });

  await sendMessage(studentPage, 'Is there step-free access?');
  await expect(staffPage.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();
  await staffPage.getByRole('button', { name: /1 unread, Maya Okafor: Is there/ }).click();
  await sendMessage(staffPage, 'Yes, by the library.');

  await expect(studentPage.getByText('Yes, by the library.')).toBeVisible();
  await staffPage.getByRole('button', { name: 'Back' }).click();
  await expect(staffPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('going offline and restarting loses and repeats nothing', async ({
  createUser,
  openApp,
  page,
}) => {
  const { staff, student, event, path } = await createChannel(createUser);
  const studentPage = await openApp(student, { path });
  await expect(studentPage.getByText('No messages yet')).toBeVisible();

  await setOffline(studentPage, true);
  await sendMessage(studentPage, 'Written offline');
  await postMessage(page, staff, { channelId: event.id, text: 'Missed offline' });
  await studentPage.reload();
  await expect(studentPage.getByText('Sends when you’re connected')).toBeVisible();
  await setOffline(studentPage, false);

  await expect(studentPage.getByLabel(/^You, .*Written offline/)).toBeVisible();
  await expect(studentPage.getByText('Missed offline', { exact: true })).toHaveCount(1);
  await expect(studentPage.getByText('Written offline', { exact: true })).toHaveCount(1);
});

test('a long history opens at its end, follows it, and pages backwards', async ({
  createUser,
  openApp,
  page,
}) => {
  const { staff, student, event, path } = await createChannel(createUser);
  const authors = [staff, student, await createUser({ role: 'staff' })];
  for (let index = 0; index < 60; index++) {
    await postMessage(page, authors[index % 3]!, { channelId: event.id, text: `Line ${index}.` });
  }
  const studentPage = await openApp(student, { path });
  await expect(studentPage.getByText('Line 59.')).toBeInViewport();

  await postMessage(page, staff, { channelId: event.id, text: 'Latest line' });
  await expect(studentPage.getByText('Latest line')).toBeInViewport();

  await studentPage.mouse.move(200, 400);
  await expect(async () => {
    await studentPage.mouse.wheel(0, -1500);
    await expect(studentPage.getByText('Line 0.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await studentPage.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(studentPage.getByText('Latest line')).toBeInViewport();
});

test('staff mute and hide from a report', async ({ createUser, openApp }) => {
  const { staff, student, path } = await createChannel(createUser);
  const authorPage = await openApp(student, { path });
  const readerPage = await openApp(await createUser({ name: 'Liam Chen' }), { path });
  await sendMessage(authorPage, 'Rude words');
  await readerPage.getByRole('button', { name: /^Maya O\., .*Rude words/ }).click();
  await readerPage.getByRole('button', { name: 'Report' }).click();
  await readerPage.getByRole('button', { name: 'Bullying or harassment' }).click();
  await expect(readerPage.getByText(/^Reported\./)).toBeVisible();

  const staffPage = await openApp(staff, { path: '/message-reports' });
  for (const name of ['Mute author', 'Mute in this chat', 'Hide', 'Hide message']) {
    await staffPage.getByRole('button', { name, exact: true }).click();
  }

  await expect(staffPage.getByText('No open reports')).toBeVisible();
  await expect(readerPage.getByText('Rude words')).toHaveCount(0);
  await expect(authorPage.getByText(/^Staff have muted you/)).toBeVisible();
});

test('the composer follows the waitlist, a promotion and a cancellation', async ({
  createUser,
  openApp,
}) => {
  const { staff, student, event, path } = await createChannel(createUser, { capacity: 1 });
  const reader = await createUser({ name: 'Liam Chen' });
  const page = await openApp(reader, { path });
  await expect(page.getByText('Register for this event to join the chat.')).toBeVisible();

  await registerUser(reader, event.id);
  await page.reload();
  await expect(page.getByText(/^You’re on the waitlist/)).toBeVisible();

  const { items } = await student.api.get('/registrations');
  await student.api.delete('/registrations/{registration_id}', {
    params: { path: { registration_id: items[0]!.id } },
  });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();

  await staff.api.post('/events/{event_id}/cancel', {
    params: { path: { event_id: event.id } },
    body: {},
  });
  await expect(page.getByText(/^This event was cancelled/)).toBeVisible();
});
