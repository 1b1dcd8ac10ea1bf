from datetime import datetime
from uuid import UUID

from belltower.models.audit_entry import AuditAction
from belltower.schemas.base import Page, ResponseModel


class AuditLogEntry(ResponseModel):
    id: UUID
    action: AuditAction
    actor_id: UUID
    subject_user_id: UUID | None
    event_id: UUID | None
    description: str
    created_at: datetime


class AuditLogPage(Page[AuditLogEntry]):
    pass
