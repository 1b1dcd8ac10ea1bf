from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from belltower.models.enums import CertificateTemplate, CertificateType, Role
from belltower.models.event import EventStatus
from belltower.schemas.announcements import Announcement
from belltower.schemas.base import CalendarDate, Page, PageQuery, ResponseModel, SearchQuery
from belltower.schemas.categories import CategoryDetail
from belltower.schemas.venues import VenueSummary


class EventListView(StrEnum):
    UPCOMING = "upcoming"
    DRAFTS = "drafts"
    PAST = "past"


class EventListQuery(PageQuery):
    view: EventListView = EventListView.UPCOMING
    date: CalendarDate | None = Field(
        default=None, description="A date in the school's zone. It replaces `view`."
    )
    category_id: UUID | None = None
    q: SearchQuery = ""


class EventSessionDetail(ResponseModel):
    id: UUID
    title: str
    host_name: str | None
    start_at: datetime
    end_at: datetime
    venue_id: UUID | None
    venue: VenueSummary | None
    capacity: int | None
    taken_seat_count: int
    seats_left: int | None


class EventSummary(ResponseModel):
    id: UUID
    title: str
    status: EventStatus
    category_id: UUID | None
    category: CategoryDetail | None
    venue_id: UUID | None
    venue: VenueSummary | None
    cover_image_id: UUID | None
    start_at: datetime | None
    end_at: datetime | None
    capacity: int | None
    taken_seat_count: int
    seats_left: int
    waitlisted_count: int
    certificate_type: CertificateType
    chat_channel_id: UUID


class EventPage(Page[EventSummary]):
    pass


class EventDetail(EventSummary):
    school_id: UUID
    description: str
    audience_roles: list[Role]
    registration_opens_at: datetime | None
    registration_closes_at: datetime | None
    certificate_template: CertificateTemplate
    cancellation_reason: str | None
    created_by: UUID
    version: int
    sessions: list[EventSessionDetail]
    announcements: list[Announcement] = Field(default_factory=list)
