import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Returns epoch milliseconds that advance, so that an open screen follows deadlines and midnight. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
