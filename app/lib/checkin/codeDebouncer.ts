export const REPEAT_READ_INTERVAL_MS = 2000;

/**
 * Returns a predicate that is false while a code stays in the camera's view. Each read restarts
 * the interval, so a ticket that is held still never turns from green to red.
 */
export function createCodeDebouncer(): (code: string) => boolean {
  const lastReadMsByCode = new Map<string, number>();
  return (code) => {
    const nowMs = Date.now();
    for (const [knownCode, lastReadMs] of lastReadMsByCode) {
      if (Math.abs(nowMs - lastReadMs) >= REPEAT_READ_INTERVAL_MS)
        lastReadMsByCode.delete(knownCode);
    }
    const isNewRead = !lastReadMsByCode.has(code);
    lastReadMsByCode.set(code, nowMs);
    return isNewRead;
  };
}
