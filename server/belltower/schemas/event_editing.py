from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt, ValidationInfo, field_validator

from belltower.models.enums import CertificateTemplate, CertificateType, Role
from belltower.models.event import MAX_CAPACITY
from belltower.schemas.base import CalendarDate, RequestModel, ResponseModel, Timestamp

MAX_SESSION_COUNT = 500
MAX_SERIES_EVENT_COUNT = 52


def _normalize_roles(roles: list[Role]) -> list[Role]:
    return [role for role in Role if role in roles]


EventTitle = Annotated[str, Field(min_length=3, max_length=120)]
EventDescription = Annotated[str, Field(max_length=5000)]
Capacity = Annotated[StrictInt, Field(ge=1, le=MAX_CAPACITY)]
AudienceRoles = Annotated[list[Role], Field(max_length=len(Role)), AfterValidator(_normalize_roles)]


class TimeRangeInput(RequestModel):
    start_at: Timestamp
    end_at: Timestamp

    @field_validator("end_at")
    @classmethod
    def require_end_after_start(cls, end_at: datetime, info: ValidationInfo) -> datetime:
        if "start_at" in info.data and end_at <= info.data["start_at"]:
            raise ValueError("endAt must be after startAt")
        return end_at


class EventSessionInput(TimeRangeInput):
    id: UUID | None = Field(default=None, description="Set to keep an existing session.")
    title: str = Field(min_length=1, max_length=120)
    host_name: str | None = Field(default=None, min_length=1, max_length=80)
    venue_id: UUID | None = None
    capacity: Capacity | None = None


class EventFields(RequestModel):
    description: EventDescription = ""
    category_id: UUID | None = None
    cover_image_id: UUID | None = Field(default=None, description="From `POST /event-covers`.")
    audience_roles: AudienceRoles = Field(default_factory=list)
    venue_id: UUID | None = None
    capacity: Capacity | None = None
    registration_opens_at: Timestamp | None = None
    registration_closes_at: Timestamp | None = None
    certificate_type: CertificateType = CertificateType.NONE
    certificate_template: CertificateTemplate = CertificateTemplate.CLASSIC
    sessions: list[EventSessionInput] = Field(default_factory=list, max_length=MAX_SESSION_COUNT)


class EventCreate(EventFields):
    id: UUID | None = Field(default=None, description="A retry with this ID returns the event.")
    title: EventTitle


class EventUpdate(EventFields):
    """Omitted fields keep their value. `sessions` replaces the whole list."""

    version: StrictInt
    title: EventTitle = Field(default_factory=str)
    confirm_session_removal: StrictBool = False


class EventCancellation(RequestModel):
    reason: str = Field(default="", max_length=500)


class EventDuplication(RequestModel):
    id: UUID | None = Field(default=None, description="A retry with this ID returns the copy.")
    date: CalendarDate | None = Field(default=None, description="Defaults to the original's date.")


class EventSeriesCreate(RequestModel):
    dates: list[CalendarDate] = Field(min_length=1, max_length=MAX_SERIES_EVENT_COUNT)


class EventBatchPublication(RequestModel):
    # A whole series: the original and its repeats.
    event_ids: list[UUID] = Field(min_length=1, max_length=MAX_SERIES_EVENT_COUNT + 1)


class UploadedCover(ResponseModel):
    image_id: UUID


class EventCounts(ResponseModel):
    upcoming: int
    drafts: int
    past: int
