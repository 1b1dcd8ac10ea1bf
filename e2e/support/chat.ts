import type { Page } from '@playwright/test';

import type { TestUser, UserOptions } from './api';
import { API_URL } from './environment';
import { createPublishedEvent, registerUser, type EventOptions } from './events';

type CreateUser = (options?: UserOptions) => Promise<TestUser>;

/** Creates an event by Priya Raman, an admin, for which the student Maya Okafor is registered. */
export async function createChannel(createUser: CreateUser, eventOptions?: EventOptions) {
  const staff = await createUser({ role: 'staff', isAdmin: true, name: 'Priya Raman' });
  const student = await createUser();
  const event = await createPublishedEvent(staff, eventOptions);
  await registerUser(student, event.id);
  return { staff, student, event, path: `/channels/${event.id}` };
}

/** Posts over a socket of its own, which any `page` can open. Returns the message's ID. */
export function postMessage(
  page: Page,
  author: TestUser,
  frame: { channelId: string; text: string; isAnnouncement?: boolean },
) {
  const url = `${API_URL.replace('http', 'ws')}/socket`;
  return page.evaluate(
    ({ url, accessToken, frame }) =>
      new Promise<string>((resolve, reject) => {
        const socket = new WebSocket(url, ['bearer', accessToken]);
        socket.onopen = () => socket.send(JSON.stringify({ type: 'message', ...frame }));
        socket.onclose = ({ code }) => reject(new Error(`Socket closed with code=${code}`));
        socket.onmessage = ({ data }) => {
          const response = JSON.parse(data);
          if (response.type === 'message') resolve(response.id);
          else if (response.type === 'error') reject(new Error(response.message));
          else return;
          socket.close();
        };
      }),
    { url, accessToken: author.accessToken, frame },
  );
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: /^Send( announcement)?$/ }).click();
}
