from datetime import datetime
from enum import StrEnum
from uuid import UUID

from belltower.models.enums import CertificateType
from belltower.schemas.base import Page, ResponseModel


class CertificateDetail(ResponseModel):
    id: UUID
    registration_id: UUID
    event_id: UUID
    event_title: str
    type: CertificateType
    issued_at: datetime
    file_url: str
    verify_code: str


class CertificatePage(Page[CertificateDetail]):
    pass


class CertificateSkipReason(StrEnum):
    ALREADY_ISSUED = "already_issued"
    ACCOUNT_DELETED = "account_deleted"
    NOT_CHECKED_IN = "not_checked_in"
    NOT_MARKED_COMPLETE = "not_marked_complete"
    UNPRINTABLE_NAME = "unprintable_name"


class SkippedRegistration(ResponseModel):
    registration_id: UUID
    name: str
    reason: CertificateSkipReason


class CertificateIssueResult(ResponseModel):
    issued_count: int
    skipped_registrations: list[SkippedRegistration]
