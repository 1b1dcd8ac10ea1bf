"""Who may read and post in a channel, and what each viewer sees of a message."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.enums import Feature, Role
from belltower.models.event import Event, EventStatus
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.channels import ReadOnlyReason
from belltower.schemas.chat_messages import ChatMessageDetail
from belltower.services.accounts.display_names import abbreviate_name
from belltower.services.events.event_visibility import get_visible_event
from belltower.services.lookup import get_by_id


class MessageAudience(NamedTuple):
    """Viewers with equal values see the same serialization of a message."""

    is_staff: bool
    is_admin: bool
    is_author: bool


def get_readable_message(user: User, message_id: UUID) -> tuple[ChatMessage, Event]:
    """Raises NotFoundError if the message is removed or its event is not visible to `user`."""
    message = get_by_id(ChatMessage, message_id)
    if message.state is MessageState.REMOVED:
        raise NotFoundError(ChatMessage.__name__, message_id)
    return message, get_visible_event(user, message.channel_id)


def find_read_only_reason(user: User, event: Event) -> ReadOnlyReason | None:
    """Return why `user` cannot post. With chat disabled, staff can still post announcements."""
    if event.status is EventStatus.CANCELLED:
        return ReadOnlyReason.EVENT_CANCELLED
    if event.status is EventStatus.DRAFT:
        return ReadOnlyReason.EVENT_NOT_PUBLISHED
    if user.is_staff:
        return None
    if Feature.CHAT not in user.school.features:
        return ReadOnlyReason.FEATURE_DISABLED
    if db_session.scalar(
        select(ChannelMember.is_muted).filter_by(channel_id=event.id, user_id=user.id)
    ):
        return ReadOnlyReason.MUTED
    status = db_session.scalar(
        select(Registration.status).where(
            Registration.event_id == event.id,
            Registration.user_id == user.id,
            IS_ACTIVE_REGISTRATION,
        )
    )
    if status is None:
        return ReadOnlyReason.NOT_REGISTERED
    return ReadOnlyReason.WAITLISTED if status is RegistrationStatus.WAITLISTED else None


def describe_message(message: ChatMessage, viewer: User) -> ChatMessageDetail:
    audience = MessageAudience(viewer.is_staff, viewer.is_admin, viewer.id == message.author_id)
    return describe_message_for_audience(message, audience)


def describe_message_for_audience(
    message: ChatMessage, audience: MessageAudience
) -> ChatMessageDetail:
    is_readable = message.state is MessageState.VISIBLE or audience.is_admin
    author = message.author if is_readable else None
    return ChatMessageDetail(
        id=message.id,
        channel_id=message.channel_id,
        author_id=author.id if author else None,
        author_name=_format_author_name(author, audience) if author else None,
        is_author_staff=author is not None and author.is_staff,
        text=message.text if is_readable else "",
        sent_at=message.sent_at,
        is_announcement=message.is_announcement,
        state=message.state,
        sequence=message.sequence,
        posted_sequence=message.posted_sequence,
        client_message_id=message.client_message_id if audience.is_author else None,
    )


def _format_author_name(author: User, audience: MessageAudience) -> str:
    # `attendee` can be a school's default role, so such a user may be a child too.
    may_be_child = author.role in (Role.STUDENT, Role.ATTENDEE)
    return abbreviate_name(author.name) if may_be_child and not audience.is_staff else author.name
