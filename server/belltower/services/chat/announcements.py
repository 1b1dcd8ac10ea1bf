from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from belltower.database import db_session
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.enums import NotificationKind
from belltower.models.event import Event
from belltower.models.notification import Notification
from belltower.realtime.broadcasts import broadcast_ids_on_commit
from belltower.schemas.announcements import Announcement
from belltower.services.notification.notifications import list_registrant_ids, notify_users

MAX_LISTED_ANNOUNCEMENT_COUNT = 20


def list_announcement_messages(event_id: UUID) -> Sequence[ChatMessage]:
    """Return the event's latest visible announcements, newest first."""
    return db_session.scalars(
        select(ChatMessage)
        .where(
            ChatMessage.channel_id == event_id,
            ChatMessage.is_announcement,
            ChatMessage.state == MessageState.VISIBLE,
        )
        .options(joinedload(ChatMessage.author))
        # The announcement mark is a visible message's latest change, so this is its order.
        .order_by(ChatMessage.sequence.desc())
        .limit(MAX_LISTED_ANNOUNCEMENT_COUNT)
    ).all()


def list_announcements(event_id: UUID) -> list[Announcement]:
    return [
        Announcement(
            id=message.id,
            event_id=event_id,
            author_id=message.author_id,
            body=message.text,
            created_at=message.sent_at,
        )
        for message in list_announcement_messages(event_id)
    ]


def notify_registrants(event: Event, message: ChatMessage) -> None:
    recipient_ids = set(list_registrant_ids(event.id)) - {message.author_id}
    notify_users(
        recipient_ids,
        NotificationKind.ANNOUNCEMENT,
        event.title,
        message.text,
        event.id,
        chat_message_id=message.id,
    )


def delete_announcement_notifications(messages: Sequence[ChatMessage]) -> None:
    """Delete the inbox rows that quote `messages`, and have their owners' devices reload."""
    announcement_ids = [message.id for message in messages if message.is_announcement]
    if not announcement_ids:
        return
    user_ids = db_session.scalars(
        delete(Notification)
        .where(Notification.chat_message_id.in_(announcement_ids))
        .returning(Notification.user_id)
    )
    broadcast_ids_on_commit("refresh", list(set(user_ids)))
