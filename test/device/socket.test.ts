import { openSocket } from '@/device/expo/socket';

function openStubSocket() {
  const NativeWebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  Object.assign(globalThis, { WebSocket: NativeWebSocket });
  const callbacks = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = openSocket({ url: 'wss://api.test/socket', accessToken: 'abc', ...callbacks });
  return { NativeWebSocket, socket: NativeWebSocket.mock.results[0]?.value, connection, callbacks };
}

it('sends the access token as a bearer header and not in the URL', () => {
  expect(openStubSocket().NativeWebSocket).toHaveBeenCalledWith(
    'wss://api.test/socket',
    undefined,
    {
      headers: { Authorization: 'Bearer abc' },
    },
  );
});

it('reports the events of the socket', () => {
  const { socket, callbacks } = openStubSocket();

  socket.onopen();
  socket.onmessage({ data: '{"type":"unread"}' });
  socket.onclose({ code: 1006 });

  expect(callbacks.onOpen).toHaveBeenCalledTimes(1);
  expect(callbacks.onMessage).toHaveBeenCalledWith('{"type":"unread"}');
  expect(callbacks.onClose).toHaveBeenCalledWith(1006);
});

it('sends text unchanged', () => {
  const { socket, connection } = openStubSocket();

  connection.send('{"type":"join"}');

  expect(socket.send).toHaveBeenCalledWith('{"type":"join"}');
});

it('closes a socket that opens after it was closed', () => {
  const { socket, connection, callbacks } = openStubSocket();
  connection.close();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
  expect(callbacks.onOpen).not.toHaveBeenCalled();
});
