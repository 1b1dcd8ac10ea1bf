"""Notifications about deletion requests. They name nobody, because they outlive the requester."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from belltower.clock import get_current_time
from belltower.database import begin_transaction, db_session
from belltower.models.enums import NotificationKind
from belltower.models.user import DELETION_PERIOD, User
from belltower.services.administration.admins import list_active_admin_ids
from belltower.services.notification.notifications import notify_users

REMINDER_INTERVAL = timedelta(days=7)
OVERDUE_REMINDER_INTERVAL = timedelta(days=1)

IS_DELETION_PENDING = User.deletion_requested_at.is_not(None) & User.deleted_at.is_(None)


def notify_admins_of_request(requester: User) -> None:
    notify_users(
        set(list_active_admin_ids()) - {requester.id},
        NotificationKind.DELETION_REQUEST,
        "New data deletion request",
        f"Someone asked for their data to be deleted. Confirm within {DELETION_PERIOD.days} days.",
    )


def remind_admins_of_deletion_requests() -> None:
    """Send at most one reminder a school, each in a transaction of its own."""
    now = get_current_time()
    with begin_transaction():
        statement = select(User.school_id).where(_build_due_condition(now)).distinct()
        school_ids = db_session.scalars(statement.execution_options(all_schools=True)).all()
    for school_id in school_ids:
        _remind_school_admins(school_id, now)


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    reminded_at = func.coalesce(User.deletion_reminded_at, User.deletion_requested_at)
    is_overdue = User.deletion_requested_at < now - DELETION_PERIOD
    return IS_DELETION_PENDING & (
        (reminded_at <= now - REMINDER_INTERVAL)
        | (is_overdue & (reminded_at <= now - OVERDUE_REMINDER_INTERVAL))
    )


def _remind_school_admins(school_id: UUID, now: datetime) -> None:
    with begin_transaction(school_id):
        requesters = db_session.scalars(
            select(User)
            .where(_build_due_condition(now))
            .with_for_update(key_share=True, skip_locked=True)
        ).all()
        if not requesters:
            return
        for requester in requesters:
            requester.deletion_reminded_at = now
        is_overdue = any(user.deletion_due_at and user.deletion_due_at < now for user in requesters)
        pending_count = db_session.scalar(select(func.count(User.id)).where(IS_DELETION_PENDING))
        count_text = "1 request is" if pending_count == 1 else f"{pending_count} requests are"
        notify_users(
            list_active_admin_ids(),
            NotificationKind.DELETION_REQUEST,
            "Data deletion is overdue" if is_overdue else "Data deletion reminder",
            f"{count_text} waiting for a staff member to confirm.",
        )
