from uuid import UUID

from sqlalchemy import func, select, union

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.venue import Venue
from belltower.schemas.venues import VenueDetail, VenueInput, VenuePage
from belltower.services.administration.school_locks import lock_for_deletion, lock_school
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page

VENUE_PAGE_SIZE = 500


def list_venues(cursor: str | None) -> VenuePage:
    rows, next_cursor = fetch_page(
        select(Venue), [Venue.name, Venue.id], cursor, page_size=VENUE_PAGE_SIZE
    )
    return VenuePage(items=[venue for (venue,) in rows], next_cursor=next_cursor)


def create_venue(values: VenueInput) -> VenueDetail:
    lock_school()
    _require_unique_venue(values, venue_id=None)
    venue = Venue(**values.model_dump())
    db_session.add(venue)
    db_session.flush()
    return VenueDetail.model_validate(venue)


def update_venue(venue_id: UUID, values: VenueInput) -> VenueDetail:
    lock_school()
    venue = get_by_id(Venue, venue_id)
    _require_unique_venue(values, venue_id)
    for field_name, value in values:
        setattr(venue, field_name, value)
    return VenueDetail.model_validate(venue)


def delete_venue(venue_id: UUID) -> None:
    venue = lock_for_deletion(Venue, venue_id)
    event_ids = union(
        select(Event.id).where(Event.venue_id == venue_id),
        select(EventSession.event_id).where(EventSession.venue_id == venue_id),
    )
    if event_count := db_session.scalar(select(func.count()).select_from(event_ids.subquery())):
        raise ConflictError(
            "venue_in_use",
            f"venue_id={venue_id} is used by event_count={event_count}",
            event_count=event_count,
        )
    db_session.delete(venue)


def _require_unique_venue(values: VenueInput, venue_id: UUID | None) -> None:
    existing = db_session.scalar(
        select(Venue).where(
            func.lower(Venue.name) == func.lower(values.name),
            func.lower(Venue.building) == func.lower(values.building),
            func.lower(Venue.floor) == func.lower(values.floor),
        )
    )
    if existing is not None and existing.id != venue_id:
        raise ConflictError(
            "duplicate_venue",
            f"venue_id={existing.id} has the same name, building and floor",
            # Lets a client recognize its own request, repeated after a lost response.
            is_identical=all(getattr(existing, name) == value for name, value in values),
        )
