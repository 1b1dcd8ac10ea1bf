from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.enums import NotificationKind


class Notification(SchoolOwned, Base):
    __tablename__ = "notification"
    __table_args__ = (
        build_school_foreign_key("user_id", "user_account"),
        build_school_foreign_key("event_id", "event"),
        build_school_foreign_key("chat_message_id", "chat_message", ondelete="CASCADE"),
        Index(None, "user_id", "created_at", "id"),
    )

    # The key to the user implies the school, and an announcement inserts thousands of rows.
    school_id: Mapped[UUID] = mapped_column(sort_order=-1)
    user_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    event_id: Mapped[UUID | None] = mapped_column(index=True)
    # The announcement that `body` quotes. Hiding or removing it deletes this row.
    chat_message_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]
