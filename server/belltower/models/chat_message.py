from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, literal_column
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.user import User


class MessageState(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    # Data deletion leaves a row without author or text, which tells devices to drop their copy.
    REMOVED = "removed"


def _get_inserted_sequence(context: DefaultExecutionContext) -> int:
    return int(context.get_current_parameters()["sequence"])  # type: ignore[no-untyped-call]


class ChatMessage(SchoolOwned, Base):
    __tablename__ = "chat_message"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("channel_id", "posted_sequence"),
        UniqueConstraint("author_id", "client_message_id"),
        build_school_foreign_key("channel_id", "channel", ondelete="CASCADE"),
        build_school_foreign_key("author_id", "user_account"),
        Index(
            "ix_chat_message_announcement",
            "channel_id",
            "posted_sequence",
            postgresql_where=literal_column("is_announcement"),
        ),
    )

    channel_id: Mapped[UUID]
    author_id: Mapped[UUID | None]
    client_message_id: Mapped[str | None]
    text: Mapped[str]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_announcement: Mapped[bool] = mapped_column(default=False)
    state: Mapped[MessageState] = mapped_column(default=MessageState.VISIBLE)
    # The sequence of the latest change: the post, a hide, a removal or an announcement mark.
    sequence: Mapped[int]
    # The sequence of the post, which fixes the message's position in the history.
    posted_sequence: Mapped[int] = mapped_column(default=_get_inserted_sequence)

    author: Mapped[User | None] = relationship(foreign_keys="ChatMessage.author_id")
