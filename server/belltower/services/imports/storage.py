from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Text, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from belltower.database import db_session, get_scoped_school_id
from belltower.models.audit_entry import AuditAction
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.imports import ImportResult
from belltower.services.administration.audit import record_audit_entry

# An import never changes these. Assigning a unique column, even its own value, would block inserts
# that refer to the row, and deadlock with a transaction that holds an event's lock.
KEY_NAMES = ("id", "email")


def upsert_records(model: type[User] | type[Venue], records: Sequence[Any]) -> None:
    """Write dataclass instances, whose fields are columns of `model`, in one statement.

    The school filter does not apply: each `id` must be new or come from a filtered query.
    """
    names = list(vars(records[0]))
    recordset = (
        func.jsonb_to_recordset(cast(literal(to_json(records).decode(), Text), JSONB))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(
        [*names, "school_id"], select(recordset, literal(get_scoped_school_id()))
    )
    updated_values = {name: statement.excluded[name] for name in names if name not in KEY_NAMES}
    db_session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=updated_values))


def record_import(admin: User, action: AuditAction, result: ImportResult) -> None:
    record_audit_entry(
        admin,
        action,
        details={"createdCount": result.created_count, "updatedCount": result.updated_count},
    )
