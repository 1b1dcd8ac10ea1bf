import {
  addOlderPage,
  applyChanges,
  createHistory,
  listDisplayedMessages,
  listPinnedAnnouncements,
  type ChatHistory,
} from '@/api/chatHistory';
import { buildMessage, buildMessagePage } from '@test/factories/chat';

const getTexts = (history: ChatHistory) => listDisplayedMessages(history).map(({ text }) => text);
const hiddenFields = { state: 'hidden', text: '', sequence: 9 } as const;

test('repeated and reordered changes give one row each, in posting order', () => {
  const history = createHistory(buildMessagePage([buildMessage(1)]));

  const changes = [buildMessage(3), buildMessage(2), buildMessage(3)];

  expect(getTexts(applyChanges(history, changes))).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test('a page that was read before a hide does not bring the message back', () => {
  const history = createHistory(buildMessagePage([buildMessage(2)], 'cursor'));
  const hiddenHistory = applyChanges(history, [buildMessage(1, hiddenFields)]);

  const olderPage = buildMessagePage([buildMessage(1)]);

  expect(getTexts(addOlderPage(hiddenHistory, olderPage))).toEqual(['Text 2']);
});

test('a marked message older than the loaded pages is pinned but not listed', () => {
  const history = applyChanges(createHistory(buildMessagePage([buildMessage(5)], 'cursor')), [
    buildMessage(1, { isAnnouncement: true, sequence: 6 }),
  ]);

  expect(getTexts(history)).toEqual(['Text 5']);
  expect(listPinnedAnnouncements([], history)).toMatchObject([{ text: 'Text 1' }]);
});

test('a hidden announcement is no longer pinned', () => {
  const announcement = buildMessage(1, { isAnnouncement: true });
  const history = createHistory(buildMessagePage([{ ...announcement, ...hiddenFields }]));

  expect(listPinnedAnnouncements([announcement], history)).toEqual([]);
});
