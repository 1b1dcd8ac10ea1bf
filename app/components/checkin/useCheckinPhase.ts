import { useSyncExternalStore } from 'react';

import { getCheckinPhase, type CheckinPhase, type EventTiming } from '@/lib/checkin/checkinWindow';
import { getServerTimeMs } from '@/stores/serverClock';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again only when the phase changes. Without `event` the server decides, so it is `open`. */
export function useCheckinPhase(event: EventTiming | undefined): CheckinPhase {
  return useSyncExternalStore(subscribeToTicks, () =>
    event ? getCheckinPhase(event, getServerTimeMs()) : 'open',
  );
}
