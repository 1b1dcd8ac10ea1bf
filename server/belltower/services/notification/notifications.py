from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from belltower.database import db_session, get_scoped_school_id, run_after_commit
from belltower.models.enums import NotificationKind
from belltower.models.notification import Notification
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration
from belltower.models.user import User
from belltower.push import get_push_sender
from belltower.realtime.broadcasts import broadcast_ids_on_commit


def notify_users(
    user_ids: Collection[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    event_id: UUID | None = None,
    chat_message_id: UUID | None = None,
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
        literal(chat_message_id, Uuid),
    ).where(is_recipient)
    # The foreign key takes this lock anyway. Taking it here skips a user who is being deleted.
    inbox_rows = inbox_rows.with_for_update(read=True, key_share=True)
    column_names = [
        "id",
        "school_id",
        "user_id",
        "kind",
        "title",
        "body",
        "event_id",
        "chat_message_id",
    ]
    db_session.execute(insert(Notification).from_select(column_names, inbox_rows))
    recipients = db_session.execute(
        select(User.id, User.muted_notification_kinds.contains([kind])).where(is_recipient)
    ).all()
    push_recipient_ids = [user_id for user_id, is_muted in recipients if not is_muted]
    run_after_commit(partial(_send_pushes, push_recipient_ids, title, body))
    # A muted kind shows no notification, but the user's open screens still have to follow it.
    broadcast_ids_on_commit("refresh", [user_id for user_id, is_muted in recipients if is_muted])


def list_registrant_ids(event_id: UUID) -> Sequence[UUID]:
    """Return the users who hold a seat at the event or wait for one."""
    return db_session.scalars(
        select(Registration.user_id).where(
            Registration.event_id == event_id, IS_ACTIVE_REGISTRATION
        )
    ).all()


def _send_pushes(user_ids: Sequence[UUID], title: str, body: str) -> None:
    push_sender = get_push_sender()
    for user_id in user_ids:
        push_sender.send(user_id, title, body)
    push_sender.flush()
