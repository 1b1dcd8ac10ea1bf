import { create } from 'zustand';

import { isOnline, subscribeToOnlineState } from '@/api/online';
import type { Schemas } from '@/api/types';
import { getApiUrl } from '@/config/apiUrl';
import type { OpenSocket, SocketConnection } from '@/device';
import { handleRejectedToken } from '@/stores/auth';

export type ServerFrame = Schemas['ServerFrame'];
type ClientFrame = Schemas['ClientFrame'];

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `connecting` is the first attempt of a session, and `reconnecting` follows any failure. */
export type SocketStatus = 'connecting' | 'open' | 'reconnecting';

export const useSocketStore = create<{ status: SocketStatus }>(() => ({ status: 'connecting' }));

/** The jitter keeps a school's phones from all returning at once after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

class SocketClient {
  private session: { openSocket: OpenSocket; accessToken: string } | null = null;
  private connection: SocketConnection | null = null;
  private failureCount = 0;
  /** Holds the one pending step: the next attempt, the next ping, or the response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();

  /** Keeps a connection open until the returned function is called. */
  start(openSocket: OpenSocket, accessToken: string): () => void {
    this.session = { openSocket, accessToken };
    this.failureCount = 0;
    const unsubscribe = subscribeToOnlineState((isNowOnline) =>
      isNowOnline ? this.checkConnection() : this.scheduleReconnection(),
    );
    this.connect();
    return () => {
      unsubscribe();
      this.session = null;
      this.disconnect();
      useSocketStore.setState({ status: 'connecting' });
    };
  }

  /** Skips the backoff, or probes an open connection, as after the app was suspended. */
  checkConnection(): void {
    if (this.connection === null) this.connect();
    else if (this.isOpen) this.sendPing();
  }

  get isOpen(): boolean {
    return useSocketStore.getState().status === 'open';
  }

  /** Drops the frame unless the socket is open. Callers repeat it in `subscribeToOpen`. */
  sendFrame(frame: ClientFrame): void {
    if (this.isOpen) this.connection?.send(JSON.stringify(frame));
  }

  subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  /** Calls `listener` each time the socket opens, the first time included. */
  subscribeToOpen(listener: () => void): () => void {
    return useSocketStore.subscribe(({ status }) => status === 'open' && listener());
  }

  private connect(): void {
    if (this.session === null) return;
    if (!isOnline()) return this.scheduleReconnection();
    const { openSocket, accessToken } = this.session;
    this.schedule(() => this.scheduleReconnection(), RESPONSE_TIMEOUT_MS);
    // An abandoned connection can still report events, which must not affect its successor.
    const isCurrent = (): boolean => this.connection === connection;
    const connection: SocketConnection = openSocket({
      url: `${getApiUrl().replace(/^http/, 'ws')}/socket`,
      accessToken,
      onOpen: () => {
        if (!isCurrent()) return;
        this.schedule(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
        useSocketStore.setState({ status: 'open' });
      },
      onMessage: (text) => {
        if (isCurrent()) this.handleFrame(JSON.parse(text));
      },
      onClose: (closeCode) => {
        if (!isCurrent()) return;
        this.scheduleReconnection();
        if (closeCode === UNAUTHORIZED_CLOSE_CODE) handleRejectedToken(accessToken);
      },
    });
    this.connection = connection;
  }

  private handleFrame(frame: ServerFrame): void {
    this.failureCount = 0;
    this.schedule(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    this.frameListeners.forEach((listener) => listener(frame));
  }

  private sendPing(): void {
    this.schedule(() => this.scheduleReconnection(), RESPONSE_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private scheduleReconnection(): void {
    this.disconnect();
    useSocketStore.setState({ status: 'reconnecting' });
    if (isOnline()) this.schedule(() => this.connect(), getBackoffDelayMs(this.failureCount++));
  }

  private disconnect(): void {
    const { connection } = this;
    this.connection = null;
    clearTimeout(this.timer);
    connection?.close();
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}

/** The device's one WebSocket. */
export const socketClient = new SocketClient();
