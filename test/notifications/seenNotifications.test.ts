import { addSeenPage, selectUnseenRows } from '@/lib/seenNotifications';

const buildRow = (id: string, minute: number) => ({
  id,
  createdAt: new Date(Date.UTC(2027, 0, 11, 9, minute)).toISOString(),
});

const [newest, middle, oldest] = [buildRow('c', 30), buildRow('b', 20), buildRow('a', 10)];

test('a row that commits late is unseen, although a newer one was seen', () => {
  const seen = addSeenPage(null, { items: [newest, oldest], nextCursor: null });

  expect(selectUnseenRows([newest, middle, oldest], seen)).toEqual([middle]);
});

test('a backlog row that moves to the first page is not unseen', () => {
  const seen = addSeenPage(null, { items: [newest, middle], nextCursor: 'cursor' });

  expect(selectUnseenRows([middle, oldest], seen)).toEqual([]);
});

test('an outdated page does not make later rows unseen again', () => {
  const seen = addSeenPage(null, { items: [newest, oldest], nextCursor: null });

  const nextSeen = addSeenPage(seen, { items: [oldest], nextCursor: null });

  expect(selectUnseenRows([newest, oldest], nextSeen)).toEqual([]);
});

test('at most 200 IDs are kept', () => {
  const ids = Array.from({ length: 200 }, (_, index) => `id-${index}`);

  const seen = addSeenPage({ ids, backlogUntilMs: 0 }, { items: [newest], nextCursor: null });

  expect(seen.ids).toEqual(['c', ...ids.slice(0, 199)]);
});
