from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class ChatMessage(SchoolOwned, Base):
    __tablename__ = "chat_message"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        UniqueConstraint("channel_id", "sequence"),
        build_school_foreign_key("channel_id", "channel", ondelete="CASCADE"),
        build_school_foreign_key("author_id", "user_account"),
    )

    channel_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(index=True)
    text: Mapped[str]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_announcement: Mapped[bool] = mapped_column(default=False)
    sequence: Mapped[int]
