from datetime import datetime
from uuid import UUID

from belltower.models.message_report import ReportReason
from belltower.schemas.base import Page, RequestModel, ResponseModel
from belltower.schemas.chat_messages import ChatMessageDetail


class MessageReportCreate(RequestModel):
    reason: ReportReason


class MessageReportDetail(ResponseModel):
    id: UUID
    reason: ReportReason
    created_at: datetime
    reporter_name: str
    event_title: str
    message: ChatMessageDetail
    is_author_muted: bool


class MessageReportPage(Page[MessageReportDetail]):
    pass
