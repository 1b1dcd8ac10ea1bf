"""An event's attendees, for staff. The queries select columns, as entities are slow at 5,000."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.event import Event
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.schemas.attendees import (
    Attendee,
    AttendeeCounts,
    AttendeeFilter,
    AttendeeListQuery,
    AttendeePage,
    AttendeeRoster,
    RosterEntry,
)
from belltower.services.accounts.display_names import get_email_local_part
from belltower.services.checkin.checkin_conflicts import list_conflicts
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page
from belltower.services.search import build_search_condition

SORT_COLUMNS = (User.name, Registration.id)
EMAIL_LOCAL_PART = func.split_part(User.email, "@", 1)


def _select_attendees() -> Select[*tuple[Any, ...]]:
    return select(
        Registration.id,
        User.name,
        User.email,
        User.role,
        Registration.status,
        Registration.session_ids,
        Registration.checked_in_at,
        Registration.is_marked_complete,
    ).join(User, User.id == Registration.user_id)


def _filter_attendees(event: Event, filters: AttendeeFilter) -> Select[*tuple[Any, ...]]:
    statement = _select_attendees().where(
        Registration.event_id == event.id,
        build_search_condition(filters.q, User.name, EMAIL_LOCAL_PART),
    )
    return statement.where(Registration.status == filters.status) if filters.status else statement


def load_attendee_rows(event: Event, filters: AttendeeFilter) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return every matching row by name, with the columns of `_select_attendees`."""
    return db_session.execute(_filter_attendees(event, filters).order_by(*SORT_COLUMNS)).all()


def get_attendee(registration_id: UUID) -> Attendee:
    statement = _select_attendees().add_columns(Registration.user_id)
    row = db_session.execute(statement.where(Registration.id == registration_id)).one()
    return Attendee.model_validate(row)


def list_attendees(event_id: UUID, query: AttendeeListQuery) -> AttendeePage:
    event = get_by_id(Event, event_id)
    statement = _filter_attendees(event, query).add_columns(Registration.user_id)
    rows, next_cursor = fetch_page(statement, SORT_COLUMNS, query.cursor)
    status_counts = db_session.execute(
        select(Registration.status, func.count())
        .where(Registration.event_id == event.id)
        .group_by(Registration.status)
    )
    counts = AttendeeCounts(**{status.value: count for status, count in status_counts})
    return AttendeePage(items=rows, next_cursor=next_cursor, counts=counts)


def get_attendee_roster(event_id: UUID) -> AttendeeRoster:
    """Return what a phone needs to run check-in offline, cancelled registrations included."""
    # Taken before the reads, so that the roster reflects every sync that answered earlier.
    server_time = get_current_time()
    event = get_by_id(Event, event_id)
    session_indexes = {session.id: index for index, session in enumerate(event.sessions)}
    rows = load_attendee_rows(event, AttendeeFilter())
    entries = [
        RosterEntry(
            id=row_id,
            name=name,
            email_local_part=get_email_local_part(email),
            role=role,
            status=status,
            session_indexes=sorted(
                session_indexes[session_id]
                for session_id in session_ids
                if session_id in session_indexes
            ),
            checked_in_at=checked_in_at,
            is_marked_complete=is_complete,
        )
        for row_id, name, email, role, status, session_ids, checked_in_at, is_complete in rows
    ]
    return AttendeeRoster(
        event=event, entries=entries, conflicts=list_conflicts(event.id), server_time=server_time
    )
