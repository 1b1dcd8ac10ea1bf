"""Listing of notifications, and their read marks."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.notification import Notification
from belltower.models.user import User
from belltower.schemas.notifications import InboxPage
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page

IS_UNREAD = Notification.read_at.is_(None)


def list_notifications(user: User, cursor: str | None) -> InboxPage:
    is_own = Notification.user_id == user.id
    statement = select(
        Notification.id,
        Notification.kind,
        Notification.title,
        Notification.body,
        Notification.event_id,
        Notification.created_at,
        Notification.read_at,
        Notification.kind.in_(user.muted_notification_kinds).label("is_muted"),
    ).where(is_own)
    sort_columns = (Notification.created_at, Notification.id)
    rows, next_cursor = fetch_page(statement, sort_columns, cursor, descending=True)
    unread_count = db_session.scalar(select(func.count(Notification.id)).where(is_own, IS_UNREAD))
    return InboxPage(items=rows, next_cursor=next_cursor, unread_count=unread_count)


def mark_notification_read(user: User, notification_id: UUID) -> None:
    if get_by_id(Notification, notification_id).user_id != user.id:
        raise NotFoundError(Notification.__name__, notification_id)
    db_session.execute(
        update(Notification)
        .where(Notification.id == notification_id, IS_UNREAD)
        .values(read_at=get_current_time())
    )


def mark_notifications_read(user: User, created_until: datetime) -> None:
    db_session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.created_at <= created_until, IS_UNREAD)
        .values(read_at=get_current_time())
    )
