import { failOutboxEntry, removeOutboxEntry, useOutboxStore } from '@/stores/chatOutbox';

import { RESPONSE_TIMEOUT_MS, socketClient, type ServerFrame } from './client';

export const UNAVAILABLE_RETRY_DELAY_MS = 2_000;

/**
 * Sends the outbox until the returned function is called. One message is in flight at a time, which
 * keeps their order. A repeat is safe, because the server stores each `clientMessageId` once.
 */
export function startOutboxSender(): () => void {
  let inFlightId: string | undefined;
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleResend(delayMs: number): void {
    clearTimeout(resendTimer);
    resendTimer = setTimeout(resendFirstEntry, delayMs);
  }

  function resendFirstEntry(): void {
    inFlightId = undefined;
    sendFirstEntry();
  }

  function sendFirstEntry(): void {
    const entry = useOutboxStore.getState().entries.find(({ errorCode }) => errorCode === null);
    if (entry?.clientMessageId === inFlightId) return;
    clearTimeout(resendTimer);
    inFlightId = entry?.clientMessageId;
    if (entry === undefined || !socketClient.isOpen) return;
    const { channelId, clientMessageId, text, isAnnouncement } = entry;
    scheduleResend(RESPONSE_TIMEOUT_MS);
    socketClient.sendFrame({ type: 'message', channelId, clientMessageId, text, isAnnouncement });
  }

  function handleFrame(frame: ServerFrame): void {
    if (!('clientMessageId' in frame) || frame.clientMessageId === null) return;
    if (frame.type === 'message') removeOutboxEntry(frame.clientMessageId);
    else if (frame.error === 'service_unavailable') scheduleResend(UNAVAILABLE_RETRY_DELAY_MS);
    else failOutboxEntry(frame.clientMessageId, frame.error);
  }

  const unsubscribeFunctions = [
    useOutboxStore.subscribe(sendFirstEntry),
    socketClient.subscribeToOpen(resendFirstEntry),
    socketClient.subscribeToFrames(handleFrame),
  ];
  void useOutboxStore.persist.rehydrate();
  return () => {
    clearTimeout(resendTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
