"""Numbers the changes to a channel, so that they commit in sequence order."""

from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.models.channel import Channel
from belltower.models.chat_message import ChatMessage
from belltower.realtime.broadcasts import broadcast_ids_on_commit


def lock_channel(channel_id: UUID) -> Channel:
    """Lock an existing channel until commit, when every process is told to deliver its changes."""
    channel = db_session.scalars(
        select(Channel)
        .where(Channel.id == channel_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one()
    broadcast_ids_on_commit("changed_channels", [channel_id])
    return channel


def lock_message_channel(message: ChatMessage) -> Channel:
    """Lock the message's channel, and reload the message, which may have changed meanwhile."""
    channel = lock_channel(message.channel_id)
    db_session.refresh(message)
    return channel


def take_next_sequence(locked_channel: Channel) -> int:
    locked_channel.last_sequence += 1
    return locked_channel.last_sequence
