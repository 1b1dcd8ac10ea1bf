from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.venue import Venue


class EventSession(SchoolOwned, Base):
    __tablename__ = "event_session"
    __table_args__ = (
        build_school_foreign_key("event_id", "event", ondelete="CASCADE"),
        build_school_foreign_key("venue_id", "venue"),
        CheckConstraint("end_at > start_at", "ends_after_start"),
        CheckConstraint("capacity >= 1", "capacity_range"),
        CheckConstraint("taken_seat_count BETWEEN 0 AND capacity", "seats_within_capacity"),
    )

    event_id: Mapped[UUID] = mapped_column(index=True)
    title: Mapped[str]
    # Set on appointment slots, which the app groups by host.
    host_name: Mapped[str | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # NULL means the event's venue, and no limit other than the event's capacity.
    venue_id: Mapped[UUID | None] = mapped_column(index=True)
    capacity: Mapped[int | None]
    taken_seat_count: Mapped[int] = mapped_column(default=0)

    venue: Mapped[Venue | None] = relationship(foreign_keys="EventSession.venue_id")

    @property
    def seats_left(self) -> int | None:
        return None if self.capacity is None else self.capacity - self.taken_seat_count

    @property
    def is_full(self) -> bool:
        return self.seats_left == 0
