from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.user import User
from belltower.schemas.chat_messages import ChatMessagePage, ChatMessageQuery
from belltower.services.chat.chat_access import describe_message
from belltower.services.events.event_visibility import get_visible_event
from belltower.services.pagination import fetch_page

HISTORY_PAGE_SIZE = 50
CHANGE_PAGE_SIZE = 200


def select_messages(channel_id: UUID, *, announcements_only: bool) -> Select[ChatMessage]:
    statement = (
        select(ChatMessage)
        .where(ChatMessage.channel_id == channel_id)
        .options(joinedload(ChatMessage.author))
    )
    return statement.where(ChatMessage.is_announcement) if announcements_only else statement


def list_messages(
    user: User, channel_id: UUID, query: ChatMessageQuery, *, announcements_only: bool = False
) -> ChatMessagePage:
    """Return the history, newest first, or the changes after a sequence, oldest first."""
    # Read before the messages, so that resuming from it can repeat a change but never skip one.
    last_sequence = get_visible_event(user, channel_id).channel.last_sequence
    statement = select_messages(channel_id, announcements_only=announcements_only)
    if query.after_sequence is None:
        states = [MessageState.VISIBLE, *([MessageState.HIDDEN] if user.is_admin else [])]
        rows, next_cursor = fetch_page(
            statement.where(ChatMessage.state.in_(states)),
            [ChatMessage.posted_sequence],
            query.cursor,
            descending=True,
            page_size=HISTORY_PAGE_SIZE,
        )
    else:
        rows, next_cursor = fetch_page(
            statement.where(ChatMessage.sequence > query.after_sequence),
            [ChatMessage.sequence],
            query.cursor,
            page_size=CHANGE_PAGE_SIZE,
        )
        if next_cursor is not None:
            last_sequence = rows[-1][0].sequence
    return ChatMessagePage(
        items=[describe_message(message, user) for (message,) in rows],
        next_cursor=next_cursor,
        last_sequence=last_sequence,
    )
