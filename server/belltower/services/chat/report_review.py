"""Listing and resolving of message reports, for staff."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import joinedload

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.audit_entry import AuditAction
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage
from belltower.models.event import Event
from belltower.models.message_report import MessageReport
from belltower.models.user import User
from belltower.schemas.message_reports import MessageReportDetail, MessageReportPage
from belltower.services.administration.audit import record_audit_entry
from belltower.services.chat.chat_access import describe_message
from belltower.services.pagination import fetch_page


def list_open_reports(staff: User, cursor: str | None) -> MessageReportPage:
    statement = (
        select(MessageReport, ChatMessage, User.name, Event.title, ChannelMember.is_muted)
        .join(ChatMessage, ChatMessage.id == MessageReport.message_id)
        .join(User, User.id == MessageReport.reporter_id)
        .join(Event, Event.id == ChatMessage.channel_id)
        .outerjoin(
            ChannelMember,
            (ChannelMember.channel_id == ChatMessage.channel_id)
            & (ChannelMember.user_id == ChatMessage.author_id),
        )
        .where(MessageReport.resolved_at.is_(None), _build_reviewer_condition(staff))
        .options(joinedload(ChatMessage.author))
    )
    rows, next_cursor = fetch_page(
        statement, [MessageReport.created_at, MessageReport.id], cursor, descending=True
    )
    items = [
        MessageReportDetail(
            id=report.id,
            reason=report.reason,
            created_at=report.created_at,
            reporter_name=reporter_name,
            event_title=event_title,
            message=describe_message(message, staff),
            is_author_muted=bool(is_muted),
        )
        for report, message, reporter_name, event_title, is_muted in rows
    ]
    return MessageReportPage(items=items, next_cursor=next_cursor)


def dismiss_report(staff: User, report_id: UUID) -> None:
    """Keep the message, and close this report together with the others about it."""
    message = db_session.scalar(
        select(ChatMessage)
        .join(MessageReport, MessageReport.message_id == ChatMessage.id)
        .where(MessageReport.id == report_id, _build_reviewer_condition(staff))
    )
    if message is None:
        raise NotFoundError(MessageReport.__name__, report_id)
    if resolve_reports(staff, message):
        # Every admin reads the audit log, so it must not tell one that they were reported.
        is_author_admin = message.author is not None and message.author.is_admin
        record_audit_entry(
            staff,
            AuditAction.REPORT_DISMISSED,
            subject_user_id=None if is_author_admin else message.author_id,
            event_id=None if is_author_admin else message.channel_id,
        )


def resolve_reports(staff: User, message: ChatMessage) -> bool:
    """Close the message's open reports that `staff` may review. Return whether there were any."""
    statement = (
        update(MessageReport)
        .where(
            MessageReport.message_id == message.id,
            MessageReport.message_id == ChatMessage.id,
            MessageReport.resolved_at.is_(None),
            _build_reviewer_condition(staff),
        )
        .values(resolved_at=get_current_time())
        .returning(MessageReport.id)
    )
    return bool(db_session.scalars(statement).all())


def _build_reviewer_condition(staff: User) -> ColumnElement[bool]:
    is_about_other_user = ChatMessage.author_id != staff.id
    if staff.is_admin:
        return is_about_other_user
    return is_about_other_user & ~MessageReport.is_about_staff
