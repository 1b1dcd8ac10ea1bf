from sqlalchemy import DateTime, Uuid, column, func, select, values

from belltower.database import db_session
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.venue import Venue
from belltower.schemas.venue_clashes import VenueClashPage, VenueClashSearch
from belltower.services.events.event_queries import MAX_EVENT_DURATION
from belltower.services.events.event_rules import require_existing_venues
from belltower.services.lookup import get_by_id

MAX_CLASH_COUNT = 100


def find_venue_clashes(search: VenueClashSearch) -> VenueClashPage:
    """Return the earliest published events that use a booking's venue during the booking."""
    require_existing_venues({booking.venue_id for booking in search.bookings})
    bookings = values(
        column("venue_id", Uuid),
        column("start_at", DateTime(timezone=True)),
        column("end_at", DateTime(timezone=True)),
        name="booking",
    ).data(list({(item.venue_id, item.start_at, item.end_at) for item in search.bookings}))
    statement = (
        select(
            Event.id.label("event_id"),
            Event.title.label("event_title"),
            Venue.id.label("venue_id"),
            Venue.name.label("venue_name"),
            func.min(EventSession.start_at).label("start_at"),
            func.max(EventSession.end_at).label("end_at"),
        )
        .join(Event.sessions)
        .join(Venue, Venue.id == func.coalesce(EventSession.venue_id, Event.venue_id))
        .join(bookings, bookings.c.venue_id == Venue.id)
        .where(
            Event.status == EventStatus.PUBLISHED,
            # The bounds on the event's start let the planner use its index.
            Event.start_at > min(item.start_at for item in search.bookings) - MAX_EVENT_DURATION,
            Event.start_at < max(item.end_at for item in search.bookings),
            EventSession.start_at < bookings.c.end_at,
            EventSession.end_at > bookings.c.start_at,
        )
        .group_by(Event.id, Venue.id)
        .order_by(func.min(EventSession.start_at), Event.id)
        .limit(MAX_CLASH_COUNT)
    )
    if search.excluded_event_id is not None:
        statement = statement.where(Event.id != get_by_id(Event, search.excluded_event_id).id)
    return VenueClashPage.model_validate({"items": db_session.execute(statement).all()})
