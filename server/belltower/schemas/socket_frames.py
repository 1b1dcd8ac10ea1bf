"""The JSON frames of `GET /socket`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StrictBool

from belltower.schemas.base import ErrorResponse, RequestModel, ResponseModel
from belltower.schemas.channels import ChannelUnreadCount, ReadOnlyReason
from belltower.schemas.chat_messages import ChatMessageDetail

MAX_MESSAGE_CODE_POINTS = 2000

ClientMessageId = Annotated[str, Field(min_length=1, max_length=64)]


class JoinFrame(RequestModel):
    type: Literal["join"]
    channel_id: UUID


class LeaveFrame(RequestModel):
    type: Literal["leave"]


class PingFrame(RequestModel):
    type: Literal["ping"]


class PostFrame(RequestModel):
    type: Literal["message"]
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_CODE_POINTS)
    is_announcement: StrictBool = False
    client_message_id: ClientMessageId | None = None
    channel_id: UUID | None = Field(default=None, description="Defaults to the joined channel.")


class ClientFrame(RootModel[JoinFrame | LeaveFrame | PingFrame | PostFrame]):
    root: JoinFrame | LeaveFrame | PingFrame | PostFrame = Field(discriminator="type")


class FrameReference(RequestModel):
    """The fields of a client frame that its error frame repeats."""

    channel_id: UUID | None = None
    client_message_id: ClientMessageId | None = None


class JoinedFrame(ResponseModel):
    type: Literal["joined"] = "joined"
    channel_id: UUID
    last_sequence: int = Field(description="Every later change arrives as a `message` frame.")
    read_only_reason: ReadOnlyReason | None


class MessageFrame(ChatMessageDetail):
    type: Literal["message"] = "message"


class UnreadFrame(ChannelUnreadCount):
    type: Literal["unread"] = "unread"


class PushFrame(ResponseModel):
    """The user's inbox may have new rows."""

    type: Literal["push"] = "push"


class RefreshFrame(ResponseModel):
    """The user's data has changed without a push."""

    type: Literal["refresh"] = "refresh"


class PongFrame(ResponseModel):
    type: Literal["pong"] = "pong"


class ErrorFrame(ErrorResponse):
    type: Literal["error"] = "error"
    channel_id: UUID | None
    client_message_id: str | None


class ServerFrame(
    RootModel[
        JoinedFrame | MessageFrame | UnreadFrame | PushFrame | RefreshFrame | PongFrame | ErrorFrame
    ]
):
    pass


def serialize_frame(frame: ResponseModel) -> str:
    return frame.model_dump_json(by_alias=True)
