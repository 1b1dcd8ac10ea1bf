from datetime import datetime
from uuid import UUID

from belltower.models.enums import NotificationKind, Role
from belltower.schemas.base import ResponseModel
from belltower.schemas.schools import SchoolDetail


class CurrentUser(ResponseModel):
    id: UUID
    name: str
    email: str | None
    role: Role
    is_admin: bool
    muted_notification_kinds: list[NotificationKind]
    deletion_requested_at: datetime | None
    school: SchoolDetail
