import { connectSocket } from '../connectSocket';
import type { SocketConnection, SocketOptions } from '../interfaces/socket';

/** React Native adds a third argument that the DOM's type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(options: SocketOptions): SocketConnection {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  const headers = { Authorization: `Bearer ${options.accessToken}` };
  return connectSocket(new NativeWebSocket(options.url, undefined, { headers }), options);
}
