import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ChannelDetail } from '@/api/channels';
import type { ChatMessage } from '@/api/chatHistory';
import type { CurrentUser } from '@/api/currentUser';
import { SocketWork } from '@/components/chat/SocketWork';
import { ChannelScreen } from '@/screens/chat/ChannelScreen';
import { buildChannel, buildMessagePage, CHANNEL_ID } from '@test/factories/chat';
import { NOW } from '@test/factories/events';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

interface ChannelOptions {
  user?: CurrentUser;
  channel?: Partial<ChannelDetail>;
  /** Newest first, as the server lists them. */
  messages?: ChatMessage[];
  nextCursor?: string;
  hasHistoryError?: boolean;
}

export const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the channel with an open fake socket and fake timers. */
export async function renderChannel({
  user,
  channel,
  messages = [],
  nextCursor,
  hasHistoryError,
}: ChannelOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const page = buildMessagePage(messages, nextCursor);
  fakeApi.respond('get', '/channels/{channel_id}', buildChannel(channel));
  fakeApi.respond('get', '/channels/{channel_id}/announcements', page);
  fakeApi.respond('get', '/channels/{channel_id}/messages', ({ query }) =>
    query.cursor ? new Promise(() => {}) : page,
  );
  if (hasHistoryError) fakeApi.fail('get', '/channels/{channel_id}/messages');
  fakeApi.respond('put', '/channels/{channel_id}/read-mark', {
    channelId: CHANNEL_ID,
    unreadCount: 0,
  });
  const rendered = await renderScreen(
    <>
      <SocketWork />
      <ChannelScreen route={{ params: { channelId: CHANNEL_ID } }} />
    </>,
    { user },
  );
  const getSocket = () => rendered.device.sockets.at(-1)!;
  act(() => getSocket().emitOpen());
  await advanceTime();
  await advanceTime();

  async function emitFrames(...frames: object[]) {
    act(() => getSocket().emitFrames(...frames));
    await advanceTime();
  }
  const getPostedFrames = () =>
    (getSocket().sentFrames as { type: string; clientMessageId: string }[]).filter(
      (frame) => frame.type === 'message',
    );
  return { ...rendered, getSocket, emitFrames, getPostedFrames };
}

export async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: /^Send( announcement)?$/ }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}
