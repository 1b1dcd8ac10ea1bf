from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class ScanOutcome(StrEnum):
    CHECKED_IN = "checked_in"
    ALREADY_CHECKED_IN = "already_checked_in"
    UNDONE = "undone"
    # The scan arrived after an undo with a later time.
    VOIDED = "voided"
    INVALID_TICKET = "invalid_ticket"
    NOT_REGISTERED = "not_registered"
    OUTSIDE_CHECKIN_WINDOW = "outside_checkin_window"


VALID_SCAN_OUTCOMES = (ScanOutcome.CHECKED_IN, ScanOutcome.ALREADY_CHECKED_IN)


class CheckinScan(SchoolOwned, Base):
    """One scan or undo with its first result. The phone chooses `id`, so a replay is detected."""

    __tablename__ = "checkin_scan"
    __table_args__ = (
        build_school_foreign_key("registration_id", "registration"),
        build_school_foreign_key("scanned_by", "user_account"),
        Index("ix_checkin_scan_conflict", "school_id", postgresql_where=text("is_open_conflict")),
    )

    # Part of the key, so that an ID chosen in one school cannot collide with another's.
    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("school.id"), primary_key=True, sort_order=-1
    )
    # NULL when the scan names no registration of its event.
    registration_id: Mapped[UUID | None] = mapped_column(index=True)
    scanned_by: Mapped[UUID]
    scanned_at: Mapped[datetime]
    outcome: Mapped[ScanOutcome]
    checked_in_at: Mapped[datetime | None]
    # The server refused a scan that a phone may have admitted, and staff have not dismissed it.
    is_open_conflict: Mapped[bool]
