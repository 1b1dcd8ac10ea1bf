"""Read marks, unread counts and who follows a channel.

A user follows the channels of the events that they are registered or waitlisted for, have
created, or have posted in.
"""

from bisect import bisect_right
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, func, select, union_all
from sqlalchemy.dialects.postgresql import insert

from belltower.database import db_session, get_scoped_school_id
from belltower.models.channel import Channel
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.event import Event
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration
from belltower.models.user import User
from belltower.schemas.channels import ChannelUnreadCount
from belltower.services.events.event_visibility import get_visible_event

# Counting stops here, so its cost does not grow with the history. The app shows "99+".
MAX_UNREAD_COUNT = 100

LAST_READ_SEQUENCE = func.coalesce(ChannelMember.last_read_sequence, 0)


def build_followers_subquery() -> Subquery:
    """Build `(channel_id, user_id)` rows. A pair can occur more than once."""
    return union_all(
        select(Registration.event_id.label("channel_id"), Registration.user_id).where(
            IS_ACTIVE_REGISTRATION
        ),
        select(Event.id, Event.created_by),
        select(ChannelMember.channel_id, ChannelMember.user_id).where(ChannelMember.has_posted),
    ).subquery()


def build_unread_count_column() -> ColumnElement[int]:
    """Build the count for a statement that selects from Channel and the user's ChannelMember."""
    unread_messages = (
        select(ChatMessage.posted_sequence)
        .where(
            ChatMessage.channel_id == Channel.id,
            ChatMessage.posted_sequence > LAST_READ_SEQUENCE,
            ChatMessage.state == MessageState.VISIBLE,
        )
        .correlate(Channel, ChannelMember)
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def count_unread_by_follower(channel_id: UUID) -> dict[UUID, int]:
    latest_sequences = sorted(
        db_session.scalars(
            select(ChatMessage.posted_sequence)
            .filter_by(channel_id=channel_id, state=MessageState.VISIBLE)
            .order_by(ChatMessage.posted_sequence.desc())
            .limit(MAX_UNREAD_COUNT)
        )
    )
    followers = build_followers_subquery()
    rows = db_session.execute(
        select(followers.c.user_id, LAST_READ_SEQUENCE)
        .select_from(followers)
        .outerjoin(
            ChannelMember,
            (ChannelMember.channel_id == channel_id)
            & (ChannelMember.user_id == followers.c.user_id),
        )
        .where(followers.c.channel_id == channel_id)
    )
    return {
        user_id: len(latest_sequences) - bisect_right(latest_sequences, last_read_sequence)
        for user_id, last_read_sequence in rows
    }


def mark_channel_read(user: User, channel_id: UUID, sequence: int) -> ChannelUnreadCount:
    channel = get_visible_event(user, channel_id).channel
    save_member(channel_id, user.id, last_read_sequence=min(sequence, channel.last_sequence))
    unread_count = db_session.scalars(
        select(build_unread_count_column())
        .select_from(Channel)
        .join(ChannelMember, ChannelMember.channel_id == Channel.id)
        .where(Channel.id == channel_id, ChannelMember.user_id == user.id)
    ).one()
    return ChannelUnreadCount(channel_id=channel_id, unread_count=unread_count)


def save_member(
    channel_id: UUID, user_id: UUID, last_read_sequence: int = 0, **flags: bool
) -> None:
    """Insert or update the member row. The read mark never moves backwards."""
    latest_read_sequence = func.greatest(ChannelMember.last_read_sequence, last_read_sequence)
    db_session.execute(
        insert(ChannelMember)
        .values(
            school_id=get_scoped_school_id(),
            channel_id=channel_id,
            user_id=user_id,
            last_read_sequence=last_read_sequence,
            **flags,
        )
        .on_conflict_do_update(
            index_elements=[ChannelMember.channel_id, ChannelMember.user_id],
            set_={"last_read_sequence": latest_read_sequence, **flags},
        )
    )
