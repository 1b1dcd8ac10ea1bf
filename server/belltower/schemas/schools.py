from uuid import UUID

from belltower.models.enums import Feature
from belltower.schemas.base import Page, ResponseModel


class SchoolSummary(ResponseModel):
    id: UUID
    name: str


class SchoolPage(Page[SchoolSummary]):
    pass


class SchoolDetail(SchoolSummary):
    timezone: str
    features: list[Feature]
    ticket_public_key: str
