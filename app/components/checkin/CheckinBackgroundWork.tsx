import { focusManager } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { isStaff, useCurrentUser } from '@/api/currentUser';
import { subscribeToOnlineState } from '@/api/online';
import { useRosterPrefetch } from '@/api/rosters';
import { syncScanQueue } from '@/api/scanSync';
import { useTimeZone } from '@/api/useTimeZone';

export const SYNC_RETRY_INTERVAL_MS = 5000;

function StaffBackgroundWork(): null {
  useRosterPrefetch(useTimeZone());

  // An empty queue sends no request.
  useEffect(() => {
    const startSync = (): void => void syncScanQueue();
    const timer = setInterval(startSync, SYNC_RETRY_INTERVAL_MS);
    const unsubscribers = [subscribeToOnlineState(startSync), focusManager.subscribe(startSync)];
    startSync();
    return () => {
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, []);

  return null;
}

/** Syncs the scan queue and prefetches rosters, whichever screen is open. */
export function CheckinBackgroundWork(): ReactElement | null {
  return isStaff(useCurrentUser()) ? <StaffBackgroundWork /> : null;
}
