import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from './auth';

const useServerClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'server-clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The phone's time, corrected by its last measured offset from the server's. */
export function getServerTimeMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

/** Call it when the response that holds `serverTime` arrives. */
export function measureClockOffset(serverTime: string, requestedAtMs: number): void {
  // The server read its clock at some point during the request, which bounds the offset.
  // Moving only as far as those bounds require keeps a slow response from adding error.
  const minOffsetMs = Date.parse(serverTime) - Date.now();
  const maxOffsetMs = Date.parse(serverTime) - requestedAtMs;
  useServerClockStore.setState(({ offsetMs }) => ({
    offsetMs: Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs),
  }));
}

subscribeToSessionEnd(() => useServerClockStore.setState({ offsetMs: 0 }));
