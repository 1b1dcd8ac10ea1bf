from sqlalchemy import select

from belltower.models.venue import Venue
from belltower.schemas.venues import VenuePage
from belltower.services.pagination import fetch_page

VENUE_PAGE_SIZE = 500


def list_venues(cursor: str | None) -> VenuePage:
    rows, next_cursor = fetch_page(
        select(Venue), [Venue.name, Venue.id], cursor, page_size=VENUE_PAGE_SIZE
    )
    return VenuePage(items=[venue for (venue,) in rows], next_cursor=next_cursor)
