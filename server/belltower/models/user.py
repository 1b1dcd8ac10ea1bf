from datetime import datetime

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.models.base import Base, SchoolOwned, build_enum_array_type
from belltower.models.enums import NotificationKind, Role
from belltower.models.school import School


class User(SchoolOwned, Base):
    """A member of a school. Data deletion leaves the row anonymous, so that counts stay."""

    __tablename__ = "user_account"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        UniqueConstraint("school_id", "email"),
        UniqueConstraint("school_id", "sso_subject"),
        CheckConstraint("role = 'staff' OR NOT is_admin", "admin_is_staff"),
        Index(None, "school_id", "name", "id"),
    )

    name: Mapped[str]
    # Stored in lower case. NULL after data deletion.
    email: Mapped[str | None]
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    sso_subject: Mapped[str | None]
    push_tokens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    muted_notification_kinds: Mapped[list[NotificationKind]] = mapped_column(
        build_enum_array_type(NotificationKind), default=list
    )
    deletion_requested_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    school: Mapped[School] = relationship()

    @property
    def is_staff(self) -> bool:
        return self.role is Role.STAFF
