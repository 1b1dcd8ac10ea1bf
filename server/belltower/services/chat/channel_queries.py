from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from belltower.database import db_session
from belltower.models.channel import Channel
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.event import Event, EventStatus
from belltower.models.user import User
from belltower.schemas.channels import (
    ChannelDetail,
    ChannelPage,
    ChannelSummary,
    ChannelUnreadCount,
    ChannelUnreadCountPage,
)
from belltower.services.chat.announcements import list_announcement_messages
from belltower.services.chat.channel_members import (
    LAST_READ_SEQUENCE,
    build_followers_subquery,
    build_unread_count_column,
)
from belltower.services.chat.chat_access import describe_message, find_read_only_reason
from belltower.services.events.event_visibility import build_visibility_condition, get_visible_event
from belltower.services.pagination import fetch_page

CHANNEL_PAGE_SIZE = 30
MAX_UNREAD_CHANNEL_COUNT = 100


def list_channels(user: User, cursor: str | None) -> ChannelPage:
    """Return the channels that `user` follows, most recently active first."""
    last_message_id = (
        select(ChatMessage.id)
        .where(ChatMessage.channel_id == Channel.id, ChatMessage.state == MessageState.VISIBLE)
        .order_by(ChatMessage.posted_sequence.desc())
        .limit(1)
        .correlate(Channel)
        .scalar_subquery()
    )
    statement = _select_followed_channels(
        user, Event, last_message_id.label("message_id"), build_unread_count_column().label("count")
    ).options(joinedload(Event.category), joinedload(Event.venue))
    rows, next_cursor = fetch_page(
        statement,
        [Channel.last_activity_at, Channel.id],
        cursor,
        descending=True,
        page_size=CHANNEL_PAGE_SIZE,
    )
    messages = db_session.scalars(
        select(ChatMessage)
        .where(ChatMessage.id.in_([message_id for _, message_id, _ in rows]))
        .options(joinedload(ChatMessage.author))
    )
    last_messages = {message.channel_id: describe_message(message, user) for message in messages}
    items = [
        ChannelSummary(
            id=event.id, event=event, last_message=last_messages.get(event.id), unread_count=count
        )
        for event, _, count in rows
    ]
    return ChannelPage(items=items, next_cursor=next_cursor)


def list_unread_counts(user: User) -> ChannelUnreadCountPage:
    """Return the counts of the most recently active channels with unread messages."""
    rows = db_session.execute(
        _select_followed_channels(user, Channel.id, build_unread_count_column())
        .where(Channel.last_sequence > LAST_READ_SEQUENCE)
        .order_by(Channel.last_activity_at.desc())
        .limit(MAX_UNREAD_CHANNEL_COUNT)
    )
    return ChannelUnreadCountPage(
        items=[
            ChannelUnreadCount(channel_id=channel_id, unread_count=unread_count)
            for channel_id, unread_count in rows
            if unread_count > 0
        ]
    )


def get_channel_detail(user: User, channel_id: UUID) -> ChannelDetail:
    event = get_visible_event(user, channel_id)
    muted_users = (
        select(User)
        .join(ChannelMember, ChannelMember.user_id == User.id)
        .where(ChannelMember.channel_id == channel_id, ChannelMember.is_muted)
        .order_by(User.name)
    )
    return ChannelDetail(
        id=channel_id,
        event=event,
        read_only_reason=find_read_only_reason(user, event),
        announcements=[
            describe_message(message, user) for message in list_announcement_messages(channel_id)
        ],
        muted_users=db_session.scalars(muted_users).all() if user.is_staff else [],
    )


def _select_followed_channels(user: User, *columns: Any) -> Select[*tuple[Any, ...]]:
    followers = build_followers_subquery()
    return (
        select(*columns)
        .select_from(Channel)
        .join(Event, Event.id == Channel.id)
        .outerjoin(
            ChannelMember,
            (ChannelMember.channel_id == Channel.id) & (ChannelMember.user_id == user.id),
        )
        .where(
            Channel.id.in_(select(followers.c.channel_id).where(followers.c.user_id == user.id)),
            Event.status != EventStatus.DRAFT,
            build_visibility_condition(user),
        )
    )
