from collections import defaultdict
from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from belltower.clock import get_current_time, get_day_bounds
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.schemas.venue_schedule import VenueScheduleEntry, VenueSchedulePage
from belltower.services.events.event_queries import EVENT_PAGE_SIZE
from belltower.services.events.event_visibility import build_visibility_condition
from belltower.services.pagination import fetch_page


def list_venue_schedule(user: User, cursor: str | None) -> VenueSchedulePage:
    """List today and tomorrow, so that a copy cached in the evening is right the next morning."""
    zone = user.school.zone
    today = get_current_time().astimezone(zone).date()
    range_start, _ = get_day_bounds(today, zone)
    _, range_end = get_day_bounds(today + timedelta(days=1), zone)
    statement = (
        select(Event)
        .options(joinedload(Event.category), joinedload(Event.venue), selectinload(Event.sessions))
        .where(
            build_visibility_condition(user),
            Event.status.in_([EventStatus.PUBLISHED, EventStatus.COMPLETED]),
            Event.start_at >= range_start,
            Event.start_at < range_end,
        )
    )
    rows, next_cursor = fetch_page(
        statement, [Event.start_at, Event.id], cursor, page_size=EVENT_PAGE_SIZE
    )
    entries = [entry for (event,) in rows for entry in _split_event_by_venue(event)]
    return VenueSchedulePage(items=entries, next_cursor=next_cursor)


def _split_event_by_venue(event: Event) -> Iterator[VenueScheduleEntry]:
    sessions_by_venue_id: dict[UUID | None, list[EventSession]] = defaultdict(list)
    for session in event.sessions:
        sessions_by_venue_id[session.venue_id].append(session)
    # The event's own venue lists the whole event, wherever its sessions are.
    sessions_by_venue_id.pop(None, None)
    sessions_by_venue_id[event.venue_id] = event.sessions
    for venue_id, sessions in sessions_by_venue_id.items():
        titles = [] if venue_id == event.venue_id else [session.title for session in sessions]
        yield VenueScheduleEntry.model_validate(
            {
                "venue_id": venue_id,
                "event": event,
                "start_at": min(session.start_at for session in sessions),
                "end_at": max(session.end_at for session in sessions),
                "session_titles": list(dict.fromkeys(titles)),
            }
        )
