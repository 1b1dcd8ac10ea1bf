"""The two statements that a new registration runs under the event's lock.

Each round trip under that lock delays everyone in a rush, so each statement does several things.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, insert, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import make_transient_to_detached

from belltower.database import db_session
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.registration import Registration
from belltower.services.registration.seats import lock_event

_TARGET_EVENT_ID = bindparam("target_event_id", type_=Uuid)
_TARGET_SESSION_IDS = bindparam("target_session_ids", type_=ARRAY(Uuid))

# Locking the sessions too makes PostgreSQL reread their counts after a wait for the event.
_LOCK_EVENT_AND_SESSIONS = (
    select(Event, EventSession)
    .join(Event.sessions)
    .where(
        Event.id == _TARGET_EVENT_ID,
        (EventSession.id == any_(_TARGET_SESSION_IDS))
        | (func.cardinality(_TARGET_SESSION_IDS) == 0),
    )
    .order_by(EventSession.start_at)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_COUNT_EVENT_SEAT = (
    update(Event)
    .where(Event.id == _TARGET_EVENT_ID)
    .values(
        taken_seat_count=Event.taken_seat_count + bindparam("added_seat_count"),
        waitlisted_count=Event.waitlisted_count + bindparam("added_waitlisted_count"),
    )
)
_COUNT_SESSION_SEATS = (
    update(EventSession)
    .where(EventSession.id == any_(_TARGET_SESSION_IDS))
    .values(taken_seat_count=EventSession.taken_seat_count + 1)
)
_INSERTED_FIELDS = (
    "id",
    "school_id",
    "event_id",
    "user_id",
    "session_ids",
    "status",
    "needs_session_choice",
    "is_marked_complete",
    "created_at",
    "checked_in_at",
    "qr_signature",
)
# A parameter with a column's own name would also set that column in the two updates.
_INSERT_AND_COUNT = (
    insert(Registration)
    .values({name: bindparam(f"new_{name}") for name in _INSERTED_FIELDS})
    .add_cte(_COUNT_EVENT_SEAT.cte(), _COUNT_SESSION_SEATS.cte())
)


def lock_event_and_sessions(
    event_id: UUID, session_ids: Collection[UUID]
) -> tuple[Event, list[EventSession]]:
    """Do `lock_event`, and return those of `session_ids` that exist, or all if it is empty."""
    parameters = {"target_event_id": event_id, "target_session_ids": list(session_ids)}
    rows = db_session.execute(_LOCK_EVENT_AND_SESSIONS, parameters).all()
    return rows[0].Event if rows else lock_event(event_id), [row.EventSession for row in rows]


def insert_registration(
    registration: Registration, event: Event, sessions: Sequence[EventSession]
) -> None:
    """Store a new registration, and raise the counts of its locked event and sessions."""
    holds_seat = registration.holds_seat
    db_session.flush()
    db_session.connection().execute(
        _INSERT_AND_COUNT,
        {
            **{f"new_{name}": getattr(registration, name) for name in _INSERTED_FIELDS},
            "target_event_id": event.id,
            "target_session_ids": registration.session_ids if holds_seat else [],
            "added_seat_count": int(holds_seat),
            "added_waitlisted_count": int(not holds_seat),
        },
    )
    # The unit of work did not see the statement, so bring it up to date.
    make_transient_to_detached(registration)
    db_session.add(registration)
    db_session.expire(event, ["taken_seat_count", "waitlisted_count"])
    for session in sessions:
        db_session.expire(session, ["taken_seat_count"])
