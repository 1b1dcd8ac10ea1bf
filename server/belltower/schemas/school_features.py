from pydantic import StrictBool

from belltower.schemas.base import RequestModel


class SchoolFeaturesUpdate(RequestModel):
    """One field for each `Feature`. An absent or null field keeps its value."""

    chat: StrictBool | None = None
    certificates: StrictBool | None = None
    map: StrictBool | None = None
