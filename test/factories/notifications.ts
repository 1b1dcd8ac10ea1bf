import type { InboxNotification, InboxPage } from '@/api/notifications';

export const NOTIFIED_EVENT_ID = 'e7e47000-0000-4000-8000-000000000001';

export function buildNotification(overrides: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: 'notification-1',
    kind: 'promotion',
    title: 'You have a seat',
    body: 'A seat opened at Robotics Final.',
    eventId: NOTIFIED_EVENT_ID,
    createdAt: '2027-01-11T14:05:00.123456Z',
    readAt: null,
    isMuted: false,
    ...overrides,
  };
}

export function buildInboxPage(
  items: InboxNotification[],
  nextCursor: string | null = null,
): InboxPage {
  return { items, nextCursor, unreadCount: items.filter(({ readAt }) => readAt === null).length };
}
