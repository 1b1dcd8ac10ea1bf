"""Removes a user's personal data from every table."""

from sqlalchemy import delete, func, select, update

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.certificate import Certificate
from belltower.models.enums import Role
from belltower.models.event_session import EventSession
from belltower.models.notification import Notification
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.services.accounts.auth_sessions import revoke_user_sessions
from belltower.services.accounts.sign_in_codes import revoke_sign_in_codes
from belltower.services.chat.chat_erasure import remove_user_messages
from belltower.services.registration.seats import lock_event, release_future_registrations

DELETED_USER_NAME = "Deleted user"


def erase_user(user: User) -> None:
    """Erase a user from `lock_user`. Registrations keep the anonymous row, so counts stay."""
    release_future_registrations(user.id)
    _anonymize_hosted_sessions(user)
    remove_user_messages(user.id)
    _anonymize_account(user)
    # Changing the unique columns waits for every transaction that is inserting a row for the
    # user, so the deletions below see those rows. It comes after the event and channel locks.
    db_session.flush()
    revoke_user_sessions([user.id])
    revoke_sign_in_codes([user.id])
    registration_ids = select(Registration.id).where(Registration.user_id == user.id)
    db_session.execute(delete(Certificate).where(Certificate.registration_id.in_(registration_ids)))
    db_session.execute(delete(Notification).where(Notification.user_id == user.id))
    db_session.execute(delete(AuthorizationCode).where(AuthorizationCode.user_id == user.id))


def _anonymize_hosted_sessions(user: User) -> None:
    """A host is typed as text, so the name is kept while another staff member also has it."""
    name = func.lower(user.name)
    if db_session.scalar(
        select(User.id).where(
            func.lower(User.name) == name, User.role == Role.STAFF, User.id != user.id
        )
    ):
        return
    is_hosted = func.lower(EventSession.host_name) == name
    event_ids = db_session.scalars(select(EventSession.event_id).where(is_hosted).distinct())
    for event_id in sorted(event_ids):
        # An editor that loaded the earlier version would otherwise save the name again.
        lock_event(event_id).version += 1
    db_session.execute(update(EventSession).where(is_hosted).values(host_name=DELETED_USER_NAME))


def _anonymize_account(user: User) -> None:
    user.name = DELETED_USER_NAME
    user.email = user.sso_subject = None
    user.is_active = user.is_admin = False
    user.muted_notification_kinds = []
    user.deleted_at = get_current_time()
