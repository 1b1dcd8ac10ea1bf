export interface SocketOptions {
  /** A `ws:` or `wss:` URL. */
  url: string;
  accessToken: string;
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once: after a failed handshake, a dropped connection or `close()`. */
  onClose(closeCode: number): void;
}

export interface SocketConnection {
  /** Valid only between `onOpen` and `onClose`. */
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (options: SocketOptions) => SocketConnection;
