"""Turns stored changes into frames for this process's sockets. Needs an application context."""

from collections.abc import Iterable, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import select

from belltower.database import begin_transaction, db_session, scope_to_school
from belltower.models.chat_message import ChatMessage
from belltower.models.enums import Feature, Role
from belltower.models.event import Event, EventStatus
from belltower.models.school import School
from belltower.realtime.hub import Subscription, hub
from belltower.schemas.chat_messages import ChatMessageDetail
from belltower.schemas.socket_frames import MessageFrame, UnreadFrame, serialize_frame
from belltower.services.chat.channel_members import count_unread_by_follower
from belltower.services.chat.chat_access import MessageAudience, describe_message_for_audience
from belltower.services.chat.chat_history import select_messages


def deliver_channel_changes(channel_id: UUID) -> None:
    """Send new changes to the channel's subscribers, then unread counts to its followers."""
    with begin_transaction():
        reader_roles, has_chat = _open_channel(channel_id)
        _send_changes(channel_id, hub.list_subscriptions(channel_id), reader_roles, has_chat)
        if reader_roles and has_chat:
            _send_unread_counts(channel_id, reader_roles)


def deliver_pending_changes(channel_id: UUID, subscriptions: Sequence[Subscription]) -> None:
    with begin_transaction():
        _send_changes(channel_id, subscriptions, *_open_channel(channel_id))


def serialize_message_frame(message: ChatMessageDetail) -> str:
    return serialize_frame(MessageFrame.model_validate(message))


def _open_channel(channel_id: UUID) -> tuple[frozenset[Role], bool]:
    """Scope the transaction to the channel's school. Return who may read, and if chat is on.

    Both can change while a socket stays joined.
    """
    row = db_session.execute(
        select(Event.school_id, Event.status, Event.audience_roles, School.features)
        .join(School, School.id == Event.school_id)
        .where(Event.id == channel_id)
        .execution_options(all_schools=True)
    ).one_or_none()
    if row is None:
        return frozenset(), False
    scope_to_school(row.school_id)
    audience_roles: Iterable[Role] = () if row.status is EventStatus.DRAFT else row.audience_roles
    return frozenset({Role.STAFF, *audience_roles}), Feature.CHAT in row.features


def _send_changes(
    channel_id: UUID,
    subscriptions: Sequence[Subscription],
    reader_roles: frozenset[Role],
    has_chat: bool,
) -> None:
    readers = [item for item in subscriptions if item.connection.identity.role in reader_roles]
    if not readers:
        return
    messages = db_session.scalars(
        select_messages(channel_id, announcements_only=not has_chat)
        .where(ChatMessage.sequence > min(reader.delivered_sequence for reader in readers))
        .order_by(ChatMessage.sequence)
    ).all()
    # Nothing below yields, so concurrent deliveries can neither reorder nor repeat a change.
    readers = [reader for reader in readers if hub.get_subscription(reader.connection) is reader]
    for message in messages:
        _send_change(message, readers)


def _send_change(message: ChatMessage, subscriptions: Sequence[Subscription]) -> None:
    @cache
    def serialize_for_audience(is_staff: bool, is_admin: bool, is_author: bool) -> str:
        audience = MessageAudience(is_staff, is_admin, is_author)
        return serialize_message_frame(describe_message_for_audience(message, audience))

    sequence, author_id = message.sequence, message.author_id
    for subscription in subscriptions:
        if subscription.delivered_sequence < sequence:
            subscription.delivered_sequence = sequence
            viewer = subscription.connection.identity
            subscription.connection.send_frame(
                serialize_for_audience(
                    viewer.role is Role.STAFF, viewer.is_admin, viewer.user_id == author_id
                )
            )


def _send_unread_counts(channel_id: UUID, reader_roles: frozenset[Role]) -> None:
    @cache
    def serialize_for_count(unread_count: int) -> str:
        return serialize_frame(UnreadFrame(channel_id=channel_id, unread_count=unread_count))

    for user_id, unread_count in count_unread_by_follower(channel_id).items():
        for connection in hub.get_user_connections(user_id):
            if connection.identity.role in reader_roles:
                connection.send_frame(serialize_for_count(unread_count))
