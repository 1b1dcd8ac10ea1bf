from uuid import UUID

from belltower.schemas.base import Page, ResponseModel


class VenueSummary(ResponseModel):
    id: UUID
    name: str
    building: str
    floor: str


class VenueDetail(VenueSummary):
    lat: float
    lng: float
    notes: str


class VenuePage(Page[VenueDetail]):
    pass
