from datetime import datetime
from uuid import UUID

from pydantic import Field

from belltower.models.enums import NotificationKind
from belltower.schemas.base import Page, RequestModel, ResponseModel, Timestamp


class InboxNotification(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None
    created_at: datetime
    read_at: datetime | None
    is_muted: bool = Field(description="The user has turned off alerts for this kind.")


class InboxPage(Page[InboxNotification]):
    unread_count: int


class InboxReadRequest(RequestModel):
    created_until: Timestamp = Field(description="Later notifications stay unread.")


class PushTokenUpdate(RequestModel):
    token: str = Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")
