"""Access tokens and the revocable sessions that they refer to."""

from collections.abc import Collection
from datetime import timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import joinedload

from belltower.clock import get_current_time
from belltower.database import db_session, scope_to_school
from belltower.errors import UnauthorizedError
from belltower.models.auth_session import AuthSession
from belltower.models.school import School
from belltower.models.user import User
from belltower.realtime.broadcasts import broadcast_revoked_sessions
from belltower.schemas.auth import TokenResponse
from belltower.services.keys import derive_key

KEY_PURPOSE = "access-token"
SCHOOL_SIGN_IN_LIFETIME = timedelta(days=30)
SIGN_IN_CODE_SESSION_LIFETIME = timedelta(days=365)

_SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.is_active)
    .options(
        # Every request runs this, so the sign-in settings load only on use.
        joinedload(User.school, innerjoin=True).load_only(
            School.name,
            School.timezone,
            School.features,
            School.encrypted_ticket_private_key,
            School.ticket_public_key,
        )
    )
    .execution_options(all_schools=True)
)


def _load_jwt_key(signing_key: bytes) -> jwt.Key:
    return jwt.Key.from_secret(signing_key, "HS256")


def issue_access_token(user: User, lifetime: timedelta) -> str:
    auth_session = AuthSession(
        id=uuid4(), user_id=user.id, expires_at=get_current_time() + lifetime
    )
    db_session.add(auth_session)
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_jwt_key(derive_key(KEY_PURPOSE)))


def start_session(user: User, lifetime: timedelta) -> TokenResponse:
    return TokenResponse(
        access_token=issue_access_token(user, lifetime), expires_in=int(lifetime.total_seconds())
    )


def decode_access_token(access_token: str) -> UUID:
    """Return the session ID without querying the database. Raises UnauthorizedError."""
    try:
        auth_session_id, expiry_timestamp = _verify_token(access_token, derive_key(KEY_PURPOSE))
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    if expiry_timestamp <= get_current_time().timestamp():
        raise UnauthorizedError("access token is expired")
    return auth_session_id


@lru_cache(maxsize=2048)
def _verify_token(access_token: str, signing_key: bytes) -> tuple[UUID, int]:
    """Only the signature check is cached. Expiry and revocation are checked on every request."""
    claims = jwt.decode(
        access_token, _load_jwt_key(signing_key), options={"require": ["exp", "sid"]}
    )
    return UUID(claims["sid"]), claims["exp"]


def authenticate_session(auth_session_id: UUID) -> User:
    """Return the session's user and scope the transaction to the user's school."""
    user = db_session.scalar(_SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError("access token is revoked")
    scope_to_school(user.school_id)
    return user


def revoke_session(auth_session_id: UUID) -> None:
    _delete_sessions(AuthSession.id == auth_session_id)


def revoke_user_sessions(user_ids: Collection[UUID]) -> None:
    _delete_sessions(AuthSession.user_id.in_(user_ids))


def _delete_sessions(condition: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    broadcast_revoked_sessions(db_session.scalars(statement).all())
