from uuid import UUID

from sqlalchemy import delete, select

from belltower.database import db_session
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage, MessageState
from belltower.models.message_report import MessageReport
from belltower.services.chat.announcements import delete_announcement_notifications
from belltower.services.chat.channel_log import lock_channel, take_next_sequence


def remove_user_messages(user_id: UUID) -> None:
    """Remove a user's messages, reports, mutes and read marks, and inbox rows that quote them.

    The caller holds the user's row lock, so no post by `user_id` is in progress.
    """
    is_by_user = ChatMessage.author_id == user_id
    channel_ids = db_session.scalars(select(ChatMessage.channel_id).where(is_by_user).distinct())
    channels = {channel_id: lock_channel(channel_id) for channel_id in sorted(channel_ids)}
    db_session.execute(
        delete(MessageReport).where(
            (MessageReport.reporter_id == user_id)
            | MessageReport.message_id.in_(select(ChatMessage.id).where(is_by_user))
        )
    )
    db_session.execute(delete(ChannelMember).where(ChannelMember.user_id == user_id))
    messages = db_session.scalars(select(ChatMessage).where(is_by_user)).all()
    delete_announcement_notifications(messages)
    for message in messages:
        message.state = MessageState.REMOVED
        message.author_id = None
        message.client_message_id = None
        message.text = ""
        message.sequence = take_next_sequence(channels[message.channel_id])
    db_session.flush()
