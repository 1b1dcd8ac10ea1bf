import { storeUnreadCount } from '@/api/channels';
import { catchUpHistory, storeMessage } from '@/api/chatMessages';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';

import { socketClient, type ServerFrame } from './client';

/** What a notification can concern. A `refresh` frame does not say which. */
const REFRESHED_KEYS = [
  queryKeys.events,
  queryKeys.registrations,
  queryKeys.certificates,
  queryKeys.notifications,
  queryKeys.deletionRequests,
];

function invalidateKeys(...keys: (readonly string[])[]): void {
  keys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

function refreshChannels(): void {
  invalidateKeys(queryKeys.channels, queryKeys.messageReports);
}

function applyFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'message':
      return storeMessage(frame);
    case 'unread':
      return storeUnreadCount(frame);
    case 'joined':
      return void catchUpHistory(frame.channelId, frame.lastSequence);
    case 'refresh':
      invalidateKeys(...REFRESHED_KEYS);
      return refreshChannels();
    // A promotion, a cancellation or a refused post can each change whether the user may post.
    case 'push':
    case 'error':
      return refreshChannels();
  }
}

/** Applies the socket's frames to the query cache until the returned function is called. */
export function startCacheUpdates(): () => void {
  const unsubscribeFromFrames = socketClient.subscribeToFrames(applyFrame);
  const unsubscribeFromOpen = socketClient.subscribeToOpen(refreshChannels);
  return () => {
    unsubscribeFromFrames();
    unsubscribeFromOpen();
  };
}
