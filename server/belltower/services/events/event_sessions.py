"""Writes an event's sessions, in a number of statements that does not depend on their count."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from belltower.database import db_session, get_scoped_school_id
from belltower.errors import ConflictError, InvalidInputError, NotFoundError
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.schemas.event_editing import EventSessionInput

EDITABLE_COLUMN_NAMES = ("title", "host_name", "start_at", "end_at", "venue_id", "capacity")


@dataclass(frozen=True)
class SessionValues:
    id: UUID
    event_id: UUID
    title: str
    host_name: str | None
    start_at: datetime
    end_at: datetime
    venue_id: UUID | None
    capacity: int | None


def read_session_values(event: Event) -> dict[UUID, SessionValues]:
    columns = [getattr(EventSession, name) for name in ("id", "event_id", *EDITABLE_COLUMN_NAMES)]
    rows = db_session.execute(select(*columns).where(EventSession.event_id == event.id))
    return {row.id: SessionValues(**row._asdict()) for row in rows}


def build_session_values(
    event: Event, inputs: Sequence[EventSessionInput], stored_sessions: Mapping[UUID, SessionValues]
) -> dict[UUID, SessionValues]:
    """Give each new session an ID. Raises NotFoundError for an ID not in `stored_sessions`."""
    sessions: dict[UUID, SessionValues] = {}
    for index, session in enumerate(inputs):
        if session.id is not None and session.id not in stored_sessions:
            raise NotFoundError(EventSession.__name__, session.id)
        if session.id in sessions:
            raise InvalidInputError({f"sessions.{index}.id": f"id={session.id} is repeated"})
        session_id = session.id or uuid4()
        values = session.model_dump(exclude={"id"})
        sessions[session_id] = SessionValues(id=session_id, event_id=event.id, **values)
    return sessions


def set_event_times(event: Event, sessions: Sequence[SessionValues]) -> None:
    event.start_at = min((session.start_at for session in sessions), default=None)
    event.end_at = max((session.end_at for session in sessions), default=None)


def replace_sessions(event: Event, sessions: Mapping[UUID, SessionValues]) -> None:
    _require_capacity_for_taken_seats(event, sessions)
    db_session.execute(
        delete(EventSession).where(
            EventSession.event_id == event.id, EventSession.id.not_in(sessions.keys())
        )
    )
    upsert_sessions(list(sessions.values()))


def upsert_sessions(sessions: Sequence[SessionValues]) -> None:
    if not sessions:
        return
    statement = insert(EventSession)
    statement = statement.on_conflict_do_update(
        index_elements=[EventSession.id],
        set_={name: statement.excluded[name] for name in EDITABLE_COLUMN_NAMES},
    )
    rows = [vars(session) | {"school_id": get_scoped_school_id()} for session in sessions]
    # Without render_nulls, SQLAlchemy starts a new batch wherever the NULL columns differ.
    db_session.execute(statement.execution_options(render_nulls=True), rows)


def _require_capacity_for_taken_seats(event: Event, sessions: Mapping[UUID, SessionValues]) -> None:
    taken_seat_counts = db_session.execute(
        select(EventSession.id, EventSession.taken_seat_count).where(
            EventSession.event_id == event.id, EventSession.id.in_(sessions.keys())
        )
    )
    for session_id, taken_seat_count in taken_seat_counts:
        capacity = sessions[session_id].capacity
        if capacity is not None and capacity < taken_seat_count:
            raise ConflictError(
                "session_capacity_below_registered",
                f"capacity={capacity} is below registered_count={taken_seat_count}"
                f" for session_id={session_id}",
                session_id=session_id,
                registered_count=taken_seat_count,
            )
