from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class ReportReason(StrEnum):
    BULLYING = "bullying"
    INAPPROPRIATE = "inappropriate"
    SAFETY = "safety"
    SPAM = "spam"
    OTHER = "other"


class MessageReport(SchoolOwned, Base):
    __tablename__ = "message_report"
    __table_args__ = (
        UniqueConstraint("message_id", "reporter_id"),
        build_school_foreign_key("message_id", "chat_message", ondelete="CASCADE"),
        build_school_foreign_key("reporter_id", "user_account"),
        Index(None, "school_id", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )

    message_id: Mapped[UUID]
    reporter_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    # Fixed at report time, so that a later role change does not widen who sees the report.
    is_about_staff: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]
