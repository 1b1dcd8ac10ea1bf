import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { ChatScreen } from '@/screens/chat/ChatScreen';
import { buildMessage, buildMessageReport, CHANNEL_ID } from '@test/factories/chat';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderApp } from '@test/support/renderApp';
import { renderScreen } from '@test/support/renderScreen';

test('a row has the unread count and last message, and opens its channel', async () => {
  const channel = { id: CHANNEL_ID, event: buildEvent(), lastMessage: buildMessage(1) };
  fakeApi.respond('get', '/channels', buildPage([{ ...channel, unreadCount: 3 }]));
  const { onNavigate } = await renderScreen(<ChatScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /3 unread, Liam C\.: Text 1/ }));

  expect(onNavigate).toHaveBeenCalledWith('Channel', { channelId: CHANNEL_ID });
});

test('without channels it offers the events', async () => {
  fakeApi.respond('get', '/channels', buildPage([]));

  await renderScreen(<ChatScreen />);

  expect(await screen.findByRole('button', { name: 'Browse events' })).toBeOnTheScreen();
});

test('an unread frame adds to the tab’s badge', async () => {
  fakeApi.respond('get', '/unread-counts', buildPage([{ channelId: 'other', unreadCount: 1 }]));
  fakeApi.respond('put', '/me/push-token', undefined);
  const { device } = await renderApp();
  await screen.findByRole('tab', { name: 'Chat, 1 unread' });

  act(() =>
    device.sockets[0]?.emitFrames({ type: 'unread', channelId: CHANNEL_ID, unreadCount: 2 }),
  );

  expect(await screen.findByRole('tab', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
});

test('staff see how many reports are open', async () => {
  fakeApi.respond('get', '/channels', buildPage([]));
  fakeApi.respond('get', '/message-reports', buildPage([buildMessageReport()]));

  await renderScreen(<ChatScreen />, { user: buildStaffUser() });

  expect(
    await screen.findByRole('button', { name: 'Reported messages, 1 open' }),
  ).toBeOnTheScreen();
});

test('the time of a last message becomes “Yesterday” after midnight', async () => {
  jest.useFakeTimers({ now: NOW });
  const channel = { id: CHANNEL_ID, event: buildEvent(), lastMessage: buildMessage(1) };
  fakeApi.respond('get', '/channels', buildPage([{ ...channel, unreadCount: 0 }]));
  await renderScreen(<ChatScreen />);
  await screen.findByText('Liam C.: Text 1');

  jest.setSystemTime(addDays(NOW, 1));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
