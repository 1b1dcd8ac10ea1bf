"""What a process does with each broadcast, and after it may have missed some."""

from collections.abc import Collection
from uuid import UUID

from flask import Flask
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from belltower.database import begin_transaction, db_session
from belltower.models.auth_session import AuthSession
from belltower.realtime.broadcasts import Topic
from belltower.realtime.connection import CloseCode
from belltower.realtime.hub import hub
from belltower.realtime.listener import BroadcastListener
from belltower.schemas.socket_frames import PushFrame, RefreshFrame, serialize_frame
from belltower.services.sockets.socket_delivery import (
    deliver_channel_changes,
    deliver_pending_changes,
)

USER_FRAMES = {"push": serialize_frame(PushFrame()), "refresh": serialize_frame(RefreshFrame())}


def create_listener(app: Flask, database_url: str) -> BroadcastListener:
    def handle_broadcast(topic: Topic, ids: set[UUID]) -> None:
        with app.app_context():
            _dispatch_broadcast(topic, ids)

    def catch_up() -> None:
        with app.app_context():
            _close_revoked_sessions()
            for channel_id in hub.list_joined_channel_ids():
                deliver_pending_changes(channel_id, hub.list_subscriptions(channel_id))
        for connection in hub.list_connections():
            for frame in USER_FRAMES.values():
                connection.send_frame(frame)

    def check_sessions() -> None:
        with app.app_context():
            _close_revoked_sessions()

    return BroadcastListener(database_url, handle_broadcast, catch_up, check_sessions)


def _dispatch_broadcast(topic: Topic, ids: set[UUID]) -> None:
    if not hub.has_connections:
        return
    if topic == "changed_channels":
        for channel_id in ids:
            deliver_channel_changes(channel_id)
    elif topic == "revoked_sessions":
        _close_sessions(ids)
    else:
        for user_id in ids:
            for connection in hub.get_user_connections(user_id):
                connection.send_frame(USER_FRAMES[topic])


def _close_revoked_sessions() -> None:
    """Cover a revocation whose broadcast was lost, or that raced with the handshake."""
    session_ids = {connection.identity.auth_session_id for connection in hub.list_connections()}
    if not session_ids:
        return
    with begin_transaction():
        valid_session_ids = db_session.scalars(
            select(AuthSession.id)
            .where(AuthSession.id == any_(literal(list(session_ids), ARRAY(Uuid))))
            .execution_options(all_schools=True)
        ).all()
    _close_sessions(session_ids.difference(valid_session_ids))


def _close_sessions(auth_session_ids: Collection[UUID]) -> None:
    for connection in hub.list_connections():
        if connection.identity.auth_session_id in auth_session_ids:
            connection.close(CloseCode.UNAUTHORIZED)
