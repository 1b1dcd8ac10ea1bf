"""Rules for the sessions that one user chooses at an event."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from belltower.database import db_session
from belltower.errors import ConflictError, InvalidInputError, NotFoundError
from belltower.models.event import Event
from belltower.models.event_session import EventSession

SESSION_BUFFER = timedelta(minutes=5)

_SELECT_SESSIONS = (
    select(EventSession)
    .where(EventSession.event_id == bindparam("event_id"))
    .order_by(EventSession.start_at)
    .execution_options(populate_existing=True)
)
_SELECT_SESSIONS_BY_ID = _SELECT_SESSIONS.where(
    EventSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid)))
)


class TimeRange(Protocol):
    @property
    def start_at(self) -> datetime: ...

    @property
    def end_at(self) -> datetime: ...


TimeRangeT = TypeVar("TimeRangeT", bound=TimeRange)


def load_sessions(event: Event, session_ids: Collection[UUID] | None = None) -> list[EventSession]:
    """Return the given sessions of a locked event, or all, by start time and with fresh counts."""
    if session_ids is None:
        return list(db_session.scalars(_SELECT_SESSIONS, {"event_id": event.id}))
    parameters = {"event_id": event.id, "session_ids": list(session_ids)}
    return list(db_session.scalars(_SELECT_SESSIONS_BY_ID, parameters))


def require_valid_session_choice(
    session_ids: Collection[UUID], sessions: Sequence[EventSession]
) -> None:
    """`sessions` are the rows for `session_ids`, or all of the event's if that is empty."""
    if not session_ids and len(sessions) != 1:
        raise InvalidInputError({"sessionIds": "choose at least one session"})
    if unknown_ids := set(session_ids) - {session.id for session in sessions}:
        raise NotFoundError(EventSession.__name__, unknown_ids.pop())
    if overlap := find_overlapping_sessions(sessions):
        earlier, later = overlap
        raise ConflictError(
            "sessions_overlap",
            f"Sessions overlap: session_id={later.id} starts before the buffer"
            f" of session_id={earlier.id} ends",
            session_ids=[earlier.id, later.id],
        )


def find_overlapping_sessions(
    sessions: Sequence[TimeRangeT],
) -> tuple[TimeRangeT, TimeRangeT] | None:
    for earlier, later in pairwise(sorted(sessions, key=lambda session: session.start_at)):
        if later.start_at < earlier.end_at + SESSION_BUFFER:
            return earlier, later
    return None


def require_session_seats(sessions: Sequence[EventSession]) -> None:
    if full_session_ids := [session.id for session in sessions if session.is_full]:
        raise ConflictError(
            "session_full",
            f"session_id={full_session_ids[0]} has no seats left",
            session_ids=full_session_ids,
        )
