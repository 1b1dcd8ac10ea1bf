from datetime import datetime, timedelta

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.models.base import Base, SchoolOwned, build_enum_array_type
from belltower.models.enums import NotificationKind, Role
from belltower.models.school import School

DELETION_PERIOD = timedelta(days=30)


class User(SchoolOwned, Base):
    """A member of a school. Data deletion leaves the row anonymous, so that counts stay."""

    __tablename__ = "user_account"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        UniqueConstraint("school_id", "email"),
        UniqueConstraint("school_id", "sso_subject"),
        CheckConstraint("role = 'staff' OR NOT is_admin", "admin_is_staff"),
        Index(None, "school_id", "name", "id"),
        Index(
            "ix_user_account_undeleted", "school_id", postgresql_where=text("deleted_at IS NULL")
        ),
        Index(
            "ix_user_account_pending_deletion",
            "school_id",
            "deletion_requested_at",
            "id",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND deleted_at IS NULL"),
        ),
    )

    name: Mapped[str]
    # Stored in lower case. NULL after data deletion, or once another account has the address.
    email: Mapped[str | None]
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    sso_subject: Mapped[str | None]
    muted_notification_kinds: Mapped[list[NotificationKind]] = mapped_column(
        build_enum_array_type(NotificationKind), default=list
    )
    deletion_requested_at: Mapped[datetime | None]
    deletion_reminded_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    school: Mapped[School] = relationship()

    @property
    def is_staff(self) -> bool:
        return self.role is Role.STAFF

    @property
    def can_use_sign_in_code(self) -> bool:
        return self.is_active and self.role in (Role.PARENT, Role.ATTENDEE)

    @property
    def deletion_due_at(self) -> datetime | None:
        return self.deletion_requested_at and self.deletion_requested_at + DELETION_PERIOD
