from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class AuthSession(SchoolOwned, Base):
    """A signed-in device. Deleting the row revokes its access token."""

    __tablename__ = "auth_session"
    __table_args__ = (build_school_foreign_key("user_id", "user_account"),)

    user_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
