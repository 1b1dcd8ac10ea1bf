from datetime import datetime
from uuid import UUID

from pydantic import Field

from belltower.models.enums import NotificationKind, Role
from belltower.schemas.base import RequestModel, ResponseModel
from belltower.schemas.schools import SchoolDetail


class CurrentUser(ResponseModel):
    id: UUID
    name: str
    email: str | None
    role: Role
    is_admin: bool
    muted_notification_kinds: list[NotificationKind]
    deletion_requested_at: datetime | None
    deletion_due_at: datetime | None
    school: SchoolDetail


class CurrentUserUpdate(RequestModel):
    muted_notification_kinds: list[NotificationKind] = Field(max_length=len(NotificationKind))


ExportedRows = list[dict[str, object]]


class PersonalDataExport(ResponseModel):
    """A file for the user to read. It names no other user."""

    exported_at: datetime
    account: dict[str, object]
    devices: ExportedRows
    registrations: ExportedRows
    certificates: ExportedRows
    ticket_scans: ExportedRows
    scans_made: ExportedRows
    events_created: ExportedRows
    chat_messages: ExportedRows
    chat_channels: ExportedRows
    reports_made: ExportedRows
    notifications: ExportedRows
    audit_entries: ExportedRows
