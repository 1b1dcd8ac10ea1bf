import type { SocketConnection, SocketOptions } from './interfaces/socket';

export function connectSocket(socket: WebSocket, options: SocketOptions): SocketConnection {
  socket.onopen = () => options.onOpen();
  socket.onmessage = (event) => options.onMessage(String(event.data));
  // Every `error` event is followed by a `close` event.
  socket.onclose = (event) => options.onClose(event.code);
  return {
    send: (text) => socket.send(text),
    close() {
      // Android ignores `close` during the handshake, and would then keep the socket open.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
