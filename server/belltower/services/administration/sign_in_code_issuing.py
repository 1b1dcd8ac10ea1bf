"""Issuing of sign-in codes by an admin: one on screen, or many as printed slips."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from belltower.database import begin_transaction, db_session
from belltower.errors import ConflictError
from belltower.models.audit_entry import AuditAction
from belltower.models.enums import Role
from belltower.models.sign_in_code import SignInCode
from belltower.models.user import User
from belltower.schemas.sign_in_codes import SignInCodeDetail, SignInSlipCounts
from belltower.schemas.users import AccountState
from belltower.services.accounts.sign_in_codes import IssuedSignInCode, issue_sign_in_codes
from belltower.services.administration.audit import record_audit_entry
from belltower.services.administration.user_admin import lock_undeleted_user
from belltower.services.administration.user_queries import (
    build_account_state,
    build_usable_code_condition,
)
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# Keeps the response well inside the app's request timeout.
MAX_SLIP_COUNT = 3000
SLIP_PRINTING_LIMIT = RateLimit("sign_in_slips", 20, timedelta(minutes=10))


def issue_user_code(admin: User, user_id: UUID) -> SignInCodeDetail:
    [issued_code] = issue_sign_in_codes([lock_undeleted_user(user_id)])
    record_audit_entry(admin, AuditAction.SIGN_IN_CODES_ISSUED, subject_user_id=user_id)
    return SignInCodeDetail.model_validate(issued_code)


def count_slip_recipients() -> SignInSlipCounts:
    statement = _select_recipients().with_only_columns(
        func.count(User.id), func.count(SignInCode.id)
    )
    recipient_count, with_code_count = db_session.execute(statement).one()
    return SignInSlipCounts(
        without_code_count=recipient_count - with_code_count,
        with_code_count=with_code_count,
        max_slip_count=MAX_SLIP_COUNT,
    )


def print_sign_in_slips(admin: User, *, replace_existing_codes: bool) -> bytes:
    """Issue a code to each parent and attendee who is not signed in, and return the PDF."""
    # Imported on first use, to keep the PDF libraries out of an idle worker's memory.
    from belltower.documents.sign_in_slips import SignInSlip, render_sign_in_slips_pdf

    enforce_rate_limit(SLIP_PRINTING_LIMIT, admin.id)
    school = admin.school
    # Committing before rendering releases the users' row locks and the connection.
    with begin_transaction(school.id):
        issued_codes = _issue_recipient_codes(admin, replace_existing_codes=replace_existing_codes)
    slips = [
        SignInSlip(
            code.user.name, code.sign_in_code, code.expires_at.astimezone(school.zone).date()
        )
        for code in sorted(issued_codes, key=lambda code: code.user.name.casefold())
    ]
    return render_sign_in_slips_pdf(school.name, slips)


def _select_recipients() -> Select[User]:
    return (
        select(User)
        .outerjoin(SignInCode, build_usable_code_condition())
        .where(
            User.role.in_([Role.PARENT, Role.ATTENDEE]),
            build_account_state() == AccountState.NOT_SIGNED_IN.value,
        )
    )


def _issue_recipient_codes(admin: User, *, replace_existing_codes: bool) -> list[IssuedSignInCode]:
    statement = _select_recipients()
    if not replace_existing_codes:
        statement = statement.where(SignInCode.id.is_(None))
    # The oldest codes go first, so that a repeated request continues past MAX_SLIP_COUNT.
    batch = statement.order_by(SignInCode.expires_at.nulls_first(), User.name).limit(MAX_SLIP_COUNT)
    user_ids = db_session.scalars(batch.with_only_columns(User.id)).all()
    db_session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    # A concurrent request may have changed a user, or issued a code, before the lock was granted.
    users = db_session.scalars(statement.where(User.id.in_(user_ids))).all()
    if not users:
        raise ConflictError("no_recipients", "no parent or attendee needs a sign-in code")
    record_audit_entry(admin, AuditAction.SIGN_IN_CODES_ISSUED, details={"codeCount": len(users)})
    return issue_sign_in_codes(users)
