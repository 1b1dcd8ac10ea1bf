from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class AuditAction(StrEnum):
    ATTENDEES_EXPORTED = "attendees_exported"
    TICKETS_EXPORTED = "tickets_exported"
    SCHEDULE_EXPORTED = "schedule_exported"
    PERSONAL_DATA_EXPORTED = "personal_data_exported"
    USER_CREATED = "user_created"
    USER_EDITED = "user_edited"
    USERS_IMPORTED = "users_imported"
    VENUES_IMPORTED = "venues_imported"
    ROLE_CHANGED = "role_changed"
    ADMIN_GRANTED = "admin_granted"
    ADMIN_REVOKED = "admin_revoked"
    USER_DEACTIVATED = "user_deactivated"
    USER_REACTIVATED = "user_reactivated"
    SIGN_IN_CODES_ISSUED = "sign_in_codes_issued"
    FEATURES_CHANGED = "features_changed"
    MESSAGE_HIDDEN = "message_hidden"
    REPORT_DISMISSED = "report_dismissed"
    USER_MUTED = "user_muted"
    USER_UNMUTED = "user_unmuted"
    DELETION_CONFIRMED = "deletion_confirmed"


class AuditEntry(SchoolOwned, Base):
    """Holds IDs, counts and enum values only, so data deletion need not rewrite it."""

    __tablename__ = "audit_entry"
    __table_args__ = (
        build_school_foreign_key("actor_id", "user_account"),
        build_school_foreign_key("subject_user_id", "user_account"),
        build_school_foreign_key("event_id", "event", ondelete="CASCADE"),
        Index(None, "school_id", "created_at", "id"),
    )

    action: Mapped[AuditAction]
    actor_id: Mapped[UUID]
    subject_user_id: Mapped[UUID | None]
    event_id: Mapped[UUID | None]
    details: Mapped[dict[str, str | int | bool]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
