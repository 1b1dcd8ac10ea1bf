"""Duplicates and series: drafts that repeat an event at the same local times."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.channel import Channel
from belltower.models.event import Event, EventStatus
from belltower.models.user import User
from belltower.schemas.event_editing import EventDuplication
from belltower.schemas.events import EventDetail, EventPage
from belltower.services.events import event_sessions
from belltower.services.events.event_editing import is_creation_retry
from belltower.services.events.event_overview import summarize_events
from belltower.services.events.event_queries import get_event_detail
from belltower.services.events.event_sessions import SessionValues
from belltower.services.registration.seats import lock_event

COPIED_COLUMN_NAMES = (
    "title",
    "description",
    "category_id",
    "venue_id",
    "cover_image_id",
    "audience_roles",
    "capacity",
    "certificate_type",
    "certificate_template",
)


def duplicate_event(user: User, event_id: UUID, body: EventDuplication) -> EventDetail:
    original = lock_event(event_id)
    copy_id = body.id or uuid4()
    if not is_creation_retry(user, copy_id):
        offset = body.date - _get_event_date(original, user) if body.date else timedelta()
        _insert_copies(user, original, {copy_id: offset}, series_id=None)
    return get_event_detail(user, copy_id)


def create_series(user: User, event_id: UUID, dates: Collection[date]) -> EventPage:
    """Return one event for each date. A date that the series already has keeps its event."""
    original = lock_event(event_id)
    original_date = _get_event_date(original, user)
    original.series_id = original.series_id or original.id
    members = db_session.scalars(
        select(Event).where(
            Event.series_id == original.series_id,
            Event.status != EventStatus.CANCELLED,
            Event.start_at.is_not(None),
        )
    )
    ids_by_date = {_get_event_date(member, user): member.id for member in members}
    new_ids_by_date = {day: uuid4() for day in dates if day not in ids_by_date}
    offsets_by_id = {copy_id: day - original_date for day, copy_id in new_ids_by_date.items()}
    _insert_copies(user, original, offsets_by_id, original.series_id)
    ids_by_date |= new_ids_by_date
    return summarize_events([ids_by_date[day] for day in dates])


def _get_event_date(event: Event, user: User) -> date:
    if event.start_at is None:
        raise ConflictError("event_has_no_sessions", f"event_id={event.id} has no date to shift")
    return event.start_at.astimezone(user.school.zone).date()


def _insert_copies(
    user: User, original: Event, offsets_by_id: Mapping[UUID, timedelta], series_id: UUID | None
) -> None:
    zone = user.school.zone
    original_sessions = event_sessions.read_session_values(original).values()
    all_sessions: list[SessionValues] = []
    for copy_id, offset in offsets_by_id.items():
        copy = Event(
            id=copy_id,
            series_id=series_id,
            created_by=user.id,
            channel=Channel(),
            **{name: getattr(original, name) for name in COPIED_COLUMN_NAMES},
        )
        if opens_at := original.registration_opens_at:
            copy.registration_opens_at = _shift_local_time(opens_at, offset, zone)
        if closes_at := original.registration_closes_at:
            copy.registration_closes_at = _shift_local_time(closes_at, offset, zone)
        sessions = [_copy_session(session, copy_id, offset, zone) for session in original_sessions]
        event_sessions.set_event_times(copy, sessions)
        db_session.add(copy)
        all_sessions += sessions
    db_session.flush()
    event_sessions.upsert_sessions(all_sessions)


def _copy_session(
    session: SessionValues, event_id: UUID, offset: timedelta, zone: ZoneInfo
) -> SessionValues:
    start_at = _shift_local_time(session.start_at, offset, zone)
    end_at = _shift_local_time(session.end_at, offset, zone)
    # A start in the hour that clocks skip moves forward, and can pass the end.
    if end_at <= start_at:
        end_at = start_at + (session.end_at - session.start_at)
    return replace(session, id=uuid4(), event_id=event_id, start_at=start_at, end_at=end_at)


def _shift_local_time(instant: datetime, offset: timedelta, zone: ZoneInfo) -> datetime:
    """Adding to a datetime in `zone` keeps the wall-clock time across a clock change."""
    return (instant.astimezone(zone) + offset).astimezone(UTC)
