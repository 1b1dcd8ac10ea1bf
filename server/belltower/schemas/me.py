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
