from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from belltower.database import db_session, get_scoped_school_id, run_after_commit
from belltower.models.enums import NotificationKind
from belltower.models.notification import Notification
from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.user import User
from belltower.push import get_push_sender


def notify_users(
    user_ids: Collection[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    event_id: UUID | None = None,
) -> None:
    """Write an inbox row for each active user, and push after commit unless `kind` is muted."""
    if not user_ids:
        return
    is_recipient: ColumnElement[bool] = (
        (User.id == any_(literal(list(user_ids), ARRAY(Uuid))))
        & (User.school_id == get_scoped_school_id())
        & User.is_active
    )
    inbox_rows = select(
        func.gen_random_uuid(),
        User.school_id,
        User.id,
        literal(kind.value),
        literal(title),
        literal(body),
        literal(event_id, Uuid),
    ).where(is_recipient)
    column_names = ["id", "school_id", "user_id", "kind", "title", "body", "event_id"]
    db_session.execute(insert(Notification).from_select(column_names, inbox_rows))
    push_recipient_ids = db_session.scalars(
        select(User.id).where(is_recipient, ~User.muted_notification_kinds.contains([kind]))
    ).all()
    run_after_commit(partial(_send_pushes, push_recipient_ids, title, body))


def list_registrant_ids(event_id: UUID) -> Sequence[UUID]:
    """Return the users who hold a seat at the event or wait for one."""
    return db_session.scalars(
        select(Registration.user_id).where(
            Registration.event_id == event_id, Registration.status != RegistrationStatus.CANCELLED
        )
    ).all()


def _send_pushes(user_ids: Sequence[UUID], title: str, body: str) -> None:
    push_sender = get_push_sender()
    for user_id in user_ids:
        push_sender.send(user_id, title, body)
    push_sender.flush()
