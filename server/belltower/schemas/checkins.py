from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictBool, model_validator

from belltower.models.checkin_scan import ScanOutcome
from belltower.schemas.base import RequestModel, ResponseModel

MAX_SCANS_PER_SYNC = 500
MAX_QR_CODE_LENGTH = 7089


class ScanInput(RequestModel):
    id: UUID
    event_id: UUID
    ticket_code: str | None = Field(default=None, max_length=MAX_QR_CODE_LENGTH)
    registration_id: UUID | None = None
    scanned_at: AwareDatetime = Field(
        description="The phone's time plus its last measured offset from `serverTime`."
    )
    is_undo: StrictBool = False
    is_correction: StrictBool = Field(
        default=False, description="Accepts a check-in after the last session has ended."
    )

    @model_validator(mode="after")
    def require_ticket_or_registration(self) -> Self:
        if self.ticket_code is None and self.registration_id is None:
            raise ValueError("ticketCode or registrationId is required")
        return self


class ScanSyncRequest(RequestModel):
    scans: list[ScanInput] = Field(max_length=MAX_SCANS_PER_SYNC)


class ScanResult(ResponseModel):
    id: UUID
    outcome: ScanOutcome
    checked_in_at: datetime | None


class ScanSyncResponse(ResponseModel):
    results: list[ScanResult]
    server_time: datetime
