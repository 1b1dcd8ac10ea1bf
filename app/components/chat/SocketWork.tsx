import { useEffect } from 'react';

import { startCacheUpdates } from '@/api/socket/cacheUpdates';
import { startOutboxSender } from '@/api/socket/outboxSender';
import { useSocketConnection } from '@/api/socket/useSocketConnection';

/** Runs whether or not the school has chat, since pushes and announcements use the socket too. */
export function SocketWork(): null {
  // In this order, an acknowledged message is in the history before it leaves the outbox.
  useEffect(startCacheUpdates, []);
  useEffect(startOutboxSender, []);
  useSocketConnection();
  return null;
}
