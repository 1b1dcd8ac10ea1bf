from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.base import SchoolOwned

ModelT = TypeVar("ModelT", bound=SchoolOwned)


def get_by_id(model: type[ModelT], row_id: UUID) -> ModelT:
    """Return the current school's row. Raises NotFoundError."""
    # Session.get() may answer from the identity map, which the school filter does not see.
    row = db_session.scalar(select(model).where(model.id == row_id))
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row
