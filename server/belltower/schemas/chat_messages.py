from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from belltower.models.chat_message import MessageState
from belltower.schemas.base import Page, PageQuery, ResponseModel

MAX_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class ChatMessageDetail(ResponseModel):
    """A message as one viewer may see it. Without access to its text, the author is null too."""

    id: UUID
    channel_id: UUID
    author_id: UUID | None
    author_name: str | None
    is_author_staff: bool
    text: str
    sent_at: datetime
    is_announcement: bool
    state: MessageState
    sequence: int = Field(description="The channel sequence of the message's latest change.")
    posted_sequence: int = Field(description="The message's position in the history.")
    client_message_id: str | None = Field(description="Set for the author only.")


class ChatMessageQuery(PageQuery):
    after_sequence: SequenceNumber | None = Field(
        default=None, description="List later changes, oldest first, instead of the history."
    )


class ChatMessagePage(Page[ChatMessageDetail]):
    last_sequence: int = Field(description="The `afterSequence` with which to resume.")
