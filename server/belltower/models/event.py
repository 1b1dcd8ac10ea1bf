from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belltower.clock import get_current_time
from belltower.models.base import (
    Base,
    SchoolOwned,
    build_enum_array_type,
    build_school_foreign_key,
)
from belltower.models.category import Category
from belltower.models.channel import Channel
from belltower.models.enums import CertificateTemplate, CertificateType, Role
from belltower.models.event_session import EventSession
from belltower.models.image import StoredImage
from belltower.models.user import User
from belltower.models.venue import Venue

MAX_CAPACITY = 5000


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class Event(SchoolOwned, Base):
    """An event. The nullable category, venue, capacity and times are unset only in a draft."""

    __tablename__ = "event"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        build_school_foreign_key("category_id", "category"),
        build_school_foreign_key("venue_id", "venue"),
        build_school_foreign_key("cover_image_id", "stored_image"),
        build_school_foreign_key("created_by", "user_account"),
        CheckConstraint(f"capacity BETWEEN 1 AND {MAX_CAPACITY}", "capacity_range"),
        CheckConstraint("taken_seat_count BETWEEN 0 AND capacity", "seats_within_capacity"),
        CheckConstraint("waitlisted_count >= 0", "waitlisted_count_range"),
        Index(None, "school_id", "status", "start_at", "id"),
        Index(None, "school_id", "start_at", "id"),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category_id: Mapped[UUID | None] = mapped_column(index=True)
    venue_id: Mapped[UUID | None] = mapped_column(index=True)
    cover_image_id: Mapped[UUID | None] = mapped_column(index=True)
    audience_roles: Mapped[list[Role]] = mapped_column(build_enum_array_type(Role), default=list)
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    cancellation_reason: Mapped[str | None]
    capacity: Mapped[int | None]
    # Both counts change only under the row lock that `lock_event` takes.
    taken_seat_count: Mapped[int] = mapped_column(default=0)
    waitlisted_count: Mapped[int] = mapped_column(default=0)
    # NULL opens registration at publication, and closes it when the event ends.
    registration_opens_at: Mapped[datetime | None]
    registration_closes_at: Mapped[datetime | None]
    # The first session's start and the last session's end, kept here for list queries.
    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    certificate_type: Mapped[CertificateType] = mapped_column(default=CertificateType.NONE)
    certificate_template: Mapped[CertificateTemplate] = mapped_column(
        default=CertificateTemplate.CLASSIC
    )
    # Shared by an event and its repeats.
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    category: Mapped[Category | None] = relationship(foreign_keys="Event.category_id")
    venue: Mapped[Venue | None] = relationship(foreign_keys="Event.venue_id")
    cover_image: Mapped[StoredImage | None] = relationship(foreign_keys="Event.cover_image_id")
    creator: Mapped[User] = relationship(foreign_keys="Event.created_by")
    channel: Mapped[Channel] = relationship(cascade="all, delete-orphan", passive_deletes=True)
    sessions: Mapped[list[EventSession]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(EventSession.start_at, EventSession.host_name, EventSession.id),
    )

    @property
    def seats_left(self) -> int:
        return (self.capacity or 0) - self.taken_seat_count

    @property
    def chat_channel_id(self) -> UUID:
        return self.id
