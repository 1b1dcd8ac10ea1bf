"""Row locks that order a user's writes against deactivation and data deletion.

Take them before any event or channel lock.
"""

from uuid import UUID

from sqlalchemy import bindparam, select

from belltower.database import db_session
from belltower.errors import NotFoundError, UnauthorizedError
from belltower.models.user import User

_LOCK_ACTIVE_USER_ROLE = (
    select(User.role)
    .where(User.id == bindparam("user_id"), User.is_active)
    .with_for_update(key_share=True)
)


def lock_user(user_id: UUID, *, shared: bool = False) -> User:
    """Lock the user's row until commit, and return its current state. Raises NotFoundError."""
    user = db_session.scalar(
        select(User)
        .where(User.id == user_id)
        # FOR SHARE or FOR NO KEY UPDATE: neither blocks the insertion of rows that refer to it.
        .with_for_update(read=shared, key_share=not shared)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise NotFoundError(User.__name__, user_id)
    return user


def lock_acting_user(user: User) -> None:
    """Keep the user active and in the same role until commit. Raises UnauthorizedError."""
    if db_session.scalar(_LOCK_ACTIVE_USER_ROLE, {"user_id": user.id}) is not user.role:
        raise UnauthorizedError(f"user_id={user.id} lost role={user.role} during the request")
