from enum import StrEnum
from uuid import UUID

from pydantic import Field

from belltower.schemas.base import Page, RequestModel, ResponseModel
from belltower.schemas.chat_messages import ChatMessageDetail, SequenceNumber
from belltower.schemas.events import EventSummary


class ReadOnlyReason(StrEnum):
    EVENT_CANCELLED = "event_cancelled"
    EVENT_NOT_PUBLISHED = "event_not_published"
    FEATURE_DISABLED = "feature_disabled"
    MUTED = "muted"
    WAITLISTED = "waitlisted"
    NOT_REGISTERED = "not_registered"


class MutedUser(ResponseModel):
    id: UUID
    name: str


class ChannelDetail(ResponseModel):
    id: UUID
    event: EventSummary
    read_only_reason: ReadOnlyReason | None
    announcements: list[ChatMessageDetail] = Field(description="The latest ones, newest first.")
    muted_users: list[MutedUser] = Field(description="Empty unless the viewer is staff.")


class ChannelSummary(ResponseModel):
    id: UUID
    event: EventSummary
    last_message: ChatMessageDetail | None
    unread_count: int


class ChannelPage(Page[ChannelSummary]):
    pass


class ChannelUnreadCount(ResponseModel):
    channel_id: UUID
    unread_count: int


class ChannelUnreadCountPage(Page[ChannelUnreadCount]):
    pass


class ReadMarkUpdate(RequestModel):
    sequence: SequenceNumber = Field(strict=True)
