"""User lists and details for admins. Users whose data was deleted are left out."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, func, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.auth_session import AuthSession
from belltower.models.sign_in_code import SignInCode
from belltower.models.user import User
from belltower.schemas.users import AccountState, UserDetail, UserListQuery, UserPage
from belltower.services.pagination import fetch_page
from belltower.services.search import build_search_condition


def build_account_state() -> ColumnElement[str]:
    """A user with a linked school account counts as signed in, since they need no admin's help."""
    has_session = exists().where(
        AuthSession.user_id == User.id, AuthSession.expires_at > get_current_time()
    )
    return case(
        (~User.is_active, AccountState.DEACTIVATED.value),
        (User.sso_subject.is_not(None) | has_session, AccountState.SIGNED_IN.value),
        else_=AccountState.NOT_SIGNED_IN.value,
    )


def build_usable_code_condition() -> ColumnElement[bool]:
    return (
        (SignInCode.user_id == User.id)
        & SignInCode.idempotency_key.is_(None)
        & (SignInCode.expires_at > get_current_time())
    )


def list_users(query: UserListQuery) -> UserPage:
    conditions = [User.deleted_at.is_(None), build_search_condition(query.q, User.name, User.email)]
    if query.role is not None:
        conditions.append(User.role == query.role)
    if query.state is not None:
        conditions.append(build_account_state() == query.state.value)
    if query.is_admin is not None:
        conditions.append(User.is_admin == query.is_admin)
    rows, next_cursor = fetch_page(
        _select_user_details().where(*conditions), [User.name, User.id], query.cursor
    )
    # Without a column, an unfiltered count needs only the index.
    total_count = db_session.scalar(select(func.count()).select_from(User).where(*conditions))
    return UserPage(items=rows, next_cursor=next_cursor, total_count=total_count)


def get_user_detail(user_id: UUID) -> UserDetail:
    statement = _select_user_details().where(User.id == user_id, User.deleted_at.is_(None))
    row = db_session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(User.__name__, user_id)
    return UserDetail.model_validate(row)


def _select_user_details() -> Select[*tuple[Any, ...]]:
    return select(
        User.id,
        User.name,
        User.email,
        User.role,
        User.is_admin,
        build_account_state().label("state"),
        User.sso_subject.is_not(None).label("has_school_account"),
        SignInCode.expires_at.label("sign_in_code_expires_at"),
    ).outerjoin(SignInCode, build_usable_code_condition())
