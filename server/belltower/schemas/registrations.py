from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from belltower.models.registration import RegistrationStatus
from belltower.schemas.base import Page, RequestModel, ResponseModel
from belltower.schemas.events import EventSessionDetail, EventSummary

MAX_CHOSEN_SESSION_COUNT = 100

SessionIds = Annotated[list[UUID], Field(max_length=MAX_CHOSEN_SESSION_COUNT)]


class RegistrationCreate(RequestModel):
    event_id: UUID
    session_ids: SessionIds = Field(
        default_factory=list, description="May be empty when the event has one session."
    )


class RegistrationUpdate(RequestModel):
    session_ids: SessionIds


class RegistrationSummary(ResponseModel):
    id: UUID
    event_id: UUID
    status: RegistrationStatus
    session_ids: list[UUID]
    needs_session_choice: bool
    created_at: datetime
    checked_in_at: datetime | None
    waitlist_position: int | None
    ticket_code: str | None


class RegistrationDetail(RegistrationSummary):
    """Everything that a ticket shows, so that the list alone serves tickets offline."""

    event: EventSummary
    sessions: list[EventSessionDetail]
    certificate_id: UUID | None


class RegistrationPage(Page[RegistrationDetail]):
    pass
