from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class ChannelMember(SchoolOwned, Base):
    """A user's state in a channel. The first read mark, post or mute creates the row."""

    __tablename__ = "channel_member"
    __table_args__ = (
        UniqueConstraint("channel_id", "user_id"),
        build_school_foreign_key("channel_id", "channel", ondelete="CASCADE"),
        build_school_foreign_key("user_id", "user_account"),
    )

    channel_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    has_posted: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
