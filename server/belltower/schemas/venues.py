from typing import Annotated
from uuid import UUID

from pydantic import Field

from belltower.schemas.base import Page, RequestModel, ResponseModel

Latitude = Annotated[float, Field(ge=-90, le=90, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True)]


class VenueInput(RequestModel):
    name: str = Field(min_length=1, max_length=120)
    building: str = Field(default="", max_length=120)
    floor: str = Field(default="", max_length=40)
    lat: Latitude
    lng: Longitude
    notes: str = Field(default="", max_length=500)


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
