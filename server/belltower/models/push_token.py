from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class PushToken(SchoolOwned, Base):
    """The push token of a signed-in device. Revoking the device's session deletes it."""

    __tablename__ = "push_token"
    __table_args__ = (build_school_foreign_key("user_id", "user_account"),)

    user_id: Mapped[UUID] = mapped_column(index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_session.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
