from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from uuid import UUID

import gevent
from gevent.queue import Queue
from simple_websocket import ConnectionClosed, Server
from wsproto.utilities import LocalProtocolError

from belltower.clock import get_current_time
from belltower.models.enums import Role
from belltower.realtime.guarded_socket import GuardedSocket

MAX_QUEUED_FRAME_COUNT = 1000
MAX_UNHANDLED_FRAME_COUNT = 200
CLOSE_TIMEOUT_SECONDS = 2


class CloseCode(IntEnum):
    NORMAL = 1000
    GOING_AWAY = 1001
    POLICY_VIOLATION = 1008
    UNAUTHORIZED = 4401


@dataclass(frozen=True, slots=True)
class SocketIdentity:
    """Fixed at the handshake. A change of role revokes the session, which closes the socket."""

    auth_session_id: UUID
    expires_at: datetime
    user_id: UUID
    role: Role
    is_admin: bool


class Connection:
    """One device's WebSocket. Its writer greenlet drains a bounded queue, so no sender blocks."""

    def __init__(
        self, websocket: Server, tcp_socket: GuardedSocket, identity: SocketIdentity
    ) -> None:
        self.identity = identity
        self._websocket = websocket
        self._tcp_socket = tcp_socket
        self._send_queue: Queue[str | CloseCode] = Queue()
        self._is_closing = False
        self._writer = gevent.spawn(self._write_frames)

    def send_frame(self, serialized_frame: str) -> None:
        if self._is_closing:
            return
        if self._send_queue.qsize() >= MAX_QUEUED_FRAME_COUNT:
            self._is_closing = True
            self._tcp_socket.shutdown()
            return
        self._send_queue.put_nowait(serialized_frame)

    def close(self, code: CloseCode) -> None:
        """Close after the queued frames. Does not block."""
        self._is_closing = True
        self._send_queue.put_nowait(code)

    def wait_until_closed(self) -> None:
        self._writer.join(CLOSE_TIMEOUT_SECONDS)
        self._tcp_socket.shutdown()
        self._websocket.thread.join(CLOSE_TIMEOUT_SECONDS)

    def receive_frames(self) -> Iterator[str | bytes]:
        """Yield the client's frames until either side closes or the session expires."""
        with suppress(ConnectionClosed):
            while not self._is_closing:
                remaining_seconds = (self.identity.expires_at - get_current_time()).total_seconds()
                if remaining_seconds <= 0:
                    self.close(CloseCode.UNAUTHORIZED)
                elif len(self._websocket.input_buffer) > MAX_UNHANDLED_FRAME_COUNT:
                    self.close(CloseCode.POLICY_VIOLATION)
                elif (frame := self._websocket.receive(remaining_seconds)) is not None:
                    yield frame

    def _write_frames(self) -> None:
        with suppress(ConnectionClosed, LocalProtocolError, OSError):
            while isinstance(item := self._send_queue.get(), str):
                self._websocket.send(item)
            self._websocket.close(item)
        self._is_closing = True
        self._tcp_socket.shutdown()
