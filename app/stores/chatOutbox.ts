import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from './auth';

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  clientMessageId: string;
  channelId: string;
  text: string;
  isAnnouncement: boolean;
  /** The code of the server's refusal. Such an entry waits for the user to retry or discard it. */
  errorCode: string | null;
}

export const useOutboxStore = create<{ entries: OutboxEntry[] }>()(
  persist(() => ({ entries: [] as OutboxEntry[] }), {
    name: 'chat-outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

subscribeToSessionEnd(() => useOutboxStore.setState({ entries: [] }));

function omitEntry(entries: OutboxEntry[], clientMessageId: string): OutboxEntry[] {
  return entries.filter((entry) => entry.clientMessageId !== clientMessageId);
}

/** Adds a message at the end of the queue. A refused entry moves there for another attempt. */
export function enqueueMessage(message: Omit<OutboxEntry, 'errorCode'>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: [...omitEntry(entries, message.clientMessageId), { ...message, errorCode: null }],
  }));
}

export function removeOutboxEntry(clientMessageId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: omitEntry(entries, clientMessageId) }));
}

export function failOutboxEntry(clientMessageId: string, errorCode: string): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientMessageId === clientMessageId ? { ...entry, errorCode } : entry,
    ),
  }));
}
