"""Hiding messages and muting users. Repeating an action changes nothing."""

from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.audit_entry import AuditAction
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import MessageState
from belltower.models.user import User
from belltower.realtime.broadcasts import broadcast_ids_on_commit
from belltower.schemas.chat_messages import ChatMessageDetail
from belltower.services.administration.audit import record_audit_entry
from belltower.services.chat.announcements import delete_announcement_notifications
from belltower.services.chat.channel_log import (
    lock_channel,
    lock_message_channel,
    take_next_sequence,
)
from belltower.services.chat.channel_members import save_member
from belltower.services.chat.chat_access import describe_message, get_readable_message
from belltower.services.chat.report_review import resolve_reports
from belltower.services.events.event_visibility import get_visible_event
from belltower.services.lookup import get_by_id


def hide_message(staff: User, message_id: UUID) -> ChatMessageDetail:
    message, event = get_readable_message(staff, message_id)
    channel = lock_message_channel(message)
    if message.state is MessageState.VISIBLE:
        message.state = MessageState.HIDDEN
        message.sequence = take_next_sequence(channel)
        delete_announcement_notifications([message])
        record_audit_entry(
            staff,
            AuditAction.MESSAGE_HIDDEN,
            subject_user_id=message.author_id,
            event_id=event.id,
            details={"messageId": str(message.id)},
        )
    resolve_reports(staff, message)
    return describe_message(message, staff)


def set_user_muted(staff: User, channel_id: UUID, user_id: UUID, *, is_muted: bool) -> None:
    event = get_visible_event(staff, channel_id)
    if get_by_id(User, user_id).is_staff and is_muted:
        raise ConflictError("cannot_mute_staff", f"user_id={user_id} has role=staff")
    # A post checks the mute under this lock, so none is stored after the mute has committed.
    lock_channel(channel_id)
    was_muted = db_session.scalar(
        select(ChannelMember.is_muted).filter_by(channel_id=channel_id, user_id=user_id)
    )
    if bool(was_muted) == is_muted:
        return
    save_member(channel_id, user_id, is_muted=is_muted)
    action = AuditAction.USER_MUTED if is_muted else AuditAction.USER_UNMUTED
    record_audit_entry(staff, action, subject_user_id=user_id, event_id=event.id)
    broadcast_ids_on_commit("refresh", [user_id])
