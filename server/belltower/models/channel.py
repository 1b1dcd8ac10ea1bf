from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class Channel(SchoolOwned, Base):
    """An event's chat. It has the event's ID and its own row, so posts do not lock seats."""

    __tablename__ = "channel"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        build_school_foreign_key("id", "event", ondelete="CASCADE"),
        Index(None, "school_id", "last_activity_at", "id"),
    )

    # Changes only under the row lock that `services.chat.channel_log.lock_channel` takes.
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
