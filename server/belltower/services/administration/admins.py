from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.user import User
from belltower.services.administration.school_locks import lock_school


def list_active_admin_ids() -> Sequence[UUID]:
    return db_session.scalars(select(User.id).where(User.is_admin, User.is_active)).all()


def require_other_active_admin(user: User) -> None:
    """Raise ConflictError if `user` is the last active admin. Call it before changing `user`."""
    # The school's row lock stops two admins from removing each other concurrently.
    lock_school()
    if list_active_admin_ids() == [user.id]:
        raise ConflictError("last_admin", f"user_id={user.id} is the school's last active admin")
