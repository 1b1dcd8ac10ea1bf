from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class Channel(SchoolOwned, Base):
    """An event's chat. It has the event's ID and its own row, so posts do not lock seats."""

    __tablename__ = "channel"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        build_school_foreign_key("id", "event", ondelete="CASCADE"),
    )

    last_sequence: Mapped[int] = mapped_column(default=0)
