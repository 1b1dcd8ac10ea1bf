from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.enums import NotificationKind, Role
from belltower.models.event import Event
from belltower.models.message_report import MessageReport, ReportReason
from belltower.models.user import User
from belltower.services.accounts.user_locks import lock_acting_user
from belltower.services.chat.chat_access import get_readable_message
from belltower.services.notification.notifications import notify_users
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

REPORT_RATE_LIMIT = RateLimit("message_report", 30, timedelta(hours=1))


def report_message(reporter: User, message_id: UUID, reason: ReportReason) -> None:
    """A repeated report of the same message by the same user changes nothing."""
    lock_acting_user(reporter)
    message, event = get_readable_message(reporter, message_id)
    if message.author_id == reporter.id:
        raise ConflictError("own_message", f"message_id={message_id} is the reporter's own")
    enforce_rate_limit(REPORT_RATE_LIMIT, reporter.id)
    is_about_staff = message.author is not None and message.author.is_staff
    report_id = db_session.scalar(
        insert(MessageReport)
        .values(
            school_id=reporter.school_id,
            message_id=message_id,
            reporter_id=reporter.id,
            reason=reason,
            is_about_staff=is_about_staff,
        )
        .on_conflict_do_nothing()
        .returning(MessageReport.id)
    )
    if report_id is None:
        return
    moderator_ids = set(_list_moderator_ids(event, is_about_staff)) - {message.author_id}
    if not moderator_ids:
        _warn_of_missing_moderator(reporter)
    notify_users(
        moderator_ids - {reporter.id},
        NotificationKind.MESSAGE_REPORT,
        "A message was reported",
        f"Review it in the chat of {event.title}.",
        event.id,
    )


def _list_moderator_ids(event: Event, is_about_staff: bool) -> Sequence[UUID]:
    is_organizer = (User.id == event.created_by) & (User.role == Role.STAFF)
    condition = User.is_admin if is_about_staff else User.is_admin | is_organizer
    return db_session.scalars(select(User.id).where(condition, User.is_active)).all()


def _warn_of_missing_moderator(reporter: User) -> None:
    """A report about the only admin stays unread until the school has a second one."""
    notify_users(
        [reporter.id],
        NotificationKind.ANNOUNCEMENT,
        "Please also tell an adult",
        "Your report is saved, but nobody at your school can review it in the app yet. "
        "Talk to a teacher or another adult you trust.",
    )
