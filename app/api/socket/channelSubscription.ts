import { socketClient } from './client';

export const JOIN_RETRY_DELAY_MS = 2_000;

let latestChannelId: string | undefined;

/** Joins the channel, also after each reconnection, until the returned function is called. */
export function subscribeToChannel(channelId: string): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function joinChannel(): void {
    clearTimeout(retryTimer);
    socketClient.sendFrame({ type: 'join', channelId });
  }

  const unsubscribeFromOpen = socketClient.subscribeToOpen(joinChannel);
  const unsubscribeFromFrames = socketClient.subscribeToFrames((frame) => {
    const isJoinError =
      frame.type === 'error' && frame.channelId === channelId && frame.clientMessageId === null;
    if (isJoinError && frame.error === 'service_unavailable') {
      retryTimer = setTimeout(joinChannel, JOIN_RETRY_DELAY_MS);
    }
  });
  latestChannelId = channelId;
  joinChannel();
  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromOpen();
    unsubscribeFromFrames();
    // A channel that opens on top joins before the covered one leaves, and must stay joined.
    if (latestChannelId === channelId) socketClient.sendFrame({ type: 'leave' });
  };
}
