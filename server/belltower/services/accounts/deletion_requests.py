"""A deletion request is the `deletion_requested_at` mark on its user. Each write is idempotent."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from belltower.clock import get_current_time
from belltower.errors import ForbiddenError, NotFoundError, UnauthorizedError
from belltower.models.audit_entry import AuditAction
from belltower.models.user import DELETION_PERIOD, User
from belltower.schemas.deletion_requests import DeletionRequest, DeletionRequestPage
from belltower.services.accounts.deletion_reminders import (
    IS_DELETION_PENDING,
    notify_admins_of_request,
)
from belltower.services.accounts.user_erasure import erase_user
from belltower.services.accounts.user_locks import lock_user
from belltower.services.administration.admins import require_other_active_admin
from belltower.services.administration.audit import record_audit_entry
from belltower.services.pagination import fetch_page
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# Each new request notifies every admin.
NEW_REQUEST_LIMIT = RateLimit("deletion_request", 5, timedelta(days=1))


def list_deletion_requests(cursor: str | None) -> DeletionRequestPage:
    rows, next_cursor = fetch_page(
        select(User).where(IS_DELETION_PENDING), [User.deletion_requested_at, User.id], cursor
    )
    return DeletionRequestPage(
        items=[_describe_request(user) for (user,) in rows], next_cursor=next_cursor
    )


def request_deletion(user: User) -> DeletionRequest:
    _lock_requester(user)
    if user.deletion_requested_at is None:
        require_other_active_admin(user)
        enforce_rate_limit(NEW_REQUEST_LIMIT, user.id)
        user.deletion_requested_at = user.deletion_reminded_at = get_current_time()
        notify_admins_of_request(user)
    return _describe_request(user)


def withdraw_deletion_request(user: User, request_id: UUID) -> None:
    if request_id != user.id:
        raise NotFoundError(DeletionRequest.__name__, request_id)
    _lock_requester(user)
    user.deletion_requested_at = user.deletion_reminded_at = None


def confirm_deletion_request(staff: User, request_id: UUID) -> DeletionRequest:
    requester = lock_user(request_id)
    if requester.deletion_requested_at is None:
        raise NotFoundError(DeletionRequest.__name__, request_id)
    if requester.id == staff.id:
        raise ForbiddenError(
            "own_deletion_request", f"user_id={staff.id} cannot confirm their own request"
        )
    if requester.deleted_at is None:
        require_other_active_admin(requester)
        erase_user(requester)
        record_audit_entry(staff, AuditAction.DELETION_CONFIRMED, subject_user_id=requester.id)
    return _describe_request(requester)


def _lock_requester(user: User) -> None:
    if lock_user(user.id).deleted_at is not None:
        raise UnauthorizedError(f"user_id={user.id} was deleted during the request")


def _describe_request(user: User) -> DeletionRequest:
    assert user.deletion_requested_at is not None
    now, zone = get_current_time(), user.school.zone
    due_at = user.deletion_requested_at + DELETION_PERIOD
    return DeletionRequest(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        status="confirmed" if user.deleted_at else "overdue" if now > due_at else "pending",
        requested_at=user.deletion_requested_at,
        due_at=due_at,
        days_left=(due_at.astimezone(zone).date() - now.astimezone(zone).date()).days,
    )
