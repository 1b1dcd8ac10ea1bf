"""The consequences of a change of role, for one user or a whole import."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, delete, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.audit_entry import AuditAction
from belltower.models.enums import NotificationKind, Role
from belltower.models.event import Event
from belltower.models.notification import Notification
from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.user import User
from belltower.services.accounts.auth_sessions import revoke_user_sessions
from belltower.services.accounts.sign_in_codes import revoke_sign_in_codes
from belltower.services.administration.audit import record_audit_entry
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.seats import lock_event, release_registration

STAFF_NOTIFICATION_KINDS = (NotificationKind.MESSAGE_REPORT, NotificationKind.DELETION_REQUEST)


@dataclass(frozen=True)
class RoleChange:
    user_id: UUID
    previous_role: Role
    role: Role


def complete_role_changes(admin: User, changes: Sequence[RoleChange]) -> None:
    """Call this once the users are locked and have their new roles."""
    if not changes:
        return
    user_ids = [change.user_id for change in changes]
    revoke_access(user_ids)
    _release_hidden_registrations(user_ids)
    for change in changes:
        record_audit_entry(
            admin,
            AuditAction.ROLE_CHANGED,
            subject_user_id=change.user_id,
            details={"previousRole": change.previous_role, "role": change.role},
        )


def revoke_access(user_ids: Collection[UUID]) -> None:
    """Delete the users' sessions, sign-in codes and notifications that only staff may read."""
    revoke_user_sessions(user_ids)
    revoke_sign_in_codes(user_ids)
    db_session.execute(
        delete(Notification).where(
            Notification.user_id.in_(user_ids), Notification.kind.in_(STAFF_NOTIFICATION_KINDS)
        )
    )


def _release_hidden_registrations(user_ids: Collection[UUID]) -> None:
    statement = (
        select(Registration)
        .join(Event, Event.id == Registration.event_id)
        .join(User, User.id == Registration.user_id)
        .where(
            Registration.user_id.in_(user_ids),
            Registration.status.in_([RegistrationStatus.REGISTERED, RegistrationStatus.WAITLISTED]),
            Event.end_at > get_current_time(),
            User.role != Role.STAFF,
            ~(User.role == any_(Event.audience_roles)),
        )
        .execution_options(populate_existing=True)
    )
    event_ids = db_session.scalars(statement.with_only_columns(Registration.event_id)).all()
    for event_id in sorted(set(event_ids)):
        event = lock_event(event_id)
        registrations = db_session.scalars(statement.where(Event.id == event_id)).all()
        # Waitlist entries go first, so that none of them is promoted to a released seat.
        for registration in sorted(registrations, key=lambda row: row.holds_seat):
            release_registration(event, registration)
        notify_users(
            [registration.user_id for registration in registrations],
            NotificationKind.CANCELLATION,
            "Registration cancelled",
            f"Your role has changed, and {event.title} isn't open to your new role.",
            None,
        )
