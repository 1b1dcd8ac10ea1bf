"""Removes a user's personal data from every table."""

from sqlalchemy import delete, select, update

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.certificate import Certificate
from belltower.models.event_session import EventSession
from belltower.models.notification import Notification
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.services.auth_sessions import revoke_user_sessions
from belltower.services.chat_erasure import remove_user_messages
from belltower.services.seats import release_future_registrations
from belltower.services.sign_in_codes import revoke_sign_in_codes

DELETED_USER_NAME = "Deleted user"
DELETED_HOST_NAME = "Former staff member"


def erase_user(user: User) -> None:
    """Erase a user from `lock_user`. Registrations keep the anonymous row, so counts stay."""
    release_future_registrations(user.id)
    remove_user_messages(user.id)
    if user.is_staff:
        _anonymize_hosted_sessions(user)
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
    db_session.execute(
        update(EventSession)
        .where(EventSession.host_name == user.name)
        .values(host_name=DELETED_HOST_NAME)
    )


def _anonymize_account(user: User) -> None:
    user.name = DELETED_USER_NAME
    user.email = user.sso_subject = None
    user.is_active = user.is_admin = False
    user.muted_notification_kinds = []
    user.deleted_at = get_current_time()
