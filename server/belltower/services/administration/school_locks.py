"""Locks for changes to a school's admins, venues, categories and campus plan.

Take them after any user lock, and before any event or channel lock.
"""

from uuid import UUID

from sqlalchemy import select

from belltower.database import db_session, get_scoped_school_id
from belltower.models.school import School
from belltower.services.lookup import ModelT, get_by_id


def lock_school() -> None:
    """Serialize the school's changes until commit, so that uniqueness and count checks hold."""
    # FOR NO KEY UPDATE does not block inserts of rows that refer to the school.
    db_session.execute(
        select(School.id).where(School.id == get_scoped_school_id()).with_for_update(key_share=True)
    )


def lock_for_deletion(model: type[ModelT], row_id: UUID) -> ModelT:
    """Return the row once no other transaction can add a reference to it."""
    lock_school()
    row = get_by_id(model, row_id)
    db_session.refresh(row, with_for_update=True)
    return row
