from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.models.chat_message import ChatMessage
from belltower.schemas.announcements import Announcement

MAX_LISTED_ANNOUNCEMENT_COUNT = 20


def list_announcements(event_id: UUID) -> list[Announcement]:
    """Return the event's latest announcements, newest first."""
    messages = db_session.scalars(
        select(ChatMessage)
        .where(ChatMessage.channel_id == event_id, ChatMessage.is_announcement)
        .order_by(ChatMessage.sequence.desc())
        .limit(MAX_LISTED_ANNOUNCEMENT_COUNT)
    )
    return [
        Announcement(
            id=message.id,
            event_id=event_id,
            author_id=message.author_id,
            body=message.text,
            created_at=message.sent_at,
        )
        for message in messages
    ]
