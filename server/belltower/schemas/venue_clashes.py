from datetime import datetime
from uuid import UUID

from pydantic import Field

from belltower.schemas.base import Page, RequestModel, ResponseModel
from belltower.schemas.event_editing import MAX_SESSION_COUNT, TimeRangeInput


class VenueBookingInput(TimeRangeInput):
    venue_id: UUID


class VenueClashSearch(RequestModel):
    bookings: list[VenueBookingInput] = Field(min_length=1, max_length=MAX_SESSION_COUNT)
    excluded_event_id: UUID | None = None


class VenueClash(ResponseModel):
    """The times span those sessions of the event that overlap a booking at the venue."""

    event_id: UUID
    event_title: str
    venue_id: UUID
    venue_name: str
    start_at: datetime
    end_at: datetime


class VenueClashPage(Page[VenueClash]):
    pass
