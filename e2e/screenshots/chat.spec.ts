import type { Page } from '@playwright/test';

import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import { createChannel, postMessage, sendMessage } from '../support/chat';
import { createPublishedEvent, registerUser } from '../support/events';

const LONG_TITLE =
  'Annual Year 7 to Year 11 Inter-house Science, Technology, Engineering and Mathematics Fair with Evening Prize Ceremony';

async function createConversation(createUser: Parameters<typeof createChannel>[0], page: Page) {
  const channel = await createChannel(createUser, { title: 'Inter-house Robotics Final' });
  const { staff, student, event } = channel;
  const classmate = await createUser({ name: 'Liam Chen' });
  const parent = await createUser({ name: 'ليلى حسن', role: 'parent' });
  await Promise.all([classmate, parent].map((user) => registerUser(user, event.id)));
  const messageIds = [];
  for (const [author, text, isAnnouncement] of [
    [staff, 'The arena is ready. Practice runs start after lunch.', true],
    [staff, 'Doors open at 15:10. Teams, bring spare batteries.', true],
    [parent, 'Can grandparents come too?', false],
    [student, 'Is there step-free access to the auditorium?', false],
    [staff, 'There is. Use the ramp by the library entrance and I’ll meet you there.', false],
    [classmate, 'Can we use the pit lane to test before our heat?', false],
  ] as const) {
    messageIds.push(await postMessage(page, author, { channelId: event.id, text, isAnnouncement }));
  }
  return { ...channel, messageIds };
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeInViewport();
  await captureScreen(page, name);
}

test('as a student', async ({ createUser, openApp, page: blankPage }) => {
  const { staff, student } = await createConversation(createUser, blankPage);
  const otherEvent = await createPublishedEvent(staff, {
    title: LONG_TITLE,
    categoryName: 'Workshop',
  });
  await registerUser(student, otherEvent.id);
  const page = await openApp(student, { path: '/chat' });
  await captureWithText(page, LONG_TITLE, 'chat-list');

  await page.getByRole('button', { name: /^Inter-house Robotics Final/ }).click();
  await expect(page.getByRole('button', { name: /^Liam C\./ })).toBeInViewport();
  await captureScreen(page, 'chat-channel');
  await page.getByRole('button', { name: /^Pinned announcement/ }).click();
  await captureWithText(page, /^Pinned$/, 'chat-announcements');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Liam C\./ }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await captureWithText(page, 'What’s wrong?', 'chat-report-reason');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await setOffline(page, true);
  await sendMessage(page, 'Thank you!');
  await captureWithText(page, 'Sends when you’re connected', 'chat-offline');
  await page.getByRole('textbox', { name: 'Message' }).fill('Too long. '.repeat(201));
  await captureWithText(page, /Too long to send/, 'chat-too-long');
});

test('as staff', async ({ createUser, openApp, page: blankPage }) => {
  const { staff, student, messageIds, path } = await createConversation(createUser, blankPage);
  await student.api.post('/messages/{message_id}/reports', {
    params: { path: { message_id: messageIds.at(-1)! } },
    body: { reason: 'inappropriate' },
  });
  const page = await openApp(staff, { path: '/chat' });
  const reportsButton = page.getByRole('button', { name: 'Reported messages, 1 open' });
  await expect(reportsButton).toBeVisible();
  await captureScreen(page, 'chat-list-staff');
  await reportsButton.click();
  await captureWithText(page, 'Inappropriate content', 'chat-reports');
  for (const name of ['Mute author', 'Mute in this chat', 'Hide', 'Hide message']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await captureWithText(page, 'No open reports', 'chat-reports-empty');

  await page.goto(path);
  await page.getByRole('checkbox', { name: 'Announcement' }).click();
  await captureWithText(page, /^Can we use the pit lane/, 'chat-staff');
  await page.getByRole('button', { name: /^Liam Chen/ }).click();
  await captureWithText(page, 'Unmute Liam Chen', 'chat-actions');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Muted people' }).click();
  await captureWithText(page, 'Muted people', 'chat-muted');
});

test('a refused message and a lost connection', async ({ createUser, openApp }) => {
  const { student, path } = await createChannel(createUser);
  let isReachable = true;
  let closeSocket = async () => {};
  const page = await openApp(student, {
    path,
    beforeLoad: (page) =>
      page.routeWebSocket(/\/socket$/, (socket) => {
        closeSocket = () => socket.close();
        if (!isReachable) return new Promise(() => {});
        socket.onMessage((text) => {
          const frame = JSON.parse(String(text));
          if (frame.type !== 'message') return;
          socket.send(JSON.stringify({ ...frame, type: 'error', error: 'rate_limited' }));
        });
      }),
  });
  await sendMessage(page, 'Is anyone there?');
  await captureWithText(page, 'Send again', 'chat-refused');

  isReachable = false;
  await closeSocket();
  await captureWithText(page, 'Reconnecting', 'chat-reconnecting');
});

test('without data', async ({ createUser, openApp }) => {
  const { path } = await createChannel(createUser, { title: LONG_TITLE });
  const page = await openApp(await createUser(), { path: '/chat' });
  await captureWithText(page, 'No chats yet', 'chat-list-empty');
  await page.goto(path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-read-only');

  const resumeRequests = await stallRequests(page, /\/messages$/);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'chat-loading');
  await resumeRequests();

  await failRequests(page, /\/messages$/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'chat-error');
});
