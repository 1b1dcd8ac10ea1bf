import { act, screen } from '@testing-library/react-native';

import { RESPONSE_TIMEOUT_MS } from '@/api/socket/client';
import { UNAVAILABLE_RETRY_DELAY_MS } from '@/api/socket/outboxSender';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { buildMessage, buildMessagePage, CHANNEL_ID } from '@test/factories/chat';
import { buildUser } from '@test/factories/users';
import { fakeApi, setOnline, terminateApp } from '@test/support/environment';

import { advanceTime, pressButton, renderChannel, sendMessage } from './renderChannel';

jest.mock('@/components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('@/components/chat/MessageBubble').MessageBubble),
}));

const HISTORY_PATH = '/channels/{channel_id}/messages';

function buildAcknowledgement(clientMessageId: string | undefined, text: string) {
  const message = buildMessage(1, { clientMessageId, text, authorId: buildUser().id });
  return { ...message, type: 'message' };
}

test('a message shows at once, and once only after its acknowledgement', async () => {
  const { emitFrames, getPostedFrames } = await renderChannel();
  await sendMessage('Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await emitFrames(buildAcknowledgement(getPostedFrames()[0]?.clientMessageId, 'Hello'));

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();
});

test('the second message waits for the first acknowledgement', async () => {
  const { emitFrames, getPostedFrames } = await renderChannel();
  await sendMessage('First');
  await sendMessage('Second');
  expect(getPostedFrames()).toHaveLength(1);

  await emitFrames(buildAcknowledgement(getPostedFrames()[0]?.clientMessageId, 'First'));

  expect(getPostedFrames()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('an unacknowledged message is repeated with the same ID', async () => {
  const { getPostedFrames } = await renderChannel();
  await sendMessage('Hello');

  await advanceTime(RESPONSE_TIMEOUT_MS);

  expect(getPostedFrames()).toEqual([getPostedFrames()[0], getPostedFrames()[0]]);
});

test('a message is repeated when the database was unavailable', async () => {
  const { emitFrames, getPostedFrames } = await renderChannel();
  await sendMessage('Hello');

  await emitFrames({ ...getPostedFrames()[0], type: 'error', error: 'service_unavailable' });
  await advanceTime(UNAVAILABLE_RETRY_DELAY_MS);

  expect(getPostedFrames()).toHaveLength(2);
});

test('a message written offline is sent after a restart', async () => {
  await renderChannel();
  setOnline(false);
  await sendMessage('Hello');
  await terminateApp();
  setOnline(true);

  const { getPostedFrames } = await renderChannel();

  expect(getPostedFrames()).toMatchObject([{ text: 'Hello', channelId: CHANNEL_ID }]);
});

test('half of an emoji is left out, since the server cannot parse it', async () => {
  const { getPostedFrames } = await renderChannel();

  await sendMessage('Hello 🎉\ud83d');

  expect(getPostedFrames()).toMatchObject([{ text: 'Hello 🎉' }]);
});

test('a refused message says why, and can be sent again', async () => {
  const { emitFrames, getPostedFrames } = await renderChannel();
  await sendMessage('Hello');
  await emitFrames({ ...getPostedFrames()[0], type: 'error', error: 'rate_limited' });
  expect(screen.getByText(/^Not sent. Too many messages/)).toBeOnTheScreen();

  await pressButton('Send again');

  expect(getPostedFrames()).toEqual([getPostedFrames()[0], getPostedFrames()[0]]);
});

test('after a reconnection it fetches what it missed', async () => {
  const { emitFrames, getSocket } = await renderChannel({ messages: [buildMessage(1)] });
  act(() => getSocket().emitClose());
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  fakeApi.respond('get', HISTORY_PATH, buildMessagePage([buildMessage(2)]));

  await advanceTime(1_000);
  act(() => getSocket().emitOpen());
  await emitFrames({ type: 'joined', channelId: CHANNEL_ID, lastSequence: 2 });

  expect(getSocket().sentFrames).toEqual([{ type: 'join', channelId: CHANNEL_ID }]);
  expect(fakeApi.getRequests('get', HISTORY_PATH).at(-1)?.query).toEqual({ afterSequence: '1' });
  expect(screen.getAllByText(/^Text \d/)).toHaveLength(2);
});

test('an acknowledged message stays in view after the history failed to load', async () => {
  const { emitFrames, getPostedFrames } = await renderChannel({ hasHistoryError: true });
  await sendMessage('Hello');
  const acknowledgement = buildAcknowledgement(getPostedFrames()[0]?.clientMessageId, 'Hello');
  fakeApi.respond('get', HISTORY_PATH, buildMessagePage([acknowledgement]));

  await emitFrames(acknowledgement);
  await advanceTime();

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a hidden message disappears', async () => {
  const { emitFrames } = await renderChannel({ messages: [buildMessage(1)] });

  const change = buildMessage(1, { state: 'hidden', text: '', sequence: 2 });
  await emitFrames({ ...change, type: 'message' });

  expect(screen.queryByText('Text 1')).toBeNull();
});

test('a new message renders one row', async () => {
  const messages = [5, 4, 3, 2, 1].map((sequence) => buildMessage(sequence));
  const { emitFrames } = await renderChannel({ messages });
  jest.mocked(MessageBubble).mockClear();

  await emitFrames({ ...buildMessage(6), type: 'message' });

  expect(jest.mocked(MessageBubble).mock.calls.map(([props]) => props.text)).toEqual(['Text 6']);
});
