"""An admin's changes to one user. Repeating a change has no further effect."""

from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import ConflictError, NotFoundError
from belltower.models.audit_entry import AuditAction
from belltower.models.enums import Role
from belltower.models.school import School
from belltower.models.user import User
from belltower.realtime.broadcasts import broadcast_ids_on_commit
from belltower.schemas.users import UserCreate, UserDetail, UserUpdate
from belltower.services.accounts.membership import is_email_allowed
from belltower.services.accounts.user_locks import lock_user
from belltower.services.administration.admins import require_other_active_admin
from belltower.services.administration.audit import record_audit_entry
from belltower.services.administration.role_changes import (
    RoleChange,
    complete_role_changes,
    revoke_access,
)
from belltower.services.administration.user_queries import get_user_detail
from belltower.services.registration.seats import release_future_registrations


def lock_undeleted_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    if user.deleted_at is not None:
        raise NotFoundError(User.__name__, user_id)
    return user


def create_user(admin: User, values: UserCreate) -> UserDetail:
    _require_unused_email(values.email)
    _require_allowed_email(admin.school, values.email, values.role)
    user = User(name=values.name, email=values.email, role=values.role)
    db_session.add(user)
    db_session.flush()
    record_audit_entry(
        admin, AuditAction.USER_CREATED, subject_user_id=user.id, details={"role": user.role}
    )
    return get_user_detail(user.id)


def update_user(admin: User, user_id: UUID, values: UserUpdate) -> UserDetail:
    user = lock_undeleted_user(user_id)
    role = values.role or user.role
    if values.is_admin and role is not Role.STAFF:
        raise ConflictError("admin_must_be_staff", f"is_admin=true needs role=staff, not {role}")
    keeps_admin_flag = user.is_admin and role is Role.STAFF
    is_admin = keeps_admin_flag if values.is_admin is None else values.is_admin
    is_active = user.is_active if values.is_active is None else values.is_active
    if user.is_admin and not (is_admin and is_active):
        require_other_active_admin(user)
    email = values.email or user.email
    if email is not None and (email, role) != (user.email, user.role):
        _require_allowed_email(admin.school, email, role)

    _change_activation(admin, user, is_active=is_active)
    _change_privileges(admin, user, role, is_admin=is_admin)
    # A new email blocks inserts that refer to the user, so it comes after the event locks above.
    _edit_details(admin, user, values.name or user.name, email)
    return get_user_detail(user.id)


def _edit_details(admin: User, user: User, name: str, email: str | None) -> None:
    if (name, email) == (user.name, user.email):
        return
    if email is not None and email != user.email:
        if user.sso_subject is not None:
            raise ConflictError(
                "email_managed_by_school", f"user_id={user.id} is linked to a school account"
            )
        _require_unused_email(email)
    user.name, user.email = name, email
    record_audit_entry(admin, AuditAction.USER_EDITED, subject_user_id=user.id)


def _change_privileges(admin: User, user: User, role: Role, *, is_admin: bool) -> None:
    previous_role, was_admin = user.role, user.is_admin
    # Assigned together, because a flush in between could violate the admin_is_staff constraint.
    user.role, user.is_admin = role, is_admin
    if role is not previous_role:
        complete_role_changes(admin, [RoleChange(user.id, previous_role, role)])
    if is_admin and not was_admin:
        record_audit_entry(admin, AuditAction.ADMIN_GRANTED, subject_user_id=user.id)
        broadcast_ids_on_commit("refresh", [user.id])
    elif was_admin and not is_admin:
        record_audit_entry(admin, AuditAction.ADMIN_REVOKED, subject_user_id=user.id)
        revoke_access([user.id])


def _change_activation(admin: User, user: User, *, is_active: bool) -> None:
    if is_active == user.is_active:
        return
    user.is_active = is_active
    if not is_active:
        revoke_access([user.id])
        release_future_registrations(user.id)
    action = AuditAction.USER_REACTIVATED if is_active else AuditAction.USER_DEACTIVATED
    record_audit_entry(admin, action, subject_user_id=user.id)


def _require_unused_email(email: str) -> None:
    if existing_id := db_session.scalar(select(User.id).where(User.email == email)):
        raise ConflictError(
            "duplicate_email", f"user_id={existing_id} has that email", existing_id=existing_id
        )


def _require_allowed_email(school: School, email: str, role: Role) -> None:
    if not is_email_allowed(school, email, role):
        raise ConflictError(
            "email_outside_school",
            f"role={role} needs an email in allowed_domains={school.allowed_domains}",
            allowed_domains=school.allowed_domains,
        )
