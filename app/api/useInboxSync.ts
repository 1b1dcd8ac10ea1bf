import { useEffect } from 'react';

import { useDeviceServices } from '@/device';

import { deliverInboxPage } from './inboxSync';
import { reloadInbox, useInboxQuery } from './notifications';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { socketClient } from './socket/client';

function refreshOnSocketEvents(): () => void {
  let openCount = 0;
  const unsubscribeFromFrames = socketClient.subscribeToFrames((frame) => {
    if (frame.type === 'push') void reloadInbox();
    // The school's features or the user's admin flag can have changed.
    if (frame.type === 'refresh')
      void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
  });
  // The server keeps no frames for a device that is disconnected.
  const unsubscribeFromOpen = socketClient.subscribeToOpen(() => {
    void reloadInbox();
    openCount += 1;
    if (openCount === 1) return;
    for (const queryKey of [queryKeys.currentUser, queryKeys.events, queryKeys.registrations]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
  return () => {
    unsubscribeFromFrames();
    unsubscribeFromOpen();
  };
}

/** Keeps the inbox current while the app is open, and delivers its new rows. */
export function useInboxSync(): void {
  const device = useDeviceServices();
  const firstPage = useInboxQuery().data?.pages[0];

  useEffect(() => refreshOnSocketEvents(), []);

  useEffect(() => {
    if (!firstPage) return;
    deliverInboxPage(firstPage, device).catch((error) =>
      console.warn('Delivering the inbox page failed', error),
    );
  }, [firstPage, device]);
}
