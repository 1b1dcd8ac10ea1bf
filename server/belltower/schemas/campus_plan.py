from uuid import UUID

from belltower.schemas.base import RequestModel, ResponseModel
from belltower.schemas.venues import Latitude, Longitude


class PlanBoundsInput(RequestModel):
    north: Latitude
    south: Latitude
    east: Longitude
    west: Longitude


class PlanBounds(ResponseModel):
    north: float
    south: float
    east: float
    west: float


class PlanImage(ResponseModel):
    id: UUID
    width: int
    height: int


class CampusPlanDetail(ResponseModel):
    """The map shows the plan once it has both an image and bounds."""

    image: PlanImage | None = None
    bounds: PlanBounds | None = None
