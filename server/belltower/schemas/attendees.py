from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from belltower.models.checkin_scan import ScanOutcome
from belltower.models.enums import CertificateType, Role
from belltower.models.event import EventStatus
from belltower.models.registration import RegistrationStatus
from belltower.schemas.base import Page, PageQuery, RequestModel, ResponseModel, SearchQuery


class AttendeeFilter(RequestModel):
    status: RegistrationStatus | None = None
    q: SearchQuery = ""


class AttendeeListQuery(AttendeeFilter, PageQuery):
    pass


class Attendee(ResponseModel):
    id: UUID = Field(description="The registration's ID.")
    user_id: UUID
    name: str
    email: str | None
    role: Role
    status: RegistrationStatus
    session_ids: list[UUID]
    checked_in_at: datetime | None
    is_marked_complete: bool


class AttendeeCounts(ResponseModel):
    registered: int = 0
    waitlisted: int = 0
    cancelled: int = 0
    checked_in: int = 0
    no_show: int = 0


class AttendeePage(Page[Attendee]):
    counts: AttendeeCounts = Field(description="Of the whole event, whatever the filter.")


class RosterEntry(ResponseModel):
    id: UUID = Field(description="The registration's ID.")
    name: str
    email_local_part: str
    role: Role
    status: RegistrationStatus
    session_indexes: list[int] = Field(description="Indexes into `event.sessions`.")
    checked_in_at: datetime | None
    is_marked_complete: bool


class RosterSession(ResponseModel):
    id: UUID
    title: str
    host_name: str | None
    start_at: datetime


class RosterEvent(ResponseModel):
    id: UUID
    title: str
    status: EventStatus
    start_at: datetime | None
    end_at: datetime | None
    seats_left: int
    certificate_type: CertificateType
    sessions: list[RosterSession]


class CheckinConflict(ResponseModel):
    registration_id: UUID
    user_id: UUID
    outcome: ScanOutcome
    scanned_at: datetime
    scanned_by_name: str


class AttendeeRoster(ResponseModel):
    event: RosterEvent
    entries: list[RosterEntry]
    conflicts: list[CheckinConflict]
    server_time: datetime


class CompletionUpdate(RequestModel):
    is_marked_complete: StrictBool


class BulkCompletionResult(ResponseModel):
    marked_count: int


class WalkInCreate(RequestModel):
    user_id: UUID


class WalkInCandidateQuery(PageQuery):
    q: SearchQuery = ""


class WalkInCandidate(ResponseModel):
    id: UUID
    name: str
    email: str | None
    role: Role
    registration_status: RegistrationStatus | None


class WalkInCandidatePage(Page[WalkInCandidate]):
    pass
