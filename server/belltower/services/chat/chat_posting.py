from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import ConflictError, ForbiddenError
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.enums import Feature
from belltower.models.event import Event
from belltower.models.user import User
from belltower.schemas.chat_messages import ChatMessageDetail
from belltower.services.accounts.user_locks import lock_acting_user
from belltower.services.administration.schools import require_feature
from belltower.services.chat.announcements import notify_registrants
from belltower.services.chat.channel_log import (
    lock_channel,
    lock_message_channel,
    take_next_sequence,
)
from belltower.services.chat.channel_members import save_member
from belltower.services.chat.chat_access import (
    describe_message,
    find_read_only_reason,
    get_readable_message,
)
from belltower.services.events.event_visibility import get_visible_event
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

POST_RATE_LIMIT = RateLimit("chat_post", 30, timedelta(minutes=1))


class PostResult(NamedTuple):
    message: ChatMessageDetail
    is_duplicate: bool


def post_message(
    author: User,
    channel_id: UUID,
    text: str,
    is_announcement: bool = False,
    client_message_id: str | None = None,
) -> PostResult:
    """Store a message, or return the one that the author has already sent with this client ID."""
    event = get_visible_event(author, channel_id)
    # The author's lock also orders two sends of one client ID.
    lock_acting_user(author)
    if client_message_id is not None and (
        duplicate := db_session.scalar(
            select(ChatMessage).filter_by(author_id=author.id, client_message_id=client_message_id)
        )
    ):
        return PostResult(describe_message(duplicate, author), is_duplicate=True)
    enforce_rate_limit(POST_RATE_LIMIT, author.id)
    channel = lock_channel(channel_id)
    _authorize_post(author, event, is_announcement)
    channel.last_activity_at = get_current_time()
    message = ChatMessage(
        channel_id=channel_id,
        author=author,
        client_message_id=client_message_id,
        text=text,
        sent_at=channel.last_activity_at,
        is_announcement=is_announcement,
        sequence=take_next_sequence(channel),
    )
    db_session.add(message)
    db_session.flush()
    save_member(channel_id, author.id, last_read_sequence=message.sequence, has_posted=True)
    if is_announcement:
        notify_registrants(event, message)
    return PostResult(describe_message(message, author), is_duplicate=False)


def mark_as_announcement(staff: User, message_id: UUID) -> ChatMessageDetail:
    message, event = get_readable_message(staff, message_id)
    _authorize_post(staff, event, is_announcement=True)
    channel = lock_message_channel(message)
    if message.state is not MessageState.VISIBLE:
        raise ConflictError("message_hidden", f"message_id={message_id} has state={message.state}")
    if message.author is None or not message.author.is_staff:
        raise ConflictError("author_not_staff", f"message_id={message_id} is not by staff")
    if not message.is_announcement:
        message.is_announcement = True
        message.sequence = take_next_sequence(channel)
        notify_registrants(event, message)
    return describe_message(message, staff)


def _authorize_post(user: User, event: Event, is_announcement: bool) -> None:
    if not is_announcement:
        require_feature(user.school, Feature.CHAT)
    elif not user.is_staff:
        raise ForbiddenError("forbidden", f"isAnnouncement needs role=staff; role={user.role}")
    if reason := find_read_only_reason(user, event):
        raise ConflictError(reason.value, f"channel_id={event.id} is read-only: {reason}")
