from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, Uuid, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.event import Event
from belltower.models.user import User


class RegistrationStatus(StrEnum):
    REGISTERED = "registered"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"
    CHECKED_IN = "checked_in"
    NO_SHOW = "no_show"


# A no-show keeps the seat, so that a scan that syncs late can never oversell the event.
SEAT_HOLDING_STATUSES = (
    RegistrationStatus.REGISTERED,
    RegistrationStatus.CHECKED_IN,
    RegistrationStatus.NO_SHOW,
)


class Registration(SchoolOwned, Base):
    __tablename__ = "registration"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        build_school_foreign_key("event_id", "event"),
        build_school_foreign_key("user_id", "user_account"),
        Index(
            "uq_registration_active",
            "user_id",
            "event_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        Index(None, "event_id", "status", "queue_number"),
        Index(None, "user_id", "queue_number"),
    )

    event_id: Mapped[UUID]
    user_id: Mapped[UUID]
    session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[RegistrationStatus]
    # Assigned under the event's row lock, so it orders the waitlist without ties.
    queue_number: Mapped[int] = mapped_column(BigInteger, Identity())
    needs_session_choice: Mapped[bool] = mapped_column(default=False)
    is_marked_complete: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    checked_in_at: Mapped[datetime | None]
    # The time of the latest undo. It voids every scan with an earlier time.
    undone_at: Mapped[datetime | None]
    qr_signature: Mapped[bytes]

    event: Mapped[Event] = relationship(foreign_keys="Registration.event_id")
    user: Mapped[User] = relationship(foreign_keys="Registration.user_id")

    @property
    def holds_seat(self) -> bool:
        return self.status in SEAT_HOLDING_STATUSES


# A prepared statement can use the partial unique index only if the status is a literal.
IS_ACTIVE_REGISTRATION = Registration.status != literal_column("'cancelled'")
