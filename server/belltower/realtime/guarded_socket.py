import socket
import time
from contextlib import suppress

import gevent
from gevent.lock import Semaphore

SEND_TIMEOUT_SECONDS = 10
RECEIVE_WINDOW_SECONDS = 60
MAX_RECEIVED_BYTES_PER_WINDOW = 2 * 1024 * 1024


class GuardedSocket:
    """The TCP socket under a WebSocket, with the limits that simple-websocket lacks.

    Its reader buffers input without a bound, and writes pings and pongs without a lock.
    It treats an OSError as the end of the connection.
    """

    def __init__(self, tcp_socket: socket.socket) -> None:
        self._tcp_socket = tcp_socket
        self._send_lock = Semaphore()
        self._window_start_time = time.monotonic()
        self._received_byte_count = 0

    def recv(self, max_byte_count: int) -> bytes:
        data = self._tcp_socket.recv(max_byte_count)
        now = time.monotonic()
        if now - self._window_start_time > RECEIVE_WINDOW_SECONDS:
            self._window_start_time, self._received_byte_count = now, 0
        self._received_byte_count += len(data)
        if self._received_byte_count > MAX_RECEIVED_BYTES_PER_WINDOW:
            raise ConnectionAbortedError(f"received_byte_count={self._received_byte_count}")
        if len(data) == max_byte_count:
            # gevent switches only when a read would block, so steady input would starve others.
            gevent.sleep(0)
        return data

    def sendall(self, data: bytes) -> None:
        with self._send_lock, gevent.Timeout(SEND_TIMEOUT_SECONDS, TimeoutError):
            self._tcp_socket.sendall(data)

    def shutdown(self) -> None:
        """Wake the reader and the writer with an end of stream, without waiting for the peer."""
        with suppress(OSError):
            self._tcp_socket.shutdown(socket.SHUT_RDWR)

    def fileno(self) -> int:
        return self._tcp_socket.fileno()

    def close(self) -> None:
        """gunicorn closes the TCP socket when the request ends."""
        self.shutdown()
