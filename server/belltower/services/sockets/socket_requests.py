"""Handles the handshake and the frames that a client sends. Needs an application context."""

from gevent.lock import Semaphore

from belltower.database import begin_transaction
from belltower.errors import ConflictError, ServiceUnavailableError
from belltower.models.auth_session import AuthSession
from belltower.realtime.connection import CloseCode, Connection, SocketIdentity
from belltower.realtime.hub import hub
from belltower.schemas.socket_frames import (
    ClientFrame,
    JoinedFrame,
    JoinFrame,
    LeaveFrame,
    PingFrame,
    PongFrame,
    PostFrame,
    serialize_frame,
)
from belltower.services.accounts.auth_sessions import authenticate_session, decode_access_token
from belltower.services.chat.chat_access import find_read_only_reason
from belltower.services.chat.chat_posting import post_message
from belltower.services.events.event_visibility import get_visible_event
from belltower.services.lookup import get_by_id
from belltower.services.sockets.socket_delivery import (
    deliver_pending_changes,
    serialize_message_frame,
)

HANDSHAKE_QUEUE_TIMEOUT_SECONDS = 10
# In one process. It covers a user's devices and their dropped sockets that have not yet timed out.
MAX_SOCKET_COUNT_PER_USER = 20

# When a whole school reconnects, handshakes take one pooled connection between them. The others
# stay free for requests, and for the sockets that are already open.
_handshake_lock = Semaphore()


def authenticate_socket(access_token: str) -> SocketIdentity:
    auth_session_id = decode_access_token(access_token)
    if not _handshake_lock.acquire(timeout=HANDSHAKE_QUEUE_TIMEOUT_SECONDS):
        raise ServiceUnavailableError("service_unavailable", "too many handshakes are waiting")
    try:
        with begin_transaction():
            user = authenticate_session(auth_session_id)
            expires_at = get_by_id(AuthSession, auth_session_id).expires_at
    finally:
        _handshake_lock.release()
    return SocketIdentity(auth_session_id, expires_at, user.id, user.role, user.is_admin)


def accept_connection(connection: Connection) -> None:
    """Add the socket to the hub, and close it if its user has too many."""
    hub.add_connection(connection)
    if len(list(hub.get_user_connections(connection.identity.user_id))) > MAX_SOCKET_COUNT_PER_USER:
        connection.close(CloseCode.POLICY_VIOLATION)


def handle_frame(connection: Connection, client_frame: ClientFrame) -> None:
    match client_frame.root:
        case PingFrame():
            connection.send_frame(serialize_frame(PongFrame()))
        case LeaveFrame():
            hub.leave_channel(connection)
        case JoinFrame() as frame:
            _join_channel(connection, frame)
        case PostFrame() as frame:
            _post_message(connection, frame)


def _join_channel(connection: Connection, frame: JoinFrame) -> None:
    # After a refused join, a message must not go to the previous channel.
    hub.leave_channel(connection)
    with begin_transaction():
        user = authenticate_session(connection.identity.auth_session_id)
        event = get_visible_event(user, frame.channel_id)
        joined = JoinedFrame(
            channel_id=event.id,
            last_sequence=event.channel.last_sequence,
            read_only_reason=find_read_only_reason(user, event),
        )
    subscription = hub.join_channel(connection, joined.channel_id, joined.last_sequence)
    connection.send_frame(serialize_frame(joined))
    # A change may have been broadcast between the read above and the subscription.
    deliver_pending_changes(joined.channel_id, [subscription])


def _post_message(connection: Connection, frame: PostFrame) -> None:
    subscription = hub.get_subscription(connection)
    channel_id = frame.channel_id or (subscription.channel_id if subscription else None)
    if channel_id is None:
        raise ConflictError("not_joined", "message frame needs a joined channel or channelId")
    with begin_transaction():
        author = authenticate_session(connection.identity.auth_session_id)
        message, is_duplicate = post_message(
            author, channel_id, frame.text, frame.is_announcement, frame.client_message_id
        )
    if subscription is not None and subscription.channel_id == channel_id:
        # The sender's acknowledgement keeps its order, and does not depend on the listener.
        deliver_pending_changes(channel_id, [subscription])
        if not is_duplicate:
            return
    connection.send_frame(serialize_message_frame(message))
