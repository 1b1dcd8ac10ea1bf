import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildMessage } from '@test/factories/chat';
import { buildEvent } from '@test/factories/events';
import { buildSchool, buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';

import { pressButton, renderChannel, sendMessage } from './renderChannel';

test('separates the days in the school’s zone', async () => {
  const messages = [buildMessage(2), buildMessage(1, { sentAt: '2027-01-11T03:00:00Z' })];

  await renderChannel({ messages });

  expect(screen.getByRole('heading', { name: 'Yesterday · New York time' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today · New York time' })).toBeOnTheScreen();
});

test('marks the loaded history as read', async () => {
  await renderChannel({ messages: [buildMessage(7)] });

  const requests = fakeApi.getRequests('put', '/channels/{channel_id}/read-mark');
  expect(requests).toMatchObject([{ body: { sequence: 7 } }]);
});

test('pins an announcement as it arrives', async () => {
  const { emitFrames } = await renderChannel();

  await emitFrames({ ...buildMessage(1, { isAnnouncement: true }), type: 'message' });

  expect(screen.getByRole('button', { name: 'Pinned announcement: Text 1' })).toBeOnTheScreen();
});

test.each([
  [2000, '2000 / 2000', false],
  [2001, '2001 / 2000 · Too long to send', true],
])('counts %i emoji as that many characters', async (count, expectedCounter, disabled) => {
  await renderChannel();

  fireEvent.changeText(screen.getByLabelText('Message'), '🎉'.repeat(count));

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test.each([
  ['not_registered', /^Register for this event/],
  ['waitlisted', /on the waitlist/],
  ['muted', /muted you/],
  ['event_cancelled', /was cancelled/],
] as const)('is read-only with the reason %s', async (readOnlyReason, expectedText) => {
  await renderChannel({ channel: { readOnlyReason } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('with chat off, staff post announcements', async () => {
  const user = buildStaffUser({ school: buildSchool({ features: [] }) });
  const { getPostedFrames } = await renderChannel({ user });

  await sendMessage('Doors open');

  expect(getPostedFrames()).toMatchObject([{ text: 'Doors open', isAnnouncement: true }]);
  expect(fakeApi.getRequests('get', '/channels/{channel_id}/messages')).toEqual([]);
});

test('a student can report a message but not moderate it', async () => {
  fakeApi.respond('post', '/messages/{message_id}/reports', undefined);
  await renderChannel({ messages: [buildMessage(1)] });
  await pressButton(/^Liam C\./);
  expect(screen.queryByRole('button', { name: /^(Hide|Mute)/ })).toBeNull();

  await pressButton('Report');
  await pressButton('Spam');

  const requests = fakeApi.getRequests('post', '/messages/{message_id}/reports');
  expect(requests).toMatchObject([{ body: { reason: 'spam' } }]);
});

test('a failed hide keeps the message and says so', async () => {
  fakeApi.disconnect('post', '/messages/{message_id}/hide');
  await renderChannel({ user: buildStaffUser(), messages: [buildMessage(1)] });

  await pressButton(/^Liam C\./);
  await pressButton('Hide');
  await pressButton('Hide message');

  expect(screen.getByText(/can’t reach Belltower/)).toBeOnTheScreen();
  expect(screen.getByText('Text 1')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  beforeEach(() => jest.mocked(useKeyboardState).mockReturnValue(true));
  afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(false));

  test('the pinned strip is hidden', async () => {
    const announcements = [buildMessage(1, { isAnnouncement: true })];

    await renderChannel({ channel: { announcements } });

    expect(screen.queryByRole('button', { name: /^Pinned announcement/ })).toBeNull();
  });

  test('a long title is replaced with a short one', async () => {
    await renderChannel({ channel: { event: buildEvent({ title: 'Robotics '.repeat(13) }) } });

    expect(screen.getByRole('heading', { name: 'Chat' })).toBeOnTheScreen();
  });
});
