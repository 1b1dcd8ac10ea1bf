from datetime import datetime
from uuid import UUID

from belltower.schemas.base import Page, ResponseModel
from belltower.schemas.events import EventSummary


class VenueScheduleEntry(ResponseModel):
    """The part of an event that is held at one venue.

    `sessionTitles` is empty at the event's own venue.
    """

    venue_id: UUID
    event: EventSummary
    start_at: datetime
    end_at: datetime
    session_titles: list[str]


class VenueSchedulePage(Page[VenueScheduleEntry]):
    pass
